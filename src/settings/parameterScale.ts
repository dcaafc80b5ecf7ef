import type { Parameter } from './parameters';

/** Rounds `value` to the parameter's step, and limits it to its range. */
function snapValue({ min, max, step }: Parameter, value: number): number {
  'worklet';
  // toFixed removes the binary rounding error of the product, and the sign of -0.
  const snappedValue = Number((Math.round(value / step) * step).toFixed(4));
  return Math.min(Math.max(snappedValue, min), max);
}

/** Returns where `value` lies on a slider's track, from 0 to 1. */
export function convertValueToPosition(
  { min, max, isLogarithmic }: Parameter,
  value: number,
): number {
  'worklet';
  return isLogarithmic ? Math.log(value / min) / Math.log(max / min) : (value - min) / (max - min);
}

export function convertPositionToValue(parameter: Parameter, position: number): number {
  'worklet';
  const { min, max, isLogarithmic } = parameter;
  return snapValue(
    parameter,
    isLogarithmic ? min * (max / min) ** position : min + position * (max - min),
  );
}

export function formatValue({ min, step, unit }: Parameter, value: number): string {
  'worklet';
  const digits = Math.abs(value).toFixed(Math.round(-Math.log10(step)));
  const positiveSign = min < 0 && value > 0 ? '+' : '';
  return `${value < 0 ? '−' : positiveSign}${digits}${unit ? ` ${unit}` : ''}`;
}

/** Moves `value` by a twentieth of the track, and at least one step, as a screen reader asks. */
export function stepValue(parameter: Parameter, value: number, direction: 1 | -1): number {
  const movedValue = convertPositionToValue(
    parameter,
    convertValueToPosition(parameter, value) + direction / 20,
  );
  return movedValue === value
    ? snapValue(parameter, value + direction * parameter.step)
    : movedValue;
}
