import NetInfo from '@react-native-community/netinfo';

/** Tells whether the device has a network, at once and on each change. That does not mean that the server answers. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  // Left on, this probes an address of Google's. Our own requests tell us more.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
