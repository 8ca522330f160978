/** Implements `network`. `netInfo` is the default export of @react-native-community/netinfo. */
export function createNetwork(netInfo) {
  // By default the library probes a Google URL to test reachability.
  netInfo.configure({ reachabilityShouldRun: () => false });
  return { isConnected: async () => (await netInfo.fetch()).isConnected !== false };
}
