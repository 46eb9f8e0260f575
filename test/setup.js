import 'react-native-gesture-handler/jestSetup';
import * as fc from 'fast-check';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

fc.configureGlobal({ seed: 68 });
