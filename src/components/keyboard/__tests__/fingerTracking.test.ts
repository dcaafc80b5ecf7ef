import * as fc from 'fast-check';

import { createTestEngine } from '@/dev/core/createTestEngine';
import { VoiceState } from '@/modules/flute-engine/src/types';

import { liftAllFingers, liftFinger, moveFinger, pressFinger } from '../fingerTracking';
import { layOutKeys } from '../keyGeometry';
import { computeKeyLighting } from '../keyLighting';

// White keys are 40 by 200. The lower row starts at y = 206, and its black keys end at y = 322.
const SIZE = { width: 320, height: 406 };
const [C4_X, D4_X, E4_X, F4_X] = [20, 60, 100, 140];
const LOUD_Y = 390;
const MEDIUM_Y = 298;

function createKeyboard() {
  const engine = createTestEngine();
  let keys = layOutKeys(SIZE, 60, 0);
  let fingers = [];
  const applyFingers = (nextFingers) => {
    fingers = nextFingers;
    return engine.advanceMs(50);
  };
  return {
    engine,
    press: (id, x, y = LOUD_Y) => applyFingers(pressFinger(engine, fingers, keys, { id, x, y })),
    move: (id, x, y = LOUD_Y) => applyFingers(moveFinger(engine, fingers, keys, { id, x, y })),
    lift: (id) => applyFingers(liftFinger(engine, fingers, id)),
    cancel: () => applyFingers(liftAllFingers(engine, fingers)),
    setView: (startNote, octaveShift) => {
      keys = layOutKeys(SIZE, startNote, octaveShift);
    },
    getLighting: () => computeKeyLighting(fingers, engine.getSnapshot()),
  };
}

test('a second finger that slides and lifts plays 60, 64, 65, 60 legato', () => {
  const keyboard = createKeyboard();

  const snapshots = [
    keyboard.press(1, C4_X),
    keyboard.press(2, E4_X),
    keyboard.move(2, F4_X),
    keyboard.lift(2),
  ];

  expect(snapshots).toMatchObject(
    [60, 64, 65, 60].map((note) => ({ note, voiceState: VoiceState.Sustain })),
  );
  expect(keyboard.lift(1).voiceState).toBe(VoiceState.Release);
});

test.each([1, 2])('a note with two fingers continues when finger %d lifts', (touchId) => {
  const keyboard = createKeyboard();
  keyboard.press(1, C4_X);
  keyboard.press(2, C4_X);

  expect(keyboard.lift(touchId)).toMatchObject({ heldNotes: [60], voiceState: VoiceState.Sustain });
});

test('a cancel fades out on the note that was sounding', () => {
  const keyboard = createKeyboard();
  keyboard.press(1, C4_X);
  keyboard.press(2, E4_X);

  expect(keyboard.cancel()).toMatchObject({ note: 64, voiceState: VoiceState.Release });
});

describe('touch breath', () => {
  test.each([
    [0, 0.5],
    [46, 0.75],
    [-46, 0.25],
    [500, 1],
    [-500, 0],
  ])('after %d points of travel is %d', (distance, expectedBreath) => {
    const keyboard = createKeyboard();
    keyboard.press(1, C4_X, MEDIUM_Y);

    expect(keyboard.move(1, C4_X, MEDIUM_Y + distance).breath).toBeCloseTo(expectedBreath, 2);
  });

  test('on a black key spans the height of a white key', () => {
    const keyboard = createKeyboard();
    keyboard.press(1, 40, 320);

    expect(keyboard.move(1, 40, 320 - 92)).toMatchObject({ note: 61, breath: 0.5 });
  });

  test('ignores a finger that is not sounding', () => {
    const keyboard = createKeyboard();
    keyboard.press(1, C4_X);
    keyboard.press(2, E4_X);

    expect(keyboard.move(1, C4_X, MEDIUM_Y).breath).toBe(1);
  });

  test('returns to that of the earlier finger', () => {
    const keyboard = createKeyboard();
    keyboard.press(1, C4_X);
    keyboard.press(2, E4_X);
    keyboard.move(1, C4_X, MEDIUM_Y);

    expect(keyboard.lift(2).breath).toBe(0.5);
  });
});

