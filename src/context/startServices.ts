import { AppState, type AppStateStatus } from 'react-native';

import type { AudioEngine } from '@/src/audio/AudioEngine';
import { type AudioSession, createAudioSession } from '@/src/audio/audioSession';
import { createDeviceList, type DeviceList } from '@/src/midi/deviceList';
import type { MidiInput } from '@/src/midi/MidiInput';
import { createMonitor, type Monitor } from '@/src/midi/monitor';
import { createSettingsPersistence, type SettingsStorage } from '@/src/settings/persistence';
import { createSettingsStore, type SettingsStore } from '@/src/settings/settingsStore';

/** What an entry point hands to the app. */
export interface PlatformServices {
  audioEngine: AudioEngine;
  midiInput: MidiInput;
  storage: SettingsStorage;
}

/** What components can use. */
export interface Services {
  audioEngine: AudioEngine;
  midiInput: MidiInput;
  settingsStore: SettingsStore;
  audioSession: AudioSession;
  deviceList: DeviceList;
  monitor: Monitor;
}

/** Loads the settings, then starts audio and MIDI. They run until the process ends. */
export async function startServices({
  audioEngine,
  midiInput,
  storage,
}: PlatformServices): Promise<Services> {
  const settingsStore = createSettingsStore();
  const persistence = createSettingsPersistence(settingsStore, storage);
  await persistence.loadSettings();

  const audioSession = createAudioSession(audioEngine, settingsStore);
  const deviceList = createDeviceList(midiInput, settingsStore);

  function handleAppState(appState: AppStateStatus): void {
    if (appState === 'active') {
      audioSession.startAudio();
      void deviceList.refreshDevices();
      return;
    }
    // iOS's app switcher can end an app that is only inactive, so that state saves too.
    void persistence.saveChanges();
    if (appState === 'background') {
      audioSession.stopAudio();
    }
  }

  handleAppState('active');
  AppState.addEventListener('change', handleAppState);

  return {
    audioEngine,
    midiInput,
    settingsStore,
    audioSession,
    deviceList,
    monitor: createMonitor(midiInput),
  };
}
