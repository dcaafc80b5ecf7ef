import { measurePeak } from './level';
import { renderMs, startNote } from './notes';
import { DEFAULT_SAMPLE_RATE_HZ } from '../core/loadCore';

const MINUS_40_DBFS = 0.01;

/** The time until a sample reaches `threshold`, or Infinity. */
export function measureOnsetMs(samples: Float32Array, threshold: number = MINUS_40_DBFS): number {
  const frameIndex = samples.findIndex((sample) => sample >= threshold || sample <= -threshold);
  return frameIndex < 0 ? Infinity : (1000 * frameIndex) / DEFAULT_SAMPLE_RATE_HZ;
}

export function measureNoteOnsetMs(note: number, breath: number): number {
  return measureOnsetMs(renderMs(startNote(note, { breath }), 50));
}

export function measureHalfAmplitudeMs(note: number, breath: number): number {
  const samples = renderMs(startNote(note, { breath }), 400);
  return measureOnsetMs(samples, measurePeak(samples) / 2);
}
