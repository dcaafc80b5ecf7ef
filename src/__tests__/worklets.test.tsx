// In Jest and in a browser, worklets run on the JS thread, where any function can be called. On a
// phone, calling a function that is not a worklet throws. So this inspects what the transform made.
import { screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { isSharedValue } from 'react-native-reanimated';

import { launchApp, openTab } from './support/launchApp';

const mockUiThreadFunctions = new Set();

/** Records the functions that the app's own source passes to `functionNames`. */
function mockRecordingModule(moduleName, functionNames) {
  const actualModule = jest.requireActual(moduleName);
  const recorders = functionNames.map((name) => [
    name,
    (...callArguments) => {
      if (!new Error().stack.split('\n')[2].includes('node_modules')) {
        callArguments
          .filter((value) => typeof value === 'function')
          .forEach((value) => mockUiThreadFunctions.add(value));
      }
      return actualModule[name](...callArguments);
    },
  ]);
  return { __esModule: true, ...actualModule, ...Object.fromEntries(recorders) };
}

jest.mock('react-native-reanimated', () =>
  mockRecordingModule('react-native-reanimated', [
    'useAnimatedProps',
    'useAnimatedReaction',
    'useAnimatedStyle',
    'useDerivedValue',
    'useFrameCallback',
  ]),
);
jest.mock('react-native-worklets', () =>
  mockRecordingModule('react-native-worklets', ['scheduleOnUI']),
);

/** A function that is only handed to scheduleOnRN runs on the JS thread. */
function isOnlyScheduled(name, workletCode) {
  const body = workletCode.replace(/const\{[^}]*\}=this\.__closure;/, '');
  return !new RegExp(`(?<!scheduleOnRN\\()\\b${name}\\b`).test(body);
}

/** Returns the paths of everything in `value` that the UI thread cannot use. */
function findFaults(value, path, nativeValues) {
  if (value !== Object(value) || nativeValues.includes(value) || isSharedValue(value)) {
    return [];
  }
  const isPlainData = Array.isArray(value) || Object.getPrototypeOf(value) === Object.prototype;
  if (!isPlainData && !value.__workletHash) {
    return [path];
  }
  const entries = isPlainData
    ? Object.entries(value)
    : Object.entries(value.__closure).filter(
        ([name]) => !isOnlyScheduled(name, value.__initData.code),
      );
  return entries.flatMap(([name, child]) => findFaults(child, `${path} > ${name}`, nativeValues));
}

function listGestureCallbacks() {
  return screen
    .UNSAFE_getAllByType(GestureDetector)
    .flatMap(({ props }) => props.gesture.toGestureArray())
    .flatMap(({ handlers }) =>
      Object.values(handlers).filter((value) => typeof value === 'function'),
    );
}

test('the UI thread reaches only worklets, host functions and plain data', async () => {
  const { audioEngine } = await launchApp({ tab: 'Sound' });
  await openTab('MIDI');
  const nativeValues = [
    ...['noteOn', 'noteOff', 'setBreath', 'setBend', 'setParam', 'getSnapshot'].map(
      (name) => audioEngine[name],
    ),
    ...Object.values(jest.requireActual('react-native-reanimated')),
    ...Object.values(jest.requireActual('react-native-worklets')),
    jest.requireMock('@shopify/react-native-skia').Skia,
  ];

  const entryPoints = [...mockUiThreadFunctions, ...listGestureCallbacks()];

  expect(mockUiThreadFunctions.size).toBeGreaterThan(100);
  expect(entryPoints.flatMap((worklet) => findFaults(worklet, worklet.name, nativeValues))).toEqual(
    [],
  );
});

test('a helper without the worklet directive is reported', () => {
  const getPlainValue = () => 1;
  const worklet = () => {
    'worklet';
    return getPlainValue();
  };

  expect(findFaults(worklet, 'worklet', [])).toEqual(['worklet > getPlainValue']);
});
