import { computeStandingWave, getColumnEndX } from '../boreGeometry';

const createSine = (amplitude) =>
  Array.from({ length: 64 }, (_, index) => amplitude * Math.sin((Math.PI * index) / 32));
const getPeak = (amplitude) => Math.max(...computeStandingWave(createSine(amplitude), 8).flat());

test('the standing wave has a node at both ends', () => {
  const ends = computeStandingWave(createSine(1), 8).flatMap((curve) => [curve[0], curve.at(-1)]);

  expect(new Set(ends)).toEqual(new Set([0]));
});

test('a softer note draws a smaller wave', () => {
  expect(getPeak(0.1)).toBeLessThan(getPeak(0.5) / 2);
});

test('the loudest note stays inside the tube', () => {
  expect(getPeak(3)).toBeCloseTo(1);
});

test('the air column shortens as the pitch rises', () => {
  const size = { width: 300, height: 80 };

  expect(getColumnEndX(size, 880)).toBeLessThan(getColumnEndX(size, 440));
});
