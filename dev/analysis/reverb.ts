import type { ReverbChoice } from '@/src/settings/reverbSpaces';

import { applyBandpass } from './filter';
import { joinSamples, measureRmsDb } from './level';
import { convertMsToFrames, PLAYABLE_NOTES, renderMs, startNote } from './notes';
import { DEFAULT_SAMPLE_RATE_HZ, type StereoSamples } from '../core/loadCore';

/** The wet signal that follows a note of 5 ms, which is short enough to excite many modes. */
export function renderTail(
  reverbSpace: ReverbChoice,
  durationMs: number,
  sampleRateHz: number = DEFAULT_SAMPLE_RATE_HZ,
): StereoSamples {
  const settings = { reverbSpace, reverbMix: 1, attackMs: 1, releaseMs: 5 };
  const core = startNote(71, { settings, sampleRateHz });
  core.noteOff();
  return core.render(convertMsToFrames(durationMs, sampleRateHz));
}

/** RT60, from the time that the backward-integrated energy takes from -5 dB to -35 dB. */
export function measureDecaySec(
  tail: Float32Array,
  centerHz: number,
  sampleRateHz: number = DEFAULT_SAMPLE_RATE_HZ,
): number {
  const band = applyBandpass(tail, centerHz, sampleRateHz);
  const remainingEnergies = new Float64Array(band.length + 1);
  for (let index = band.length - 1; index >= 0; index--) {
    remainingEnergies[index] = remainingEnergies[index + 1] + band[index] ** 2;
  }
  const [startIndex, endIndex] = [-5, -35].map((levelDb) => {
    const threshold = remainingEnergies[0] * 10 ** (levelDb / 10);
    return remainingEnergies.findIndex((energy) => energy < threshold);
  });
  return (2 * (endIndex - startIndex)) / sampleRateHz;
}

/** The most by which a held note is louder than the mean of its neighbors, at the default mix. */
export function measureRingingDb(reverbSpace: ReverbChoice): number {
  const levelsDb = PLAYABLE_NOTES.map((note) => {
    const core = startNote(note, { settings: { reverbSpace } });
    renderMs(core, 800);
    const { left, right } = core.render(convertMsToFrames(200));
    return measureRmsDb(joinSamples([left, right]));
  });
  const excessesDb = levelsDb
    .slice(1, -1)
    .map((levelDb, index) => levelDb - (levelsDb[index] + levelsDb[index + 2]) / 2);
  return Math.max(...excessesDb);
}
