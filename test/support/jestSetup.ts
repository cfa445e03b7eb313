import '@shopify/flash-list/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// react-native-modal and react-native-dropdown-picker use these APIs. Every other warning is still printed.
const LIBRARY_DEPRECATION_PATTERN = /^(InteractionManager|SafeAreaView) has been deprecated/;

const printWarning = console.warn;
console.warn = (...args) => {
  if (!LIBRARY_DEPRECATION_PATTERN.test(String(args[0]))) printWarning(...args);
};
