// Stand-ins for the modules whose native halves do not exist under Node. Each throws where
// the real one would fail, freeze or silently lose what it was given.

global.WebSocket = require('ws');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: size(844),
    measureFirstChildLayout: size(844),
    measureItemLayout: size(80),
  };
});

jest.mock('react-native/Libraries/AppState/AppState', () => require('./app-state.js'));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./modal.js'));
jest.mock('react-native-maps', () => require('./maps.js'));
jest.mock('expo-media-library', () => require('./photos.js'));
jest.mock('expo-notifications', () => require('./notifications.js'));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {
    open: jest.fn(({ mode }) => {
      if (mode === 'datetime') throw new Error('Android picks a date or a time, not both.');
    }),
    dismiss: jest.fn(),
  },
}));

jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));

jest.mock('expo-linking', () => ({ createURL: (path) => `hantar://${path.replace(/^\//, '')}` }));

jest.mock('expo-network', () => require('./network.js'));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    async setItemAsync(key, value) {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`The keychain refuses the key ${key}.`);
      if (value.length > 2048) throw new Error('Some keychains refuse a value of over 2 KB.');
      keychain.set(key, value);
    },
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
