import type { AudioEngineState } from '@/modules/flute-engine/src/types';
import type { AudioEngine } from '@/src/audio/AudioEngine';

import { DEFAULT_SAMPLE_RATE_HZ, type HostedCore } from '../core/loadCore';

const MAX_RECORDED_CALL_COUNT = 1000;

export interface FakeAudioEngine extends AudioEngine {
  /** The latest calls, each as its method's name followed by its arguments. */
  calls: unknown[][];
  /** What each `start` waits for. Replace it to make starting slow or make it fail. */
  activateSession: () => Promise<void>;
  emitState: (state: AudioEngineState) => void;
}

/** Records the app's calls and passes them to `core`, with a scripted audio session around it. */
export function createFakeAudioEngine(core: HostedCore): FakeAudioEngine {
  const listeners = new Set<(state: AudioEngineState) => void>();

  function recordCalls<Args extends unknown[], Result>(
    name: keyof AudioEngine,
    method: (...args: Args) => Result,
  ): (...args: Args) => Result {
    return (...args) => {
      if (engine.calls.push([name, ...args]) > MAX_RECORDED_CALL_COUNT) {
        engine.calls.shift();
      }
      return method(...args);
    };
  }

  const engine: FakeAudioEngine = {
    calls: [],
    activateSession: async () => {},
    emitState: (state) => {
      core.suspendAudio();
      listeners.forEach((listener) => listener(state));
    },
    start: recordCalls('start', async () => {
      core.suspendAudio();
      await engine.activateSession();
      core.prepareAudio(DEFAULT_SAMPLE_RATE_HZ);
    }),
    stop: recordCalls('stop', async () => core.suspendAudio()),
    noteOn: recordCalls('noteOn', core.noteOn),
    noteOff: recordCalls('noteOff', core.noteOff),
    setBreath: recordCalls('setBreath', core.setBreath),
    setBend: recordCalls('setBend', core.setBend),
    setParam: recordCalls('setParam', core.setParam),
    getSnapshot: core.getSnapshot,
    onState: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return engine;
}
