/** Sign-in, sign-out and session expiry. The token is in the keychain, never in the state. */
import { AccountError } from './AccountError';
import { ACCOUNT_SCHEMAS, selectIsSignedIn, SIGNED_OUT_STATE } from './accountState';

function createActions({ set, get, services: { accountApi, ids, session } }) {
  const buildProfile = (userId) => ({ ...get().profile, signed_in_user_id: userId });

  return {
    /** Finishes a pending deletion first: it would otherwise delete the account that signs in next. */
    async requestSignInCode(email) {
      await get().sendPendingDeletion();
      if (get().accountDeletion === 'pending') {
        throw new AccountError('deletion_pending', 'accountDeletion must finish before a sign-in');
      }
      await accountApi.requestCode(email);
    },

    async signIn({ email, code }) {
      const {
        token,
        user_id: userId,
        display_name: displayName,
      } = await accountApi.createSession(email, code);
      await session.setToken(token);
      if (get().account?.user_id === userId) {
        set({ profile: buildProfile(userId) });
        return;
      }
      const account = { user_id: userId, sign_in_id: ids.createId(), email, display_name: displayName };
      set({ ...SIGNED_OUT_STATE, account, profile: buildProfile(userId) });
    },

    async signOut() {
      const token = await session.getToken();
      set({ ...SIGNED_OUT_STATE, profile: buildProfile(null) });
      // Sign-out also works offline. The device forgets the token, and the unused session expires.
      if (token) accountApi.deleteSession(token).catch(() => {});
    },

    /** Keeps the account's state, so that its backup and groups continue when the same user signs in again. */
    expireSession() {
      if (selectIsSignedIn(get())) set({ profile: buildProfile(null), needsSignInPrompt: true });
    },

    markSignInPrompted: () => set({ needsSignInPrompt: false }),
  };
}

function selectNeedsToken(state) {
  return selectIsSignedIn(state) || state.accountDeletion === 'pending';
}

export const sessionSlice = {
  schemas: ACCOUNT_SCHEMAS,

  createInitialState: () => SIGNED_OUT_STATE,

  createActions,

  registerHandlers({ store, services }) {
    services.accountApi.registerSessionHandlers({
      isSignedIn: () => selectIsSignedIn(store.getState()),
      onUnauthorized: store.getState().expireSession,
    });
  },

  startEffects({ store, services: { session } }) {
    // This also runs at launch, because the iOS keychain outlives a reinstall.
    function discardUnusedToken(needsToken) {
      if (!needsToken) session.clearToken().catch(console.warn);
    }

    return [store.subscribe(selectNeedsToken, discardUnusedToken, { fireImmediately: true })];
  },
};
