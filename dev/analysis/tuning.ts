import { PARAMETERS } from '@/src/settings/parameters';
import { DEFAULT_SETTINGS, type Settings } from '@/src/settings/schema';

import { computeCents, convertPitchToHz, type NoteOptions, renderSustain } from './notes';
import { measureFrequencyHz } from './spectrum';

export const TONE_PARAMETER_NAMES = [
  'jetRatio',
  'jetReflection',
  'endReflection',
  'loopDamping',
] as const;

/** The 81 combinations of the lowest, middle and highest positions of the Jet and Bore sliders. */
export function listToneCombinations(): Partial<Settings>[] {
  let combinations: Partial<Settings>[] = [{}];
  for (const name of TONE_PARAMETER_NAMES) {
    const { min, max } = PARAMETERS[name];
    combinations = combinations.flatMap((combination) =>
      [min, (min + max) / 2, max].map((value) => ({ ...combination, [name]: value })),
    );
  }
  return combinations;
}

/** The result is NaN for a silent note. */
export function measureTuningErrorCents(note: number, options: NoteOptions = {}): number {
  const { bendRangeSemis } = { ...DEFAULT_SETTINGS, ...options.settings };
  const expectedHz = convertPitchToHz(note + (options.bend ?? 0) * bendRangeSemis);
  const frequencyHz = measureFrequencyHz(renderSustain(note, options), options.sampleRateHz);
  return Math.abs(computeCents(frequencyHz, expectedHz));
}
