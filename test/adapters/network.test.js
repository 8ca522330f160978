import { createNetwork } from '../../src/adapters/network';

// The library's own JavaScript runs in these tests. Only its native module is replaced.
const mockNativeModule = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: jest.fn(),
};
jest.mock(
  '@react-native-community/netinfo/lib/commonjs/internal/nativeModule',
  () => mockNativeModule,
);

// Android reports reachability itself, and iOS leaves it to the library's probe.
const CONNECTED_STATES = {
  ios: { type: 'wifi', isConnected: true },
  android: { type: 'wifi', isConnected: true, isInternetReachable: true },
};

/** Returns a new instance of the library, which keeps its configuration in module state. */
function loadNetInfo(nativeState) {
  jest.resetModules();
  mockNativeModule.getCurrentState.mockResolvedValue(nativeState);
  return require('@react-native-community/netinfo').default;
}

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn(() => new Promise(() => {}));
});

afterEach(() => jest.useRealTimers());

test('the unconfigured library sends a reachability probe on iOS', async () => {
  await loadNetInfo(CONNECTED_STATES.ios).fetch();
  expect(global.fetch).toHaveBeenCalled();
});

test.each(['ios', 'android'])('sends no reachability probe on %s', async (platform) => {
  await createNetwork(loadNetInfo(CONNECTED_STATES[platform])).isConnected();
  await jest.runOnlyPendingTimersAsync();
  expect(global.fetch).not.toHaveBeenCalled();
});

test.each([
  ['wifi', true, true],
  ['none', false, false],
  ['unknown', null, true],
])('type %s with isConnected %s resolves to %s', async (type, isConnected, expected) => {
  const network = createNetwork(loadNetInfo({ type, isConnected }));
  expect(await network.isConnected()).toBe(expected);
});
