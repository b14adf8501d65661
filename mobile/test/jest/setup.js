Object.assign(globalThis, globalThis.nodeGlobals);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// Responses from the API stand-in arrive outside act(), and React would warn about each one.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
// Metro follows this subpath's `react-native` field to the source, whose worklets Babel compiles.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// The default of 1 s is less than a screen takes to load and render on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
