import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

export const StoreContext = createContext(null);

/** Subscribes to part of the app state. The result of `selector` is compared one level deep. */
export function useAppStore(selector) {
  return useStore(useContext(StoreContext), useShallow(selector));
}
