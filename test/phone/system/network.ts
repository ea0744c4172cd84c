// Stands in for expo-network.
const listeners = new Set();
let state = { type: 'WIFI', isConnected: true };

export const NetworkStateType = { NONE: 'NONE' };

export const getNetworkStateAsync = async () => state;

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function switchNetwork(type) {
  state = { type, isConnected: type !== 'NONE' && type !== 'UNKNOWN' };
  listeners.forEach((listener) => listener(state));
}
