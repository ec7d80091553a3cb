import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// In fake time. It covers the retry of a failed query, and not the refetch interval.
configure({ asyncUtilTimeout: 5000 });

let consoleErrors: string[];

beforeEach(() => {
  consoleErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...args) => consoleErrors.push(format(...args)));
});

afterEach(() => expect(consoleErrors).toEqual([]));
