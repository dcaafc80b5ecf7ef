import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { VoiceState } from '@/modules/flute-engine/src/types';

import {
  emitGesture,
  listLitKeys,
  performAction,
  pressControl,
  readLiveText,
  startDrag,
  touchKey,
} from './support/input';
import { launchApp, openTab, setWindowSize } from './support/launchApp';

const mockWakeLock = { isHeld: false };

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockWakeLock.isHeld = true;
      return () => {
        mockWakeLock.isHeld = false;
      };
    }, []),
}));

function isHintShown(text) {
  const hint = screen
    .getAllByTestId('hint', { includeHiddenElements: true })
    .find((node) => node.findAllByProps({ children: text }).length > 0);
  return getAnimatedStyle(hint).display === 'flex';
}

describe('a held key and a bend', () => {
  test.each([
    ['a tab change', () => openTab('Sound')],
    ['a rotation', () => setWindowSize(844, 390)],
    ['opening the drawer', () => pressControl('Expression')],
  ])('are released by %s', async (_, interruptPlaying) => {
    const app = await launchApp();
    await touchKey(69);
    await startDrag('bend', 100);
    await app.advanceMs(50);

    await interruptPlaying();

    expect(await app.advanceMs(50)).toMatchObject({ heldNotes: [], frequencyHz: 440 });
  });
});

test('a cancelled touch releases its note and leaves no key lit', async () => {
  const app = await launchApp();
  await touchKey(60);
  await app.advanceMs(50);

  await emitGesture('keys', 'onTouchesCancelled');

  expect((await app.advanceMs(50)).voiceState).toBe(VoiceState.Release);
  expect(listLitKeys()).toEqual([]);
});

test('an octave shift applies from the next touch on', async () => {
  const app = await launchApp();
  const finger = await touchKey(60);

  await pressControl('Octave up');
  await finger.moveBy(1, 1);
  const notesAfterShift = (await app.advanceMs(1)).heldNotes;
  await finger.lift();
  await touchKey(60);

  expect([notesAfterShift, (await app.advanceMs(1)).heldNotes]).toEqual([[60], [72]]);
});

test('keys that land outside the range of the flute are disabled', async () => {
  await launchApp({ record: { ui: { octaveShift: -2, keyboardStartNote: 48 } } });

  expect(screen.getByRole('button', { name: 'B 1' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'C sharp 2' })).toBeEnabled();
});

test('the octave stops at its limit', async () => {
  await launchApp({ record: { ui: { octaveShift: 2 } } });

  expect(screen.getByRole('button', { name: 'Octave up' })).toBeDisabled();
});

test('the range strip scrolls by one white key and stores the position', async () => {
  const app = await launchApp();

  await performAction('Keyboard range', 'increment');
  await app.advanceMs(600);

  expect(screen.getByTestId('key-86')).toBeVisible();
  expect(app.readRecord().ui.keyboardStartNote).toBe(62);
});

test('notes, breath and bend render no component', async () => {
  const app = await launchApp();
  const device = await app.plugDevice();
  await app.advanceMs(500);
  app.onRender.mockClear();

  const finger = await touchKey(60);
  await finger.moveBy(40, -30);
  await startDrag('bend', 50);
  device.sendMidi('90 43 64 B0 02 40');
  await app.advanceMs(100);
  await finger.lift();
  await app.advanceMs(100);

  expect(readLiveText('readout-note')).toBe('G4');
  expect(app.onRender).not.toHaveBeenCalled();
});

test('the bend springs back to the note', async () => {
  const app = await launchApp();
  await touchKey(69);
  await startDrag('bend', -500);
  const bentHz = (await app.advanceMs(50)).frequencyHz;

  await emitGesture('bend', 'onFinalize');

  expect([bentHz, (await app.advanceMs(300)).frequencyHz]).toEqual([expect.closeTo(392, 1), 440]);
});

test('a screen reader plays a short note on a key', async () => {
  const app = await launchApp();

  await pressControl('C sharp 4');

  expect((await app.advanceMs(100)).heldNotes).toEqual([61]);
  expect((await app.advanceMs(500)).heldNotes).toEqual([]);
});

test('the hint on how to play ends with the first note', async () => {
  const app = await launchApp();
  const hintText = 'Hold a key. Slide down to blow harder.';
  expect(isHintShown(hintText)).toBe(true);

  await touchKey(60);
  await app.advanceMs(50);

  expect(isHintShown(hintText)).toBe(false);
});

describe('a MIDI note', () => {
  async function playMidiNote(record) {
    const app = await launchApp({ record });
    (await app.plugDevice()).sendMidi('90 43 64');
    await app.advanceMs(64);
    return app;
  }

  test('lights its key and the activity indicator', async () => {
    await playMidiNote();

    expect(listLitKeys()).toEqual(['key-67']);
    expect(getAnimatedStyle(screen.getByTestId('midi-activity')).opacity).toBe(1);
  });

  test('without breath names the source that it waits for', async () => {
    await playMidiNote({ midi: { velocityFallback: false, breathSource: 'ModWheel' } });

    expect(isHintShown('Waiting for breath on Mod Wheel')).toBe(true);
  });

  test('keeps sounding on another tab', async () => {
    const app = await playMidiNote();

    await openTab('Sound');

    expect((await app.advanceMs(50)).heldNotes).toEqual([67]);
  });
});

test('choosing a space in the drawer changes the reverb', async () => {
  const app = await launchApp();
  await pressControl('Expression');

  await pressControl('Cave');

  expect(app.audioEngine.calls).toContainEqual(['setParam', 'reverbDecaySec', 7]);
});

test('the screen stays awake only while Play is in front', async () => {
  await launchApp();
  expect(mockWakeLock.isHeld).toBe(true);

  await openTab('MIDI');

  expect(mockWakeLock.isHeld).toBe(false);
});
