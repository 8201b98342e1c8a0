/**
 * The cloud part of "Delete everything". `accountDeletion` is "pending" until the backend deletes the
 * account, and "unconfirmed" when the device has no valid session to delete it with.
 */
import { z } from 'zod';
import { selectIsSignedIn } from './accountState';
import { subscribeWhileOnline } from './subscribeWhileOnline';

function createActions({ set, get, services: { accountApi, session } }) {
  let currentAttempt = null;

  async function deleteAccount() {
    try {
      await accountApi.deleteAccount(await session.getToken());
      set({ accountDeletion: null });
    } catch (error) {
      if (error.status === 401) set({ accountDeletion: 'unconfirmed' });
    }
    currentAttempt = null;
  }

  return {
    /** Resolves after one attempt, also a failed one. Concurrent calls share the attempt. */
    async sendPendingDeletion() {
      if (get().accountDeletion !== 'pending') return;
      currentAttempt ??= deleteAccount();
      await currentAttempt;
    },

    dismissUnconfirmedDeletion: () => set({ accountDeletion: null }),
  };
}

export const accountDeletionSlice = {
  schemas: { accountDeletion: z.enum(['pending', 'unconfirmed']).nullable() },

  createInitialState: () => ({ accountDeletion: null }),

  createActions,

  getStateAfterDeletion(state) {
    if (state.account === null) return { accountDeletion: state.accountDeletion };
    return { accountDeletion: selectIsSignedIn(state) ? 'pending' : 'unconfirmed' };
  },

  startEffects: ({ store }) => [
    subscribeWhileOnline(store, (state) => [state.accountDeletion], store.getState().sendPendingDeletion),
  ],
};
