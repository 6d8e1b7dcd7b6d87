/* eslint-env jest */
import fc from 'fast-check';

fc.configureGlobal({seed: 20270106});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
