import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createStore } from 'zustand/vanilla';

/** Tracks connectivity, which counts as online until the system reports otherwise. */
export function createNetwork({ lifecycle }) {
  const onlineStore = createStore(() => true);

  function storeNetworkState({ isConnected }) {
    onlineStore.setState(isConnected !== false);
  }

  function refreshNetworkState() {
    getNetworkStateAsync().then(storeNetworkState, console.warn);
  }

  addNetworkStateListener(storeNetworkState);
  // A suspended app receives no network events.
  lifecycle.subscribeToForeground(refreshNetworkState);
  refreshNetworkState();

  return { isOnline: onlineStore.getState, subscribeToChanges: onlineStore.subscribe };
}
