import { createStore, type StoreApi } from 'zustand';

import type { BluetoothPeripheral, ScanStartResult } from '@/modules/flute-engine/src/types';

import type { BluetoothScanner } from './MidiInput';

const SCAN_TIMEOUT_MS = 10_000;
/** Android may never answer for a peripheral that went out of range. */
const CONNECT_TIMEOUT_MS = 15_000;

export type ScanStatus =
  | 'searching'
  | 'finished'
  | 'scanFailed'
  | 'connecting'
  | 'connectFailed'
  | Exclude<ScanStartResult, 'started'>;

export interface ScanState {
  status: ScanStatus;
  peripherals: BluetoothPeripheral[];
  /** The peripheral that `connecting` and `connectFailed` refer to. */
  selectedId?: string;
}

export interface BluetoothScan {
  store: StoreApi<ScanState>;
  startScan: () => Promise<void>;
  stopScan: () => void;
  /** Resolves to whether the peripheral is connected. */
  connectPeripheral: (peripheralId: string) => Promise<boolean>;
}

export function createBluetoothScan(scanner: BluetoothScanner): BluetoothScan {
  const store = createStore<ScanState>(() => ({ status: 'searching', peripherals: [] }));
  let scanTimer: ReturnType<typeof setTimeout> | undefined;

  function addPeripheral(peripheral: BluetoothPeripheral): void {
    const peripheralsById = new Map(store.getState().peripherals.map((known) => [known.id, known]));
    // A peripheral's name may come only with a later advertisement.
    if (!peripheralsById.get(peripheral.id)?.name) {
      store.setState({ peripherals: [...peripheralsById.set(peripheral.id, peripheral).values()] });
    }
  }

  function stopScan(): void {
    clearTimeout(scanTimer);
    void scanner.stopScan();
  }

  function endScan(status: ScanStatus): void {
    stopScan();
    store.setState({ status });
  }

  async function startScan(): Promise<void> {
    store.setState({ status: 'searching', peripherals: [] });
    scanTimer = setTimeout(() => endScan('finished'), SCAN_TIMEOUT_MS);
    const result = await scanner.startScan(addPeripheral).catch(() => 'scanFailed' as const);
    if (result !== 'started') {
      endScan(result);
    }
  }

  async function connectPeripheral(peripheralId: string): Promise<boolean> {
    store.setState({ selectedId: peripheralId });
    endScan('connecting');
    try {
      await new Promise((resolve, reject) => {
        const timer = setTimeout(reject, CONNECT_TIMEOUT_MS);
        scanner
          .connectPeripheral(peripheralId)
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      });
      return true;
    } catch {
      store.setState({ status: 'connectFailed' });
      return false;
    }
  }

  return { store, startScan, stopScan, connectPeripheral };
}
