import type { EngineSnapshot } from '@/modules/flute-engine/src/types';
import type { Settings } from '@/src/settings/schema';

import { createRunningCore } from './createCore';
import type { Core } from './loadCore';
import { measureRmsDb } from '../analysis/level';
import { renderMs } from '../analysis/notes';
import { measureFrequencyHz } from '../analysis/spectrum';
import { parseHexBytes } from '../midi/parseHexBytes';

export interface AudioProbe {
  /** Renders `durationMs` of audio and returns the state after it. */
  advanceMs: (durationMs: number) => EngineSnapshot;
  /** These two let the sound settle, and then measure it. */
  measureLevelDb: () => number;
  measurePitchHz: () => number;
}

export interface TestEngine extends Core, AudioProbe {
  /** The port that `sendMidi` uses by default. */
  portId: number;
  sendMidi: (hexBytes: string, portId?: number) => void;
}

export function createAudioProbe(core: Core): AudioProbe {
  function renderSettled(): Float32Array {
    renderMs(core, 700);
    return renderMs(core, 350);
  }
  return {
    advanceMs: (durationMs) => {
      renderMs(core, durationMs);
      return core.getSnapshot();
    },
    measureLevelDb: () => measureRmsDb(renderSettled()),
    measurePitchHz: () => measureFrequencyHz(renderSettled()),
  };
}

/** A running engine for tests of behavior, with the reverb off and one MIDI port open. */
export function createTestEngine(settings: Partial<Settings> = {}): TestEngine {
  const core = createRunningCore({ reverbSpace: 'Off', ...settings });
  const firstPortId = core.openMidiPort();
  return {
    ...core,
    ...createAudioProbe(core),
    portId: firstPortId,
    sendMidi: (hexBytes, portId = firstPortId) =>
      core.receiveMidiBytes(portId, parseHexBytes(hexBytes)),
  };
}
