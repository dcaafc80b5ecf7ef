import { computeVelocity, getKeyAtPoint, layOutKeys } from '../keyGeometry';

const ONE_ROW = { width: 600, height: 200 };
const TWO_ROWS = { width: 320, height: 406 };

const findKey = (keys, testID) => keys.find((key) => key.testID === testID);

function getNoteRange(keys) {
  const notes = keys.map(({ note }) => note);
  return [Math.min(...notes), Math.max(...notes)];
}

test.each([
  [540, 1],
  [539, 2],
])('a width of %d gives %d rows', (width, expectedCount) => {
  const keys = layOutKeys({ width, height: 400 }, 60, 0);

  expect(new Set(keys.map(({ y }) => y)).size).toBe(expectedCount);
});

test('with two rows, the higher octave is on top and both have the middle key', () => {
  const keys = layOutKeys(TWO_ROWS, 60, 0);

  expect(findKey(keys, 'key-72')).toMatchObject({ x: 280, y: 206 });
  expect(findKey(keys, 'key-72-upper')).toMatchObject({ x: 0, y: 0 });
});

test.each([
  [48, [48, 72]],
  [61, [60, 84]],
  [65, [65, 89]],
  [73, [72, 96]],
  [84, [72, 96]],
])('a keyboardStartNote of %d shows notes %j', (startNote, expectedRange) => {
  expect(getNoteRange(layOutKeys(ONE_ROW, startNote, 0))).toEqual(expectedRange);
});

test('an octave shift changes the note of a key but not its test id', () => {
  expect(findKey(layOutKeys(ONE_ROW, 60, -1), 'key-60').note).toBe(48);
});

test('keys above note 108 are not playable', () => {
  const playableKeys = layOutKeys(ONE_ROW, 72, 2).filter(({ isPlayable }) => isPlayable);

  expect(getNoteRange(playableKeys)).toEqual([96, 108]);
});

test.each([
  ['a black key, above the white keys', { x: 35, y: 250 }, 61],
  ['a white key, below a black key', { x: 35, y: 380 }, 60],
  ['the upper row, in the gap below it', { x: 100, y: 203 }, 76],
  ['nothing, beside the keyboard', { x: 321, y: 100 }, undefined],
])('a point hits %s', (_, point, expectedNote) => {
  expect(getKeyAtPoint(layOutKeys(TWO_ROWS, 60, 0), point)?.note).toBe(expectedNote);
});

describe.each(['key-60', 'key-61'])('velocity on %s', (testID) => {
  test.each([
    [0, 1],
    [0.46, 64],
    [0.92, 127],
    [1, 127],
  ])('at %d of its height is %d', (depth, expectedVelocity) => {
    const key = findKey(layOutKeys(TWO_ROWS, 60, 0), testID);

    expect(computeVelocity(key, key.y + depth * key.height)).toBe(expectedVelocity);
  });
});
