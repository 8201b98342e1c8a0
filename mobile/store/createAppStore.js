import { subscribeWithSelector } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createCurrencyActions } from './currencyActions';
import { createDeletionActions } from './deletionActions';
import { createPersistence, selectPersistedFields } from './persistence/createPersistence';
import { createInitialState, SLICES } from './slices';

/** Creates the one store that screens and background tasks share. */
export function createAppStore(services) {
  return createStore(
    subscribeWithSelector((set, get) => {
      const context = { set, get, services };
      return Object.assign(
        createInitialState(services),
        createPersistence(context),
        createCurrencyActions(context),
        createDeletionActions(context),
        ...SLICES.map((slice) => slice.createActions?.(context)),
      );
    }),
  );
}

/**
 * Registers background handlers and hydrates `store`. Saving and the slices' effects start only after
 * hydration succeeds, so default values never reach the storage, the widget or the app blocker.
 *
 * @returns {Function} Stops saving and every effect.
 */
export function startStore(store, services) {
  const context = { store, services };
  const unsubscribers = [store.subscribe((state) => state.storageStatus === 'ready', startEffects)];

  function startEffects() {
    const { saveState } = store.getState();
    unsubscribers.push(
      store.subscribe(selectPersistedFields, saveState, { equalityFn: shallow }),
      ...SLICES.flatMap((slice) => slice.startEffects?.(context) ?? []),
    );
  }

  for (const slice of SLICES) slice.registerHandlers?.(context);
  store.getState().hydrateState();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
