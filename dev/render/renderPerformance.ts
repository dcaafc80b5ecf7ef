import type { Settings } from '@/src/settings/schema';

import type { MidiPerformance } from './readMidiFile';
import { createRunningCore } from '../core/createCore';
import type { StereoSamples } from '../core/loadCore';

const TAIL_SEC = 3;

/** Sends each message to a MIDI port of the core at its exact frame. */
export function renderPerformance(
  { messages, durationSec }: MidiPerformance,
  settings: Partial<Settings>,
  sampleRateHz: number,
): StereoSamples {
  const core = createRunningCore(settings, sampleRateHz);
  const portId = core.openMidiPort();
  const frameCount = Math.round((durationSec + TAIL_SEC) * sampleRateHz);
  const output = { left: new Float32Array(frameCount), right: new Float32Array(frameCount) };
  let frameIndex = 0;

  function renderUntil(endIndex: number): void {
    const { left, right } = core.render(endIndex - frameIndex);
    output.left.set(left, frameIndex);
    output.right.set(right, frameIndex);
    frameIndex = endIndex;
  }

  for (const { timeSec, bytes } of messages) {
    renderUntil(Math.round(timeSec * sampleRateHz));
    core.receiveMidiBytes(portId, bytes);
  }
  renderUntil(frameCount);
  return output;
}
