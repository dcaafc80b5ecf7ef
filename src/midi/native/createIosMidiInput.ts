import { Linking } from 'react-native';

import type { IosMidiModule } from '@/modules/flute-engine/src/nativeModules';
import type { EngineBindings } from '@/modules/flute-engine/src/types';

import type { MidiInput } from '../MidiInput';
import { createSourceInput } from './createSourceInput';

export function createIosMidiInput(midiModule: IosMidiModule, bindings: EngineBindings): MidiInput {
  return {
    ...createSourceInput(midiModule, bindings),
    getPermissionState: () => midiModule.getPermissionState(),
    requestPermission: () => midiModule.getPermissionState(),
    openSystemSettings: () => Linking.openSettings(),
    openBluetoothPanel: () => midiModule.openBluetoothPanel(),
    setNetworkEnabled: (enabled) => midiModule.setNetworkEnabled(enabled),
  };
}
