// Acceptance check 12 needs real layout, so it is in e2e/layout.spec.ts.
import { act, screen } from '@testing-library/react-native';

import { renderMs } from '@/dev/analysis/notes';
import { measureOnsetMs } from '@/dev/analysis/onset';
import { VoiceState } from '@/modules/flute-engine/src/types';
import { DEFAULT_SETTINGS, parseSettingsRecord } from '@/src/settings/schema';

import { dragSlider, pressControl, readLiveText, touchKey } from './support/input';
import { launchApp, openTab } from './support/launchApp';

const BUFFER_MS = (1000 * 128) / 48_000;

test('acceptance check 1: first launch defaults', async () => {
  await launchApp();
  expect(screen.getByTestId('key-60')).toBeVisible();
  expect(screen.getByText('Room')).toBeVisible();

  await openTab('Sound');
  expect(screen.getByLabelText('Jet ratio')).toHaveAccessibilityValue({ text: '0.32' });

  await openTab('MIDI');
  expect(screen.getByRole('radio', { name: 'CC2' })).toBeChecked();
});

test('acceptance check 2: touch attack', async () => {
  const app = await launchApp();

  await touchKey(60, 0.9);

  expect(measureOnsetMs(renderMs(app.core, 50)) + BUFFER_MS).toBeLessThan(20);
  await app.advanceMs(50);
  expect(Number(readLiveText('readout-velocity'))).toBeGreaterThanOrEqual(110);
});

test('acceptance check 3: legato', async () => {
  const app = await launchApp();
  const firstFinger = await touchKey(60);
  await app.advanceMs(100);

  await touchKey(64);
  const stateWithBothKeys = (await app.advanceMs(1)).voiceState;
  await firstFinger.lift();
  const stateAfterLift = (await app.advanceMs(1)).voiceState;

  expect([stateWithBothKeys, stateAfterLift]).toEqual([VoiceState.Sustain, VoiceState.Sustain]);
  expect(app.measurePitchHz()).toBeCloseTo(329.6, 0);
});

test('acceptance check 4: pitch bend range', async () => {
  const app = await launchApp({ tab: 'MIDI' });
  const device = await app.plugDevice();
  for (let range = 2; range < 12; range++) {
    await pressControl('Pitch-bend range up');
  }

  device.sendMidi('90 45 64 E0 7F 7F');

  expect(app.measurePitchHz()).toBeCloseTo(880, 0);
});

test('acceptance check 5: breath mapping to Mod Wheel', async () => {
  const app = await launchApp({ tab: 'MIDI' });
  const device = await app.plugDevice();
  await pressControl('Mod Wheel');
  device.sendMidi('90 45 64');

  const [zeroDb, softDb, mediumDb, fullDb, afterCc2Db] = [
    '01 00',
    '01 20',
    '01 50',
    '01 7F',
    '02 05',
  ].map((dataBytes) => {
    device.sendMidi(`B0 ${dataBytes}`);
    return app.measureLevelDb();
  });

  expect(softDb).toBeGreaterThan(zeroDb);
  expect(mediumDb).toBeGreaterThan(softDb);
  expect(fullDb).toBeGreaterThan(mediumDb);
  expect(afterCc2Db).toBeCloseTo(fullDb, 0);
});

test('acceptance check 6: learn custom CC', async () => {
  const app = await launchApp({ tab: 'MIDI' });
  const device = await app.plugDevice();
  await pressControl('Custom');
  await pressControl('Learn');

  device.sendMidi('B0 07 40');
  await app.advanceMs(100);

  expect(screen.getByLabelText('CC number')).toHaveDisplayValue('7');
  device.sendMidi('90 45 64 B0 07 10');
  const softDb = app.measureLevelDb();
  device.sendMidi('B0 07 7F');
  expect(app.measureLevelDb()).toBeGreaterThan(softDb + 20);
});

test('acceptance check 7: channel filter', async () => {
  const app = await launchApp({ tab: 'MIDI' });
  const device = await app.plugDevice();
  await pressControl('Channel');
  await pressControl('3');

  device.sendMidi('94 45 64');
  expect(app.measureLevelDb()).toBe(-Infinity);

  device.sendMidi('92 45 64');
  expect(app.measureLevelDb()).toBeGreaterThan(-30);
});

test('acceptance check 8: persistence', async () => {
  const app = await launchApp({ tab: 'Sound' });
  await dragSlider('noiseGain', 134);
  await app.advanceMs(1000);

  screen.unmount();
  await launchApp({ storage: app.storage, tab: 'Sound' });

  expect(screen.getByLabelText('Noise gain')).toHaveAccessibilityValue({ text: '0.60' });
});

test('acceptance check 9: reset', async () => {
  const record = {
    modelParams: { jetRatio: 0.5 },
    expression: { vibratoOn: true },
    reverb: { space: 'Cave' },
    midi: { channel: 9 },
    ui: { octaveShift: 1 },
  };
  const app = await launchApp({ record, tab: 'Sound' });
  await app.plugDevice('Wind Controller');

  await pressControl('Reset all to defaults');
  await pressControl('Reset');
  await app.advanceMs(600);

  const deviceIds = ['Wind Controller'];
  expect(parseSettingsRecord(app.readRecord())).toEqual({
    ...DEFAULT_SETTINGS,
    enabledDeviceIds: deviceIds,
    knownDeviceIds: deviceIds,
  });
  await openTab('MIDI');
  expect(screen.getByRole('switch', { name: 'Wind Controller' })).toBeChecked();
});

test('acceptance check 10: corrupt storage', async () => {
  await launchApp({ record: { modelParams: { jetRatio: 'x', noiseGain: 0.6 } }, tab: 'Sound' });

  expect(screen.getByLabelText('Jet ratio')).toHaveAccessibilityValue({ text: '0.32' });
  expect(screen.getByLabelText('Noise gain')).toHaveAccessibilityValue({ text: '0.60' });
});

test('acceptance check 11: disconnect', async () => {
  const app = await launchApp({ tab: 'MIDI' });
  const device = await app.plugDevice();
  device.sendMidi('90 45 64');
  await app.advanceMs(100);

  await act(async () => device.unplug());

  expect((await app.advanceMs(1)).voiceState).toBe(VoiceState.Release);
  expect(app.measureLevelDb()).toBeLessThan(-80);
  expect(screen.getByText('USB · Disconnected')).toBeVisible();
});
