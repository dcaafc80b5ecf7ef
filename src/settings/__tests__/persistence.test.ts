import { createMemoryStorage } from '@/dev/storage/createMemoryStorage';

import { createSettingsPersistence } from '../persistence';
import { DEFAULT_SETTINGS, parseSettings } from '../schema';
import { createSettingsStore, resetSettings } from '../settingsStore';

const RECORD = {
  modelParams: { jetRatio: 0.5 },
  midi: { knownDeviceIds: ['on', 'off'], enabledDeviceIds: ['on'], networkEnabled: true },
};

async function loadStore({ isReadFailing = false } = {}) {
  const storage = createMemoryStorage(RECORD);
  jest.spyOn(storage, 'setItem');
  const store = createSettingsStore();
  const persistence = createSettingsPersistence(store, storage);
  storage.isFailing = isReadFailing;
  await persistence.loadSettings();
  return {
    ...persistence,
    storage,
    store,
    changeSettings: (changes, waitMs = 500) => {
      store.setState(changes);
      return jest.advanceTimersByTimeAsync(waitMs);
    },
    readStored: () => parseSettings(storage.items.get('settings')),
  };
}

jest.useFakeTimers();

test('settings are written once, 500 ms after the last change', async () => {
  const { storage, changeSettings } = await loadStore();

  await changeSettings({ noiseGain: 0.5 }, 400);
  await changeSettings({ noiseGain: 0.6 }, 499);
  expect(storage.setItem).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(storage.setItem).toHaveBeenCalledTimes(1);
});

test('setting the values that are already there writes nothing', async () => {
  const { storage, changeSettings, saveChanges } = await loadStore();

  await changeSettings({ jetRatio: 0.5, enabledDeviceIds: ['on'] });
  await saveChanges();

  expect(storage.setItem).not.toHaveBeenCalled();
});

test('a failed write is retried on the next change', async () => {
  const { storage, changeSettings, readStored } = await loadStore();
  storage.isFailing = true;
  await changeSettings({ noiseGain: 0.6 });

  storage.isFailing = false;
  await changeSettings({ attackMs: 9 });

  expect(readStored()).toMatchObject({ noiseGain: 0.6, attackMs: 9 });
});

test('a slow write does not overwrite a later one', async () => {
  const { storage, changeSettings, readStored } = await loadStore();
  storage.setItem.mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 2000));
    storage.items.set(key, value);
  });

  await changeSettings({ noiseGain: 0.5 });
  await changeSettings({ noiseGain: 0.6 }, 3000);

  expect(readStored().noiseGain).toBe(0.6);
});

test('a reset keeps only the choice of MIDI devices', async () => {
  const { store } = await loadStore();

  resetSettings(store);

  expect(store.getState()).toEqual({ ...DEFAULT_SETTINGS, ...RECORD.midi });
});

describe('after a failed read', () => {
  test('the app runs on the defaults', async () => {
    const { store } = await loadStore({ isReadFailing: true });

    expect(store.getState()).toEqual(DEFAULT_SETTINGS);
  });

  test('a change is added to the stored record', async () => {
    const { storage, changeSettings, readStored } = await loadStore({ isReadFailing: true });
    storage.isFailing = false;

    await changeSettings({ noiseGain: 0.6 });

    expect(readStored()).toMatchObject({ jetRatio: 0.5, noiseGain: 0.6 });
  });

  test('a new device is added to the stored devices', async () => {
    const { storage, changeSettings, readStored } = await loadStore({ isReadFailing: true });
    storage.isFailing = false;

    await changeSettings({ knownDeviceIds: ['new'], enabledDeviceIds: ['new'] });

    expect(readStored()).toMatchObject({
      knownDeviceIds: ['on', 'off', 'new'],
      enabledDeviceIds: ['on', 'new'],
    });
  });

  test('nothing is written while reads keep failing', async () => {
    const { storage, changeSettings } = await loadStore({ isReadFailing: true });

    await changeSettings({ noiseGain: 0.6 });

    expect(storage.setItem).not.toHaveBeenCalled();
  });
});
