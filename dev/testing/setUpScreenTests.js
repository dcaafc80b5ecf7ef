// Replaces the native parts of third-party libraries. None of the app's own code is mocked.
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `chiff://${path}`,
}));

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// Playwright checks what the bore view draws.
jest.mock('@shopify/react-native-skia', () => {
  const componentNames = [
    'BlurMask',
    'Canvas',
    'Group',
    'Line',
    'LinearGradient',
    'Path',
    'RoundedRect',
  ];
  return {
    ...Object.fromEntries(componentNames.map((name) => [name, `Skia${name}`])),
    Skia: { PathBuilder: { Make: () => ({ addPoly: () => {}, detach: () => ({}) }) } },
    rect: (x, y, width, height) => ({ x, y, width, height }),
    vec: (x, y) => ({ x, y }),
  };
});

// React and the worklets capture a stack for every element and function, 100 frames deep in Jest.
Error.stackTraceLimit = 10;

jest.useFakeTimers();

beforeEach(() => jest.clearAllMocks());
