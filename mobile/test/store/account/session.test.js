import {
  advanceClock,
  answerToday,
  findBackendUser,
  failNextRequest,
  launchSignedInStore,
  OTHER_EMAIL,
  revokeSessions,
  signIn,
  switchToOtherAccount,
} from '../../support/accountHelpers';
import { createFakeServices } from '../../support/createFakeServices';
import { flushPromises, launchStore, restartStore } from '../../support/launchStore';

const CLEARED_STATE = {
  sentMember: null,
  groups: [],
  selectedGroupId: null,
  backupStatus: { revision: 0, backed_up_at: null, is_automatic: false },
};

function listCalledRoutes({ accountApi }) {
  return Object.keys(accountApi).filter((name) => accountApi[name].mock?.calls.length > 0);
}

async function launchWithGroupAndBackup() {
  const app = await launchSignedInStore();
  const { setDisplayName, createGroup, backUpData } = app.store.getState();
  setDisplayName('Sam');
  await createGroup('Roommates');
  await backUpData();
  return app;
}

async function launchWithExpiredSession() {
  const app = await launchWithGroupAndBackup();
  revokeSessions(app);
  await app.store.getState().refreshGroups();
  return app;
}

test('a signed-out user causes no account request', async () => {
  const app = await launchStore({ scenario: 'streak' });

  await answerToday(app, { ordered: false });
  await advanceClock(app, { days: 2 });
  await app.store.getState().deleteEverything();

  expect(listCalledRoutes(app.services)).toEqual([]);
});

test('signing in uploads nothing', async () => {
  const app = await launchSignedInStore();

  await advanceClock(app, { days: 2 });

  expect(listCalledRoutes(app.services)).toEqual(['createSession']);
});

test('a token without a signed-in profile is discarded at launch', async () => {
  const services = createFakeServices();
  await services.session.setToken('token-of-previous-installation');

  await launchStore({ services });

  expect(await services.session.getToken()).toBeNull();
});

test('the token of a signed-in user is kept after a restart', async () => {
  const { services } = await restartStore(await launchSignedInStore());

  expect(await services.session.getToken()).toBe('token-1');
});

test('the token is not written to the storage', async () => {
  const { services } = await launchSignedInStore();

  expect([...services.storage.entries.values()].join()).not.toContain('token-1');
});

test('signOut clears the state of the account', async () => {
  const { store } = await launchWithGroupAndBackup();

  await store.getState().signOut();

  expect(store.getState()).toMatchObject({
    ...CLEARED_STATE,
    account: null,
    profile: { signed_in_user_id: null },
  });
});

test('signOut revokes the session on the backend', async () => {
  const { store, services } = await launchSignedInStore();

  await store.getState().signOut();

  expect(services.accountApi.deleteSession).toHaveBeenCalledWith('token-1');
});

test('signOut discards the token when the backend is unreachable', async () => {
  const { store, services } = await launchSignedInStore();
  failNextRequest(services.accountApi.deleteSession);

  await store.getState().signOut();

  expect(await services.session.getToken()).toBeNull();
});

test('signOut leaves a block in force', async () => {
  const { store, services } = await launchSignedInStore({ scenario: 'block' });

  await store.getState().signOut();
  await flushPromises();

  expect(services.appBlocker.isAppBlocked('com.dd.doordash')).toBe(true);
});

test('automatic backup does not continue for the next account', async () => {
  const app = await launchWithGroupAndBackup();
  await switchToOtherAccount(app);

  await advanceClock(app, { days: 2 });

  expect(findBackendUser(app, OTHER_EMAIL).backup).toBeNull();
});

test('a 401 signs out and requests the sign-in screen', async () => {
  const { store } = await launchWithExpiredSession();

  expect(store.getState()).toMatchObject({ needsSignInPrompt: true, profile: { signed_in_user_id: null } });
});

test('the state of an expired account is cleared when another user signs in', async () => {
  const app = await launchWithExpiredSession();

  await signIn(app, OTHER_EMAIL);

  expect(app.store.getState()).toMatchObject(CLEARED_STATE);
});
