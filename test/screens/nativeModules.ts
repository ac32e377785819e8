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

jest.mock('expo-camera', () => jest.requireActual('../fakes/phoneCamera').cameraModule);
jest.mock('expo-text-extractor', () => jest.requireActual('../fakes/phoneCamera').textModule);
jest.mock('expo-file-system', () => jest.requireActual('../fakes/phoneCamera').fileModule);
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const core = jest.requireMock('expo-modules-core');
const findNativeModule = core.requireOptionalNativeModule;
core.requireOptionalNativeModule = (name) =>
  name === 'ExpoTextExtractor' ? {} : findNativeModule(name);

// The router's test library swaps Reanimated for this partial mock. The real one runs under Jest.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
