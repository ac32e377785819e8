/** Stand-ins for the native modules that the presets lack. */

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

// The router's test library replaces Reanimated with a partial mock, so it is loaded first.
jest.requireActual('expo-router/testing-library');
jest.doMock('react-native-reanimated', () => jest.requireActual('react-native-reanimated'));