describe('a moving finger', () => {
  test.each([
    ['under a black key', 250],
    ['onto the other row', 100],
    ['off the keyboard', -50],
  ])('keeps its note when it travels %s', (_, y) => {
    const keyboard = createKeyboard();
    keyboard.press(1, 38);

    expect(keyboard.move(1, 38, y).heldNotes).toEqual([60]);
  });

  test.each([
    [46, 60],
    [47, 62],
  ])('at x = %d, beyond a key that ends at 40, plays %d', (x, expectedNote) => {
    const keyboard = createKeyboard();
    keyboard.press(1, C4_X);

    expect(keyboard.move(1, x).heldNotes).toEqual([expectedNote]);
  });

  test('slides along the height of its touch-down, at the same breath', () => {
    const keyboard = createKeyboard();
    keyboard.press(1, C4_X);
    keyboard.move(1, C4_X, MEDIUM_Y);

    expect(keyboard.move(1, 50, MEDIUM_Y)).toMatchObject({ note: 62, breath: 0.5 });
  });

  test('slides onto a black key when it touched down beside one', () => {
    const keyboard = createKeyboard();
    keyboard.press(1, C4_X, MEDIUM_Y);

    expect(keyboard.move(1, 35, MEDIUM_Y).heldNotes).toEqual([61]);
  });

  test('keeps its note after the keyboard scrolls', () => {
    const keyboard = createKeyboard();
    keyboard.press(1, D4_X);

    keyboard.setView(67, 0);

    expect(keyboard.move(1, D4_X + 1).heldNotes).toEqual([62]);
  });

  test('keeps its note when it slides onto a disabled key', () => {
    const keyboard = createKeyboard();
    keyboard.setView(59, -2);
    keyboard.press(1, 60);

    expect(keyboard.move(1, 20).heldNotes).toEqual([36]);
  });
});

describe('lighting', () => {
  test('shows a touch before the engine has reported it', () => {
    const engine = createTestEngine();

    const fingers = pressFinger(engine, [], layOutKeys(SIZE, 60, 0), { id: 1, x: C4_X, y: LOUD_Y });

    expect(computeKeyLighting(fingers, engine.getSnapshot())).toEqual({
      heldNotes: [60],
      soundingNote: 60,
      breath: 1,
    });
  });

  test('moves to a MIDI note that takes over from a finger', () => {
    const keyboard = createKeyboard();
    keyboard.press(1, C4_X);

    keyboard.engine.sendMidi('90 43 7F');
    keyboard.engine.advanceMs(1);

    expect(keyboard.getLighting().soundingNote).toBe(67);
  });
});

describe('random touches, shifts and scrolls', () => {
  const touchIds = [0, 1, 2, 3];
  const touchId = fc.constantFrom(...touchIds);
  const coordinate = fc.integer({ min: -20, max: 420 });
  const steps = fc.array(
    fc.oneof(
      {
        weight: 6,
        arbitrary: fc.tuple(fc.constantFrom('press', 'move'), touchId, coordinate, coordinate),
      },
      { weight: 2, arbitrary: fc.tuple(fc.constant('lift'), touchId) },
      fc.tuple(
        fc.constant('setView'),
        fc.integer({ min: 48, max: 84 }),
        fc.integer({ min: -2, max: 2 }),
      ),
      fc.constant(['cancel']),
    ),
    { maxLength: 40, size: 'max' },
  );

  function assertAfterSteps(assertKeyboard) {
    const property = fc.property(steps, (generatedSteps) => {
      const keyboard = createKeyboard();
      generatedSteps.forEach(([method, ...stepArguments]) => keyboard[method](...stepArguments));
      assertKeyboard(keyboard);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  }

  test('leave no note held and no key lit after the last finger lifts', () => {
    assertAfterSteps((keyboard) => {
      touchIds.forEach(keyboard.lift);

      expect(keyboard.engine.getSnapshot().heldNotes).toEqual([]);
      expect(keyboard.getLighting().heldNotes).toEqual([]);
    });
  });

  test('always light the note that the engine sounds', () => {
    assertAfterSteps((keyboard) => {
      expect(keyboard.getLighting().soundingNote).toBe(keyboard.engine.getSnapshot().note);
    });
  });
});
