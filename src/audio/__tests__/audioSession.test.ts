import { createFakeAudioEngine } from '@/dev/audio/createFakeAudioEngine';
import { createCore } from '@/dev/core/createCore';
import { createSettingsStore } from '@/src/settings/settingsStore';

import { createAudioSession } from '../audioSession';

const flushPromises = () => new Promise(setImmediate);

async function startSession() {
  const engine = createFakeAudioEngine(createCore());
  const settingsStore = createSettingsStore();
  const session = createAudioSession(engine, settingsStore);
  session.startAudio();
  await flushPromises();
  const launchCalls = engine.calls.splice(0);
  return { ...session, engine, settingsStore, launchCalls };
}

test('all 23 parameters reach the engine before it starts', async () => {
  const { launchCalls } = await startSession();

  expect(launchCalls.map(([method]) => method)).toEqual([...Array(23).fill('setParam'), 'start']);
});

test.each(['routeChanged', 'interruptionEnded'])(
  '%s repeats the start with every parameter',
  async (state) => {
    const { engine, launchCalls } = await startSession();

    engine.emitState(state);

    expect(engine.calls).toEqual(launchCalls);
  },
);

test('a changed setting sends only its own parameter', async () => {
  const { engine, settingsStore } = await startSession();

  settingsStore.setState({ breathSource: 'ModWheel' });

  expect(engine.calls).toEqual([['setParam', 'breathController', 1]]);
});

test('startAudio does not restart running audio', async () => {
  const { engine, startAudio } = await startSession();

  startAudio();

  expect(engine.calls).toEqual([]);
});

test('the end of an interruption does not start audio in the background', async () => {
  const { engine, stopAudio } = await startSession();
  stopAudio();

  engine.emitState('interruptionEnded');

  expect(engine.calls).toEqual([['stop']]);
});

test('a start that finishes after an interruption leaves the status interrupted', async () => {
  const { engine, statusStore } = await startSession();

  engine.emitState('routeChanged');
  engine.emitState('idle');
  await flushPromises();

  expect(statusStore.getState()).toBe('interrupted');
});

test('a start after an interruption has the status retrying', async () => {
  const { engine, statusStore, startAudio } = await startSession();
  engine.emitState('idle');

  startAudio();

  expect(statusStore.getState()).toBe('retrying');
});
