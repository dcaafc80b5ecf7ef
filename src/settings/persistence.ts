import { shallow } from 'zustand/shallow';

import { parseSettings, serializeSettings, type Settings } from './schema';
import type { SettingsStore } from './settingsStore';

const STORAGE_KEY = 'settings';
const SAVE_DELAY_MS = 500;

export interface SettingsStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface SettingsPersistence {
  /** Loads the stored record into the store, and from then on saves each change. Never rejects. */
  loadSettings: () => Promise<void>;
  /** Writes unsaved changes without the delay. Never rejects. */
  saveChanges: () => Promise<void>;
}

function pickChanges(settings: Settings, previousSettings: Settings): Partial<Settings> {
  return Object.fromEntries(
    Object.entries(settings).filter(
      ([name, value]) => !shallow(value, previousSettings[name as keyof Settings]),
    ),
  );
}

/** Applies what changed after a failed read to the record that was stored all along. */
function mergeChanges(stored: Settings, changes: Partial<Settings>): Settings {
  const { knownDeviceIds = [], enabledDeviceIds = [] } = changes;
  const isUnseen = (id: string): boolean => !knownDeviceIds.includes(id);
  return {
    ...stored,
    ...changes,
    knownDeviceIds: [...stored.knownDeviceIds.filter(isUnseen), ...knownDeviceIds],
    enabledDeviceIds: [...stored.enabledDeviceIds.filter(isUnseen), ...enabledDeviceIds],
  };
}

export function createSettingsPersistence(
  store: SettingsStore,
  storage: SettingsStorage,
): SettingsPersistence {
  let hasReadRecord = false;
  let changesSinceLaunch: Partial<Settings> = {};
  let hasUnsavedChanges = false;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let lastWrite = Promise.resolve();

  async function readRecord(): Promise<void> {
    const stored = parseSettings(await storage.getItem(STORAGE_KEY));
    store.setState(mergeChanges(stored, changesSinceLaunch));
    hasReadRecord = true;
  }

  async function writeRecord(): Promise<void> {
    if (!hasUnsavedChanges) {
      return;
    }
    try {
      // Writing without a successful read would replace the stored values with defaults.
      if (!hasReadRecord) {
        await readRecord();
      }
      hasUnsavedChanges = false;
      await storage.setItem(STORAGE_KEY, serializeSettings(store.getState()));
    } catch {
      hasUnsavedChanges = true;
    }
  }

  function saveChanges(): Promise<void> {
    clearTimeout(saveTimer);
    lastWrite = lastWrite.then(writeRecord);
    return lastWrite;
  }

  function scheduleSave(settings: Settings, previousSettings: Settings): void {
    const changes = pickChanges(settings, previousSettings);
    if (Object.keys(changes).length > 0) {
      changesSinceLaunch = { ...changesSinceLaunch, ...changes };
      hasUnsavedChanges = true;
      clearTimeout(saveTimer);
      saveTimer = setTimeout(saveChanges, SAVE_DELAY_MS);
    }
  }

  async function loadSettings(): Promise<void> {
    // After a failed read the app runs on the defaults, and writeRecord reads again.
    await readRecord().catch(() => {});
    store.subscribe(scheduleSave);
  }

  return { loadSettings, saveChanges };
}
