import { createStore, type StoreApi } from 'zustand';

import type { AudioEngineState } from '@/modules/flute-engine/src/types';
import type { SettingsStore } from '@/src/settings/settingsStore';

import type { AudioEngine } from './AudioEngine';
import { applySettings } from './engineParameters';

/** `retrying` is `starting` after `unavailable` or `interrupted`. */
export type AudioStatus =
  'stopped' | 'starting' | 'running' | 'interrupted' | 'unavailable' | 'retrying';

export interface AudioSession {
  statusStore: StoreApi<AudioStatus>;
  /** Does nothing while audio runs or is starting. */
  startAudio: () => void;
  stopAudio: () => void;
}

/** Decides when the output starts and stops, and keeps the engine's parameters up to date. */
export function createAudioSession(
  engine: AudioEngine,
  settingsStore: SettingsStore,
): AudioSession {
  const statusStore = createStore<AudioStatus>(() => 'stopped');
  let statusChangeCount = 0;

  function setStatus(status: AudioStatus): void {
    statusChangeCount++;
    statusStore.setState(status);
  }

  function hasFailed(): boolean {
    return statusStore.getState() === 'unavailable' || statusStore.getState() === 'interrupted';
  }

  async function restartEngine(): Promise<void> {
    setStatus(hasFailed() ? 'retrying' : 'starting');
    const changeCountAtStart = statusChangeCount;
    applySettings(engine, settingsStore.getState());
    const [result] = await Promise.allSettled([engine.start()]);
    // A stop, an interruption or another start in the meantime outdates this result.
    if (statusChangeCount === changeCountAtStart) {
      setStatus(result.status === 'fulfilled' ? 'running' : 'unavailable');
    }
  }

  function handleEngineState(state: AudioEngineState): void {
    if (statusStore.getState() === 'stopped') {
      return;
    }
    if (state === 'idle') {
      setStatus('interrupted');
    } else {
      void restartEngine();
    }
  }

  engine.onState(handleEngineState);
  settingsStore.subscribe((settings, previous) => applySettings(engine, settings, previous));

  return {
    statusStore,
    startAudio: () => {
      if (statusStore.getState() === 'stopped' || hasFailed()) {
        void restartEngine();
      }
    },
    stopAudio: () => {
      setStatus('stopped');
      void engine.stop();
    },
  };
}
