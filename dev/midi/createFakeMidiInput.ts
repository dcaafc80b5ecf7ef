import type { PermissionState } from '@/modules/flute-engine/src/types';
import type { MidiInput } from '@/src/midi/MidiInput';
import { createSourceInput } from '@/src/midi/native/createSourceInput';

import type { FakeDevice, FakeMidiModule } from './createFakeMidiModule';
import type { HostedCore } from '../core/loadCore';

export interface FakeMidiInput extends MidiInput {
  permissionState: PermissionState;
}

/** Behaves like iOS, with a player who pairs a controller in the system panel. */
export function createFakeMidiInput(midiModule: FakeMidiModule, core: HostedCore): FakeMidiInput {
  let pairedDevice: FakeDevice | undefined;
  let networkSession: FakeDevice | undefined;

  const input: FakeMidiInput = {
    ...createSourceInput(midiModule, core),
    permissionState: 'granted',
    getPermissionState: async () => input.permissionState,
    requestPermission: async () => input.permissionState,
    openSystemSettings: async () => {
      input.permissionState = 'granted';
    },
    openBluetoothPanel: async () => {
      pairedDevice ??= midiModule.plugDevice('Wireless Whistle', 'Bluetooth');
    },
    setNetworkEnabled: async (enabled) => {
      // Once opened, the session stays in the list of sources, as it may on iOS.
      if (enabled) {
        networkSession ??= midiModule.plugDevice('Network Session 1', 'Network');
      }
    },
  };
  return input;
}
