import type { SnapshotProps } from '@/src/context/useEngineSnapshot';

import type { Size } from '../../controls/useLayoutSize';

export interface BoreLayerProps extends SnapshotProps {
  size: Size;
}

/** The margin above the tube, for the jet. */
export const TUBE_TOP = 18;

/** The air column spans these shares of the tube at these frequencies, and their logarithm between. */
const LONGEST_COLUMN = { frequencyHz: 131, share: 0.96 };
const SHORTEST_COLUMN = { frequencyHz: 2093, share: 0.36 };

/** The pressure at which the wave fills the tube. Smaller waves are enlarged, to stay visible. */
const FULL_PRESSURE = 0.85;
const AMPLITUDE_EXPONENT = 0.7;

/** The props of a Skia RoundedRect for a hole in the top of the tube. */
export function getHoleBounds(centerX: number): Size & { x: number; y: number; r: number } {
  return { x: centerX - 9, y: TUBE_TOP - 3, width: 18, height: 6, r: 3 };
}

export function getEmbouchureX({ width }: Size): number {
  'worklet';
  return Math.min(0.09 * width, 44);
}

export function getColumnEndX({ width }: Size, frequencyHz: number): number {
  'worklet';
  const position =
    Math.log(frequencyHz / LONGEST_COLUMN.frequencyHz) /
    Math.log(SHORTEST_COLUMN.frequencyHz / LONGEST_COLUMN.frequencyHz);
  const shortening =
    Math.min(Math.max(position, 0), 1) * (LONGEST_COLUMN.share - SHORTEST_COLUMN.share);
  return width * (LONGEST_COLUMN.share - shortening);
}

/**
 * Returns the pressure along the air column, from -1 to 1, at `curveCount` moments of one period.
 * The pressure is the outgoing wave minus its reflection, so it is 0 at both open ends.
 */
export function computeStandingWave(waveform: number[], curveCount: number): number[][] {
  'worklet';
  const { length } = waveform;
  const curves: number[][] = [];
  let peak = 0;
  for (let curveIndex = 0; curveIndex < curveCount; curveIndex++) {
    const phase = Math.round((curveIndex * length) / curveCount);
    const curve: number[] = [];
    for (let distance = 0; distance <= length / 2; distance++) {
      const pressure =
        (waveform[(phase + distance) % length] - waveform[(phase - distance + length) % length]) /
        2;
      peak = Math.max(peak, Math.abs(pressure));
      curve.push(pressure);
    }
    curves.push(curve);
  }
  const gain = peak > 0 ? Math.min(peak / FULL_PRESSURE, 1) ** AMPLITUDE_EXPONENT / peak : 0;
  return curves.map((curve) => curve.map((pressure) => gain * pressure));
}
