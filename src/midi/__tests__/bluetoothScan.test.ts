import { createBluetoothScan } from '../bluetoothScan';

jest.useFakeTimers();

async function startScan(scannerOverrides = {}) {
  const scanner = {
    startScan: jest.fn(async () => 'started'),
    stopScan: jest.fn(),
    ...scannerOverrides,
  };
  const scan = createBluetoothScan(scanner);
  await scan.startScan();
  return { ...scan, scanner };
}

test('a peripheral is listed once, with the first name that it advertises', async () => {
  const { scanner, store } = await startScan();
  const [[reportPeripheral]] = scanner.startScan.mock.calls;

  ['', 'Pocket Sax', ''].forEach((name) => reportPeripheral({ id: 'AA', name }));

  expect(store.getState().peripherals).toEqual([{ id: 'AA', name: 'Pocket Sax' }]);
});

test('the scan stops after 10 s', async () => {
  const { scanner, store } = await startScan();

  jest.advanceTimersByTime(10_000);

  expect(store.getState().status).toBe('finished');
  expect(scanner.stopScan).toHaveBeenCalled();
});

test.each([
  ['bluetoothOff', async () => 'bluetoothOff'],
  ['locationOff', async () => 'locationOff'],
  ['scanFailed', () => Promise.reject(new Error('SecurityException'))],
])('a scan that cannot start keeps the status %s', async (expectedStatus, failingStart) => {
  const { store } = await startScan({ startScan: failingStart });

  jest.advanceTimersByTime(10_000);

  expect(store.getState().status).toBe(expectedStatus);
});

test.each([
  ['is refused', () => Promise.reject(new Error('ERR_MIDI_OPEN'))],
  ['gets no answer', () => new Promise(() => {})],
])('a connection that %s fails', async (_, failingConnect) => {
  const { connectPeripheral, store } = await startScan({ connectPeripheral: failingConnect });

  connectPeripheral('AA');
  await jest.advanceTimersByTimeAsync(15_000);

  expect(store.getState()).toMatchObject({ status: 'connectFailed', selectedId: 'AA' });
});
