import { createContext, useContext } from 'react';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import { shallow } from 'zustand/vanilla/shallow';

export const StoreContext = createContext(null);

// A Date has no own properties, so `shallow` would consider any two of them equal.
function isSameSelection(previous, next) {
  return previous instanceof Date ? previous === next : shallow(previous, next);
}

/** Subscribes to part of the app state. The result of `selector` is compared one level deep. */
export function useAppStore(selector) {
  return useStoreWithEqualityFn(useContext(StoreContext), selector, isSameSelection);
}
