import { isLearnableController, parseControllerNumber } from '../controllerNumbers';

test.each([
  [' 7 ', 7],
  ['007', 7],
  ['0', 0],
  ['119', 119],
])('%j is controller %d', (text, expectedController) => {
  expect(parseControllerNumber(text)).toBe(expectedController);
});

test.each(['', ' ', '120', '-1', '7.5', '7,0', '1e1', '0x10', 'CC7', '1 1'])(
  '%j is not a controller',
  (text) => {
    expect(parseControllerNumber(text)).toBeUndefined();
  },
);

test.each([0, 32, 63, 96, 101, 120, 127])('Learn skips CC%d', (controller) => {
  expect(isLearnableController(controller)).toBe(false);
});

test.each([1, 31, 64, 95, 102, 119])('Learn takes CC%d', (controller) => {
  expect(isLearnableController(controller)).toBe(true);
});
