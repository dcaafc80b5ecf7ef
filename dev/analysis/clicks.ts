import { applyHighpass } from './filter';
import { joinSamples, measurePeakDb, measureRmsDb, splitIntoWindows } from './level';
import { convertMsToFrames, type NoteOptions, renderMs, startNote } from './notes';
import { DEFAULT_SAMPLE_RATE_HZ, type Core } from '../core/loadCore';

const CLICK_BAND_HZ = 10_000;
const WINDOW_MS = 200;

/**
 * Holds `note` without noise and applies `change`. A click is a peak above 10 kHz that is 6 dB over
 * that band's steady peak and less than 60 dB below the tone. Returns how far the highest peak
 * after the change exceeds that threshold, so a negative result means no click.
 */
export function measureClickExcessDb(
  note: number,
  change: (core: Core) => void,
  options: NoteOptions = {},
): number {
  const core = startNote(note, { ...options, settings: { ...options.settings, noiseGain: 0 } });
  const chunks: Float32Array[] = [];
  const recordingCore: Core = {
    ...core,
    render: (frameCount) => {
      const samples = core.render(frameCount);
      chunks.push(samples.left);
      return samples;
    },
  };
  renderMs(recordingCore, 2 * WINDOW_MS);
  change(recordingCore);
  renderMs(recordingCore, 2 * WINDOW_MS);

  const samples = joinSamples(chunks);
  const windowFrameCount = convertMsToFrames(WINDOW_MS);
  const toneDb = Math.max(...splitIntoWindows(samples, windowFrameCount).map(measureRmsDb));
  // The first window holds the attack and the filter's own transient.
  const band = applyHighpass(samples, CLICK_BAND_HZ, DEFAULT_SAMPLE_RATE_HZ).subarray(
    windowFrameCount,
  );
  const steadyPeakDb = Math.max(
    measurePeakDb(band.subarray(0, windowFrameCount)),
    measurePeakDb(band.subarray(-windowFrameCount)),
  );
  return measurePeakDb(band) - Math.max(steadyPeakDb + 6, toneDb - 60);
}

/** Slurs by each of seven intervals from each of seven notes. */
export function measureSlurClicksDb(): number[] {
  return [48, 55, 60, 67, 72, 79, 84].flatMap((note) =>
    [-12, -5, -1, 2, 7, 12, 24].map((interval) =>
      measureClickExcessDb(note, (core) => core.noteOn(note + interval, 127)),
    ),
  );
}
