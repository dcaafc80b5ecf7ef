import { createStore, type StoreApi } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from './schema';

export type SettingsStore = StoreApi<Settings>;

export function createSettingsStore(): SettingsStore {
  return createStore(() => DEFAULT_SETTINGS);
}

/** Restores every default, except the choice of MIDI devices. */
export function resetSettings(store: SettingsStore): void {
  const { enabledDeviceIds, knownDeviceIds, networkEnabled } = store.getState();
  store.setState({ ...DEFAULT_SETTINGS, enabledDeviceIds, knownDeviceIds, networkEnabled });
}
