import { screen } from '@testing-library/react-native';

import { emitGesture, performAction, pressControl, startDrag, touchKey } from './support/input';
import { launchApp, openTab, setAppState } from './support/launchApp';

test('each slider reaches the engine during its drag, without a render', async () => {
  const app = await launchApp({ tab: 'Sound' });
  const minimums = {
    jetRatio: 0.05,
    jetReflection: -1,
    endReflection: -1,
    loopDamping: 0,
    noiseGain: 0,
    attackMs: 1,
    releaseMs: 5,
    vibratoRateHz: 2,
    vibratoDepth: 0,
    masterGain: 0,
  };
  app.onRender.mockClear();

  for (const name of Object.keys(minimums)) {
    await startDrag(`drag-${name}`, -400);
  }

  expect(app.audioEngine.calls.slice(-10)).toEqual(
    Object.entries(minimums).map((entry) => ['setParam', ...entry]),
  );
  expect(app.onRender).not.toHaveBeenCalled();
});

test('a long press resets only its own slider', async () => {
  await launchApp({ record: { modelParams: { jetRatio: 0.5, attackMs: 200 } }, tab: 'Sound' });

  await emitGesture('long-press-jetRatio', 'onStart');

  expect(screen.getByLabelText('Jet ratio')).toHaveAccessibilityValue({ text: '0.32' });
  expect(screen.getByLabelText('Attack time')).toHaveAccessibilityValue({ text: '200 ms' });
});

test.each([
  ['increment', '−0.10'],
  ['decrement', '−0.30'],
  ['reset', '+0.50'],
])('a screen reader can %s a slider', async (actionName, expectedText) => {
  await launchApp({ record: { modelParams: { endReflection: -0.2 } }, tab: 'Sound' });

  await performAction('End reflection', actionName);

  expect(screen.getByLabelText('End reflection')).toHaveAccessibilityValue({ text: expectedText });
});

test('cancelling the reset keeps the settings', async () => {
  await launchApp({ record: { modelParams: { jetRatio: 0.5 } }, tab: 'Sound' });

  await pressControl('Reset all to defaults');
  await pressControl('Cancel');

  expect(screen.getByLabelText('Jet ratio')).toHaveAccessibilityValue({ text: '0.50' });
});

describe('Test note', () => {
  test('holds C5 before any note was played', async () => {
    const app = await launchApp({ tab: 'Sound' });

    await pressControl('Test note');

    expect(app.measurePitchHz()).toBeCloseTo(523.3, 0);
  });

  test('holds the last played note', async () => {
    const app = await launchApp();
    await (await touchKey(69)).lift();
    await openTab('Sound');
    await app.advanceMs(20);

    await pressControl('Test note');

    expect(app.measurePitchHz()).toBeCloseTo(440, 0);
  });

  test.each([
    ['a second tap', () => pressControl('Test note')],
    ['leaving the screen', () => openTab('MIDI')],
    ['backgrounding', () => setAppState('background')],
    ['All Notes Off', (app) => app.core.noteOff()],
  ])('ends with %s', async (_, endNote) => {
    const app = await launchApp({ tab: 'Sound' });
    await pressControl('Test note');
    await app.advanceMs(50);

    await endNote(app);

    expect((await app.advanceMs(64)).heldNotes).toEqual([]);
    expect(screen.getByLabelText('Test note', { includeHiddenElements: true })).not.toBeChecked();
  });
});
