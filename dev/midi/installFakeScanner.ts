import type { ScanStartResult } from '@/modules/flute-engine/src/types';

import type { StandIns } from '../createStandIns';

const DISCOVERY_INTERVAL_MS = 700;
const CONNECT_DURATION_MS = 1500;

interface ScanScript {
  startResult?: ScanStartResult;
  /** Each peripheral's name is also its id. */
  peripheralNames?: string[];
  /** The peripheral that fails to connect. */
  unreachableName?: string;
}

/** Makes the MIDI stand-in behave like Android: a scanner, no system panel and no network. */
export function installFakeScanner(
  { midiInput, midiModule }: StandIns,
  { startResult = 'started', peripheralNames = [], unreachableName }: ScanScript,
): void {
  let discoveryTimers: ReturnType<typeof setTimeout>[] = [];
  midiInput.openBluetoothPanel = undefined;
  midiInput.setNetworkEnabled = undefined;
  midiInput.bluetoothScanner = {
    startScan: async (listener) => {
      discoveryTimers = peripheralNames.map((name, index) =>
        setTimeout(() => listener({ id: name, name }), (index + 1) * DISCOVERY_INTERVAL_MS),
      );
      return startResult;
    },
    stopScan: async () => discoveryTimers.forEach(clearTimeout),
    connectPeripheral: async (name) => {
      await new Promise((resolve) => setTimeout(resolve, CONNECT_DURATION_MS));
      if (name === unreachableName) {
        throw new Error(`${name} is the script's unreachableName`);
      }
      midiModule.plugDevice(name, 'Bluetooth');
    },
  };
}
