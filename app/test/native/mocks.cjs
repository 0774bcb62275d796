/* global jest */
// Only what needs native code is replaced.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keychain', () => {
  const stored = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({service}) => stored.get(service) ?? false,
    setGenericPassword: async (_name, password, {service}) => stored.set(service, {password}),
    resetGenericPassword: async ({service}) => stored.delete(service),
  };
});
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-bluetooth-classic', () => ({}));
jest.mock('react-native-camera-kit', () => ({}));
jest.mock('react-native-share', () => ({}));

globalThis.WebSocket = require('ws');
