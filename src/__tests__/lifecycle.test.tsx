import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createMemoryStorage } from '@/dev/storage/createMemoryStorage';
import { VoiceState } from '@/modules/flute-engine/src/types';

import { pressControl, touchKey } from './support/input';
import { launchApp, layOutViews, openTab, setAppState } from './support/launchApp';

const UNAVAILABLE_BANNER = 'Audio unavailable — tap to retry';

function failNextStart({ audioEngine }) {
  audioEngine.activateSession = jest.fn().mockRejectedValueOnce(new Error('The session is busy'));
}

async function expectKeysToSound(app) {
  await app.advanceMs(20);
  await touchKey(69);
  expect(app.measurePitchHz()).toBeCloseTo(440, 0);
  expect(screen.queryByText(/^Audio /)).toBeNull();
}

test('a failed start shows the banner on every tab', async () => {
  await launchApp({ prepare: failNextStart });

  for (const tab of ['Play', 'Sound', 'MIDI']) {
    await openTab(tab);
    expect(screen.getByText(UNAVAILABLE_BANNER)).toBeVisible();
  }
});

describe('a call during a note', () => {
  async function interruptNote() {
    const app = await launchApp();
    await touchKey(60);
    await app.advanceMs(50);
    await act(async () => app.audioEngine.emitState('idle'));
    return app;
  }

  test('makes the voice Idle with nothing held', async () => {
    const app = await interruptNote();

    expect(await app.advanceMs(20)).toMatchObject({ voiceState: VoiceState.Idle, heldNotes: [] });
  });

  test('that ends with a failed start is recovered by a tap on the banner', async () => {
    const app = await interruptNote();
    failNextStart(app);
    await act(async () => app.audioEngine.emitState('interruptionEnded'));

    await pressControl(UNAVAILABLE_BANNER);

    await expectKeysToSound(app);
  });

  test('that never reports its end is recovered by foregrounding', async () => {
    const app = await interruptNote();

    await setAppState('active');

    await expectKeysToSound(app);
  });
});

describe('backgrounding', () => {
  test('stores a change made 1 ms earlier', async () => {
    const app = await launchApp();
    await pressControl('Vibrato');
    await app.advanceMs(1);

    await setAppState('background');

    expect(app.readRecord().expression.vibratoOn).toBe(true);
  });

  test('stops the sound', async () => {
    const app = await launchApp();
    await touchKey(60);

    await setAppState('background');

    expect(app.measureLevelDb()).toBe(-Infinity);
  });

  test('is undone by foregrounding', async () => {
    const app = await launchApp();

    await setAppState('background');
    await setAppState('active');

    await expectKeysToSound(app);
  });
});

test('no screen is shown until the settings are loaded', async () => {
  await launchApp({ storage: { ...createMemoryStorage(), getItem: () => new Promise(() => {}) } });

  expect(screen.toJSON()).toBeNull();
});

test('an unknown link goes to Play', async () => {
  await launchApp({ tab: 'Sound' });

  await act(async () => router.navigate('/no-such-screen'));
  await layOutViews();

  expect(screen.getByTestId('key-60')).toBeVisible();
});

test('Try again leaves the error screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const app = await launchApp();
  jest.spyOn(app.midiInput, 'onMessage').mockImplementationOnce(() => {
    throw new Error('onMessage failed');
  });
  await openTab('MIDI');
  expect(screen.getByText('Something went wrong')).toBeVisible();

  await pressControl('Try again');

  expect(screen.queryByText('Something went wrong')).toBeNull();
  consoleError.mockRestore();
});
