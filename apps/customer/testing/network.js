// Takes the place of expo-network, with a switch for tests.

const listeners = new Set();

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function setNetwork(isConnected) {
  listeners.forEach((listener) => listener({ isConnected }));
}
