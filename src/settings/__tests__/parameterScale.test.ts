import { PARAMETERS, SLIDER_PARAMETER_NAMES } from '../parameters';
import {
  convertPositionToValue,
  convertValueToPosition,
  formatValue,
  stepValue,
} from '../parameterScale';

test.each(SLIDER_PARAMETER_NAMES)(
  'the position of the default of %s gives that default',
  (name) => {
    const parameter = PARAMETERS[name];

    const position = convertValueToPosition(parameter, parameter.defaultValue);

    expect(convertPositionToValue(parameter, position)).toBe(parameter.defaultValue);
  },
);

test('the middle of a time slider is the geometric mean of its range', () => {
  expect(convertPositionToValue(PARAMETERS.releaseMs, 0.5)).toBe(71);
});

test.each([
  [-0.5, 0.05],
  [1.5, 0.6],
])('position %d, beyond the track, gives %d', (position, expectedValue) => {
  expect(convertPositionToValue(PARAMETERS.jetRatio, position)).toBe(expectedValue);
});

test('an increment leaves the bottom of a logarithmic scale', () => {
  expect(stepValue(PARAMETERS.attackMs, 1, 1)).toBe(2);
});

test.each([
  ['jetRatio', 0.3, '0.30'],
  ['endReflection', 0.5, '+0.50'],
  ['endReflection', 0, '0.00'],
  ['endReflection', -1, '−1.00'],
  ['attackMs', 40, '40 ms'],
  ['vibratoRateHz', 5, '5.0 Hz'],
])('%s of %d reads "%s"', (name, value, expectedText) => {
  expect(formatValue(PARAMETERS[name], value)).toBe(expectedText);
});
