import { createBackendApis } from '@/services/api/createBackendApis';
import {
  advanceClock,
  EMAIL,
  failNextRequest,
  findBackendUser,
  launchSignedInStore,
  revokeSessions,
  setOnline,
} from '../../support/accountHelpers';
import { createFakeServices } from '../../support/createFakeServices';
import { flushPromises, launchStore, restartStore } from '../../support/launchStore';

async function deleteEverything({ store }) {
  await store.getState().deleteEverything();
  await flushPromises();
}

async function launchWithPendingDeletion() {
  const app = await launchSignedInStore();
  await setOnline(app, false);
  await deleteEverything(app);
  return app;
}

test('deleteEverything deletes the account and then the token', async () => {
  const app = await launchSignedInStore();

  await deleteEverything(app);

  expect(findBackendUser(app)).toBeUndefined();
  expect(await app.services.session.getToken()).toBeNull();
});

test('a pending deletion leaves no email address in the storage', async () => {
  const { services } = await launchWithPendingDeletion();

  expect([...services.storage.entries.values()].join()).not.toContain(EMAIL);
});

test('a pending deletion is sent on reconnection after a restart', async () => {
  const app = await restartStore(await launchWithPendingDeletion());

  await setOnline(app, true);

  expect(findBackendUser(app)).toBeUndefined();
});

test('a second deleteEverything keeps a pending deletion', async () => {
  const app = await launchWithPendingDeletion();

  await deleteEverything(app);

  expect(app.store.getState().accountDeletion).toBe('pending');
});

test('a failed deletion is retried a minute later', async () => {
  const app = await launchSignedInStore();
  failNextRequest(app.services.accountApi.deleteAccount, 'database_unavailable');
  await deleteEverything(app);

  await advanceClock(app, { minutes: 1 });

  expect(findBackendUser(app)).toBeUndefined();
});

test('requestSignInCode finishes a pending deletion', async () => {
  const app = await launchWithPendingDeletion();

  await app.store.getState().requestSignInCode(EMAIL);

  expect(findBackendUser(app)).toBeUndefined();
});

test('requestSignInCode rejects while a pending deletion fails', async () => {
  const { store, services } = await launchWithPendingDeletion();
  failNextRequest(services.accountApi.deleteAccount);

  await expect(store.getState().requestSignInCode(EMAIL)).rejects.toMatchObject({ code: 'deletion_pending' });
  expect(services.accountApi.requestCode).not.toHaveBeenCalled();
});

test('a 401 ends the retries and leaves the deletion unconfirmed', async () => {
  const app = await launchWithPendingDeletion();
  revokeSessions(app);

  await setOnline(app, true);
  await advanceClock(app, { minutes: 1 });

  expect(app.services.accountApi.deleteAccount).toHaveBeenCalledTimes(1);
  expect(app.store.getState()).toMatchObject({ accountDeletion: 'unconfirmed', needsSignInPrompt: false });
});

test('deleteEverything with an expired session leaves the deletion unconfirmed', async () => {
  const app = await launchStore({ scenario: 'expired-session' });

  await deleteEverything(app);

  expect(app.store.getState().accountDeletion).toBe('unconfirmed');
});

describe('with the real HTTP client', () => {
  async function launchWithHttpClient() {
    globalThis.fetch = jest.fn(async () => ({
      ok: true,
      json: async () => ({ token: 'token-1', user_id: 'user-1', display_name: null }),
    }));
    const services = createFakeServices();
    Object.assign(services, createBackendApis({ backendUrl: 'https://backend.example', ...services }));
    const app = await launchSignedInStore({ services });
    fetch.mockClear();
    return app;
  }

  function listRequests() {
    return fetch.mock.calls.map(([url, { method, headers }]) => [method, url, headers.Authorization]);
  }

  test('the deletion sends DELETE /backup and DELETE /me with the token', async () => {
    await deleteEverything(await launchWithHttpClient());

    expect(listRequests()).toEqual([
      ['DELETE', 'https://backend.example/backup', 'Bearer token-1'],
      ['DELETE', 'https://backend.example/me', 'Bearer token-1'],
    ]);
  });

  test('other requests do not carry the token of a pending deletion', async () => {
    const app = await launchWithHttpClient();
    await setOnline(app, false);
    await deleteEverything(app);

    await app.services.readerApi.fetchReader({});

    expect(listRequests()).toEqual([['GET', 'https://backend.example/reader', undefined]]);
  });
});
