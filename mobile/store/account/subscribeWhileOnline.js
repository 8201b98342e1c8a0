import { shallow } from 'zustand/vanilla/shallow';

/**
 * Calls `sendRequest` while the device is online: at once, when the array from `selectInputs` changes, and
 * as a retry on every reconnection, foreground and minute. `sendRequest` decides whether anything is due.
 */
export function subscribeWhileOnline(store, selectInputs, sendRequest) {
  return store.subscribe(
    (state) => [state.isOnline, state.now, ...selectInputs(state)],
    ([isOnline]) => {
      if (isOnline) sendRequest();
    },
    { equalityFn: shallow, fireImmediately: true },
  );
}
