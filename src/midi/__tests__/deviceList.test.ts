import { createTestEngine } from '@/dev/core/createTestEngine';
import { createStandIns } from '@/dev/createStandIns';
import { createSettingsStore } from '@/src/settings/settingsStore';

import { createDeviceList } from '../deviceList';

const flushPromises = () => new Promise(setImmediate);

function createList(settings = {}) {
  const engine = createTestEngine();
  const { midiInput, midiModule } = createStandIns(engine);
  const settingsStore = createSettingsStore();
  settingsStore.setState(settings);
  return {
    ...createDeviceList(midiInput, settingsStore),
    engine,
    midiInput,
    midiModule,
    settingsStore,
    plugAndPlay: async (name, transport) => {
      const device = midiModule.plugDevice(name, transport);
      await flushPromises();
      device.sendMidi('90 45 64');
      return engine.advanceMs(1).heldNotes;
    },
  };
}

test('a device plays as soon as it is first seen', async () => {
  expect(await createList().plugAndPlay('Keys')).toEqual([69]);
});

test('a device that was switched off stays off', async () => {
  expect(await createList({ knownDeviceIds: ['Keys'] }).plugAndPlay('Keys')).toEqual([]);
});

test('a network session is not listed while Network MIDI is off', async () => {
  const { plugAndPlay, store } = createList();

  await plugAndPlay('Session', 'Network');

  expect(store.getState().devices).toEqual([]);
});

test('switching Network MIDI off releases the notes of its session', async () => {
  const { engine, plugAndPlay, settingsStore } = createList({ networkEnabled: true });
  await plugAndPlay('Session', 'Network');

  settingsStore.setState({ networkEnabled: false });
  await flushPromises();

  expect(engine.advanceMs(1).heldNotes).toEqual([]);
});

test('a device that cannot be opened is marked', async () => {
  const { midiModule, plugAndPlay, store } = createList();
  midiModule.openSource = () => Promise.reject(new Error('The port is busy'));

  await plugAndPlay('Keys');

  expect(store.getState().devices).toMatchObject([{ name: 'Keys', hasFailedToOpen: true }]);
});

test('a failure to list the devices is reported', async () => {
  const { midiModule, refreshDevices, store } = createList();
  midiModule.listSources = () => Promise.reject(new Error('No MIDI server'));

  await refreshDevices();

  expect(store.getState().isMidiUnavailable).toBe(true);
});

test('refreshing never prompts for the Bluetooth permission', async () => {
  const { midiInput, refreshDevices } = createList();
  jest.spyOn(midiInput, 'requestPermission');

  await refreshDevices();

  expect(midiInput.requestPermission).not.toHaveBeenCalled();
});
