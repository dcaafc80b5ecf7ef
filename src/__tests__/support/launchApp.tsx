import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { Profiler } from 'react';
import { AppState, Dimensions } from 'react-native';

import { createCore } from '@/dev/core/createCore';
import { createAudioProbe } from '@/dev/core/createTestEngine';
import { createStandIns } from '@/dev/createStandIns';
import { createMemoryStorage } from '@/dev/storage/createMemoryStorage';
import { createApp } from '@/src/createApp';

const ROUTES_DIRECTORY = path.resolve(__dirname, '../../../app');
const FRAME_MS = 16;

/** Jest lays nothing out, so every view that asks for its size is told this one. */
export const VIEW_SIZE = { width: 320, height: 406 };

const routes = Object.assign(
  (routePath) => jest.requireActual(path.join(ROUTES_DIRECTORY, routePath)),
  {
    keys: () =>
      readdirSync(ROUTES_DIRECTORY, { recursive: true })
        .filter((name) => name.endsWith('.tsx'))
        .map((name) => `./${name}`),
  },
);

export function setWindowSize(width, height, fontScale = 1) {
  const size = { width, height, fontScale, scale: 2 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

export async function layOutViews() {
  const views = screen.UNSAFE_root.findAll((node) => node.type === 'View' && node.props.onLayout);
  const event = { nativeEvent: { layout: { x: 0, y: 0, ...VIEW_SIZE } }, persist: () => {} };
  await act(async () => views.forEach((view) => view.props.onLayout(event)));
  // Gesture Handler attaches the callbacks of a render in the next turn of the event loop.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export function setAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  return act(async () => listeners.forEach((listener) => listener(appState)));
}

export async function openTab(title) {
  fireEvent.press(screen.getAllByText(title).at(-1));
  await layOutViews();
}

/** Starts the whole app on a 390 by 844 phone, with the stand-ins around the real core. */
export async function launchApp({
  record,
  storage = createMemoryStorage(record),
  tab,
  prepare,
} = {}) {
  const core = createCore();
  const standIns = createStandIns(core, storage);
  prepare?.(standIns);
  setWindowSize(390, 844);

  const App = createApp(standIns, routes);
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App />
    </Profiler>,
  );
  await act(() => jest.advanceTimersByTimeAsync(200));
  await layOutViews();
  if (tab) {
    await openTab(tab);
  }

  const probe = createAudioProbe(core);
  return {
    ...standIns,
    ...probe,
    core,
    onRender,
    /** Runs audio, timers and display frames together, and returns the engine's state. */
    advanceMs: async (durationMs) => {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_MS) {
        const stepMs = Math.min(FRAME_MS, durationMs - elapsedMs);
        probe.advanceMs(stepMs);
        await act(() => jest.advanceTimersByTimeAsync(stepMs));
      }
      return core.getSnapshot();
    },
    plugDevice: (name = 'Wind Controller') => act(async () => standIns.midiModule.plugDevice(name)),
    readRecord: () => JSON.parse(storage.items.get('settings')),
  };
}
