import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { installFakeScanner } from '@/dev/midi/installFakeScanner';
import { SCENARIOS } from '@/dev/scenarios/scenarios';

import { pressControl } from './support/input';
import { launchApp, openTab, setAppState } from './support/launchApp';

async function launchWithDevice(record) {
  const app = await launchApp({ record, tab: 'MIDI' });
  return { ...app, ...(await app.plugDevice('Wind Controller')) };
}

describe('the device list', () => {
  test('says what to do while it is empty', async () => {
    await launchApp({ tab: 'MIDI' });

    expect(
      screen.getByText('No MIDI devices. Connect by USB or tap Bluetooth devices…'),
    ).toBeVisible();
  });

  test('releases the notes of a device that is switched off', async () => {
    const app = await launchWithDevice();
    app.sendMidi('90 45 64');

    await pressControl('Wind Controller');

    expect((await app.advanceMs(1)).heldNotes).toEqual([]);
  });

  test('keeps one enabled row, and no stale bend, after a replug', async () => {
    const app = await launchWithDevice();
    app.sendMidi('B0 02 60 E0 00 60 90 45 64');

    await act(async () => app.unplug());
    (await app.plugDevice('Wind Controller')).sendMidi('90 45 64');

    expect(screen.getByRole('switch', { name: 'Wind Controller' })).toBeChecked();
    expect(app.measurePitchHz()).toBeCloseTo(440, 0);
  });

  test('shows the network session once Network MIDI is on', async () => {
    await launchApp({ tab: 'MIDI' });

    await pressControl('Network MIDI');

    expect(screen.getByText('Network · Connected')).toBeVisible();
  });
});

describe('Bluetooth', () => {
  test('pairs through the system panel where there is one', async () => {
    await launchApp({ tab: 'MIDI' });

    await pressControl('Bluetooth devices…');

    expect(screen.getByText('Bluetooth · Connected')).toBeVisible();
  });

  test('pairs through the scan sheet where there is a scanner', async () => {
    await launchApp({
      tab: 'MIDI',
      prepare: (standIns) => installFakeScanner(standIns, { peripheralNames: ['Pocket Sax'] }),
    });
    await pressControl('Bluetooth devices…');
    await act(() => jest.advanceTimersByTimeAsync(800));

    await pressControl('Pocket Sax');
    await act(() => jest.advanceTimersByTimeAsync(1600));

    expect(screen.getByText('Bluetooth · Connected')).toBeVisible();
  });

  test('shows a denied permission until it is granted in the system settings', async () => {
    await launchApp({ tab: 'MIDI', prepare: SCENARIOS['bluetooth-denied'] });
    expect(screen.getByText('Bluetooth access is off')).toBeVisible();

    await pressControl('Open Settings');
    await setAppState('active');

    expect(screen.queryByText('Bluetooth access is off')).toBeNull();
  });
});

describe('the custom CC', () => {
  const record = { midi: { breathSource: 'Custom' } };

  function typeController(text) {
    for (let length = 1; length <= text.length; length++) {
      fireEvent.changeText(screen.getByLabelText('CC number'), text.slice(0, length));
    }
    fireEvent(screen.getByLabelText('CC number'), 'blur');
  }

  test('takes a typed number', async () => {
    const app = await launchWithDevice(record);

    typeController('007');

    expect(screen.getByLabelText('CC number')).toHaveDisplayValue('7');
    expect(app.audioEngine.calls.at(-1)).toEqual(['setParam', 'breathController', 7]);
  });

  test.each([
    ['the keyboard hides', () => act(() => DeviceEventEmitter.emit('keyboardDidHide'))],
    ['another source is chosen', () => pressControl('CC2')],
  ])('keeps a typed number when %s without a blur', async (_, endTyping) => {
    const app = await launchWithDevice(record);
    fireEvent.changeText(screen.getByLabelText('CC number'), '74');

    await endTyping();
    await app.advanceMs(600);

    expect(app.readRecord().midi.customCC).toBe(74);
  });

  test('rejects 120 with a message and keeps the stored number', async () => {
    const app = await launchWithDevice(record);

    typeController('120');
    await app.advanceMs(600);

    expect(screen.getByText('Enter a whole number from 0 to 119.')).toBeVisible();
    expect(app.readRecord().midi.customCC).toBe(11);
  });

  test('is learned past pressure, bank, LSB and mode messages', async () => {
    const app = await launchWithDevice(record);
    await pressControl('Learn');

    app.sendMidi('D0 20 B0 00 55 B0 22 11 B0 7B 00 B0 07 40 B0 0B 40');
    await app.advanceMs(100);

    expect(screen.getByLabelText('CC number')).toHaveDisplayValue('7');
  });

  test.each([
    ['Cancel', () => pressControl('Cancel')],
    ['leaving the tab', () => openTab('Sound').then(() => openTab('MIDI'))],
  ])('is not learned after %s', async (_, endLearn) => {
    const app = await launchWithDevice(record);
    await pressControl('Learn');

    await endLearn();
    app.sendMidi('B0 07 40');
    await app.advanceMs(100);

    expect(screen.getByLabelText('CC number')).toHaveDisplayValue('11');
  });
});

describe('the monitor', () => {
  test('shows the last 20 messages, newest first', async () => {
    const app = await launchWithDevice();

    app.sendMidi(`B0 ${'02 40 '.repeat(30)}92 3D 58`);
    await app.advanceMs(100);

    const rows = screen.getAllByTestId('monitor-row');
    expect(rows).toHaveLength(20);
    expect(rows[0]).toHaveTextContent('Note on3C#4 · vel 88');
  });

  test('keeps its rows while paused', async () => {
    const app = await launchWithDevice();
    app.sendMidi('90 3C 64');
    await app.advanceMs(100);

    await pressControl('Pause');
    app.sendMidi('80 3C 00');
    await app.advanceMs(100);

    expect(screen.getAllByTestId('monitor-row')).toHaveLength(1);
  });

  test('is emptied by Clear', async () => {
    const app = await launchWithDevice();
    app.sendMidi('90 3C 64');
    await app.advanceMs(100);

    await pressControl('Clear');

    expect(screen.getByText('Play your controller to see its messages here.')).toBeVisible();
  });

  test('shows a reset of the model', async () => {
    const app = await launchApp({ tab: 'MIDI', prepare: SCENARIOS['model-reset'] });

    await app.advanceMs(500);

    expect(screen.getByText('Model reset after a bad sample')).toBeVisible();
  });

  test.each([
    ['MIDI', 15],
    ['Sound', 0],
  ])(
    'under 10,000 messages a second, with %s in front, renders %d times',
    async (tab, expectedCount) => {
      const app = await launchWithDevice();
      await openTab(tab);
      await app.advanceMs(67);
      app.onRender.mockClear();

      for (let stepIndex = 0; stepIndex < 100; stepIndex++) {
        app.sendMidi(`B0 ${'02 40 '.repeat(99)}02 40`);
        await app.advanceMs(10);
      }
      await app.advanceMs(5);

      expect(app.onRender).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

test('Stop all notes releases a stuck note', async () => {
  const app = await launchWithDevice();
  app.sendMidi('90 45 64');

  await pressControl('Stop all notes');

  expect((await app.advanceMs(1)).heldNotes).toEqual([]);
});
