import { createStore, type StoreApi } from 'zustand';

import type { PermissionState } from '@/modules/flute-engine/src/types';
import type { SettingsStore } from '@/src/settings/settingsStore';

import type { MidiDevice, MidiInput } from './MidiInput';

export interface ListedDevice extends MidiDevice {
  hasFailedToOpen?: boolean;
}

export interface DeviceListState {
  /** Every device that was seen since launch, in that order. */
  devices: ListedDevice[];
  isMidiUnavailable: boolean;
  permissionState: PermissionState;
}

export interface DeviceList {
  store: StoreApi<DeviceListState>;
  /** Reads the devices and the Bluetooth permission. Never rejects. */
  refreshDevices: () => Promise<void>;
  setDeviceEnabled: (deviceId: string, isEnabled: boolean) => void;
  /** Resolves to false when the permission is denied. */
  requestBluetooth: () => Promise<boolean>;
}

/** Tracks hot-plugs, and keeps the open ports in line with the enabled devices of the settings. */
export function createDeviceList(midiInput: MidiInput, settingsStore: SettingsStore): DeviceList {
  const store = createStore<DeviceListState>(() => ({
    devices: [],
    isMidiUnavailable: false,
    permissionState: 'undetermined',
  }));

  async function applyDeviceChoice(deviceId: string): Promise<void> {
    const isEnabled = settingsStore.getState().enabledDeviceIds.includes(deviceId);
    const [result] = await Promise.allSettled([midiInput.setDeviceEnabled(deviceId, isEnabled)]);
    const hasFailedToOpen = result.status === 'rejected';
    store.setState(({ devices }) => ({
      devices: devices.map((device) =>
        device.id === deviceId ? { ...device, hasFailedToOpen } : device,
      ),
    }));
  }

  function enableNewDevices(devices: MidiDevice[]): void {
    const { knownDeviceIds, enabledDeviceIds } = settingsStore.getState();
    const newIds = devices.map(({ id }) => id).filter((id) => !knownDeviceIds.includes(id));
    settingsStore.setState({
      knownDeviceIds: [...knownDeviceIds, ...newIds],
      enabledDeviceIds: [...new Set([...enabledDeviceIds, ...newIds])],
    });
  }

  function handleDevices(reportedDevices: MidiDevice[]): void {
    // iOS may keep listing the network session after it is closed.
    const isClosedSession = ({ transport }: MidiDevice): boolean =>
      transport === 'Network' && !settingsStore.getState().networkEnabled;
    reportedDevices
      .filter(isClosedSession)
      .forEach(({ id }) => midiInput.setDeviceEnabled(id, false));
    const connectedDevices = reportedDevices.filter((device) => !isClosedSession(device));

    const devicesById = new Map(
      store.getState().devices.map((device) => [device.id, { ...device, connected: false }]),
    );
    connectedDevices.forEach((device) => devicesById.set(device.id, device));
    store.setState({ devices: [...devicesById.values()], isMidiUnavailable: false });

    enableNewDevices(connectedDevices);
    connectedDevices.forEach(({ id }) => applyDeviceChoice(id));
  }

  async function refreshDevices(): Promise<void> {
    try {
      store.setState({ permissionState: await midiInput.getPermissionState() });
      await midiInput.setNetworkEnabled?.(settingsStore.getState().networkEnabled);
      handleDevices(await midiInput.listDevices());
    } catch {
      store.setState({ isMidiUnavailable: true });
    }
  }

  midiInput.onDevices(handleDevices);
  settingsStore.subscribe((settings, previous) => {
    if (settings.networkEnabled !== previous.networkEnabled) {
      void refreshDevices();
    }
  });

  return {
    store,
    refreshDevices,
    setDeviceEnabled: (deviceId, isEnabled) => {
      const otherIds = settingsStore.getState().enabledDeviceIds.filter((id) => id !== deviceId);
      settingsStore.setState({ enabledDeviceIds: isEnabled ? [...otherIds, deviceId] : otherIds });
      void applyDeviceChoice(deviceId);
    },
    requestBluetooth: async () => {
      const permissionState = await midiInput.requestPermission();
      store.setState({ permissionState });
      return permissionState !== 'denied';
    },
  };
}
