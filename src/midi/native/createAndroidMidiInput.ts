import { Linking, type Permission, PermissionsAndroid, Platform } from 'react-native';

import type { AndroidMidiModule } from '@/modules/flute-engine/src/nativeModules';
import type { EngineBindings, PermissionState } from '@/modules/flute-engine/src/types';

import type { BluetoothScanner, MidiInput } from '../MidiInput';
import { createSourceInput } from './createSourceInput';

const ANDROID_12_API_LEVEL = 31;

function getScanPermissions(): Permission[] {
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

function createScanner(midiModule: AndroidMidiModule): BluetoothScanner {
  let subscription: { remove(): void } | undefined;
  return {
    startScan: (listener) => {
      subscription?.remove();
      subscription = midiModule.addListener('onPeripheralFound', listener);
      return midiModule.startScan();
    },
    stopScan: () => {
      subscription?.remove();
      subscription = undefined;
      return midiModule.stopScan();
    },
    connectPeripheral: (peripheralId) => midiModule.connectPeripheral(peripheralId),
  };
}

export function createAndroidMidiInput(
  midiModule: AndroidMidiModule,
  bindings: EngineBindings,
): MidiInput {
  // Android tells a denied permission from one that was never requested only in answer to a request.
  let hasRequestedPermission = false;

  async function getPermissionState(): Promise<PermissionState> {
    const grants = await Promise.all(
      getScanPermissions().map((permission) => PermissionsAndroid.check(permission)),
    );
    if (grants.every(Boolean)) {
      return 'granted';
    }
    return hasRequestedPermission ? 'denied' : 'undetermined';
  }

  return {
    ...createSourceInput(midiModule, bindings),
    getPermissionState,
    requestPermission: async () => {
      await PermissionsAndroid.requestMultiple(getScanPermissions());
      hasRequestedPermission = true;
      return getPermissionState();
    },
    openSystemSettings: () => Linking.openSettings(),
    bluetoothScanner: createScanner(midiModule),
  };
}
