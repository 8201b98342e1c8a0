import {
  advanceClock,
  answerToday,
  createSecondDevice,
  deferNextResponse,
  failNextRequest,
  findBackendUser,
  launchSignedInStore,
  OTHER_EMAIL,
  setOnline,
  signIn,
  switchToOtherAccount,
} from '../../support/accountHelpers';
import { flushPromises, restartStore } from '../../support/launchStore';

/** Sam, who has kept $460, as the only member of group-1. */
async function launchMember() {
  const app = await launchSignedInStore();
  app.store.getState().setDisplayName('Sam');
  await app.store.getState().createGroup('Roommates');
  return app;
}

test.each([
  { ordered: false, expectedAmount: 480_00 },
  { ordered: true, expectedAmount: 0 },
])(
  'a check-in with ordered=$ordered sends money_kept $expectedAmount',
  async ({ ordered, expectedAmount }) => {
    const app = await launchMember();

    await answerToday(app, { ordered });

    expect(findBackendUser(app).member).toEqual({
      display_name: 'Sam',
      money_kept: expectedAmount,
      currency: 'USD',
    });
  },
);

test('a change of currency is sent with the amount', async () => {
  const app = await launchMember();

  app.store.getState().changeCurrency('JPY', { shouldConvert: false });
  await flushPromises();

  expect(findBackendUser(app).member).toMatchObject({ money_kept: 460, currency: 'JPY' });
});

test('an unchanged member is not sent again', async () => {
  const app = await restartStore(await launchMember());

  await advanceClock(app, { hours: 1 });

  expect(app.services.accountApi.updateMember).toHaveBeenCalledTimes(1);
});

test('a check-in is not sent while offline', async () => {
  const app = await launchMember();
  await setOnline(app, false);

  await answerToday(app, { ordered: false });

  expect(findBackendUser(app).member.money_kept).toBe(460_00);
});

test('an offline check-in is sent on reconnection after a restart', async () => {
  const firstLaunch = await launchMember();
  await setOnline(firstLaunch, false);
  await answerToday(firstLaunch, { ordered: false });
  const app = await restartStore(firstLaunch);

  await setOnline(app, true);

  expect(findBackendUser(app).member.money_kept).toBe(480_00);
});

test('a failed update is retried a minute later', async () => {
  const app = await launchMember();
  failNextRequest(app.services.accountApi.updateMember);
  await answerToday(app, { ordered: false });

  await advanceClock(app, { minutes: 1 });

  expect(findBackendUser(app).member.money_kept).toBe(480_00);
});

test('a queued update is not sent to the next account', async () => {
  const app = await launchMember();
  await setOnline(app, false);
  await answerToday(app, { ordered: false });
  await app.store.getState().signOut();

  await setOnline(app, true);
  await signIn(app, OTHER_EMAIL);

  expect(findBackendUser(app, OTHER_EMAIL).member).toBeNull();
});

test('a sign-in during onboarding does not replace money_kept with 0', async () => {
  const app = await launchMember();

  await launchSignedInStore({ services: createSecondDevice(app) });

  expect(findBackendUser(app).member.money_kept).toBe(460_00);
});

test('refreshGroups ranks the money_kept of this device after another device has sent its own', async () => {
  const app = await launchMember();
  await launchSignedInStore({ services: createSecondDevice(app), scenario: 'four-day-streak' });

  await app.store.getState().refreshGroups();

  expect(app.store.getState().groups[0].members).toEqual([{ display_name: 'Sam', money_kept: 460_00 }]);
});

test('a failed refresh keeps the last known groups', async () => {
  const { store, services } = await restartStore(await launchMember());
  failNextRequest(services.accountApi.listGroups);

  await store.getState().refreshGroups();

  expect(store.getState()).toMatchObject({
    groups: [{ name: 'Roommates' }],
    groupsFailureCode: 'unreachable',
  });
});

test('a leaderboard that arrives after a change of account is ignored', async () => {
  const app = await launchMember();
  const { deliverResponse } = deferNextResponse(app.services.accountApi.fetchGroup);
  const refresh = app.store.getState().refreshGroups();
  await flushPromises();
  await switchToOtherAccount(app);

  deliverResponse();
  await refresh;

  expect(app.store.getState().groups).toEqual([]);
});

test('a leaderboard that arrives after leaveGroup is ignored', async () => {
  const { store, services } = await launchMember();
  const { deliverResponse } = deferNextResponse(services.accountApi.fetchGroup);
  const refresh = store.getState().refreshGroups();
  await flushPromises();
  await store.getState().leaveGroup('group-1');

  deliverResponse();
  await refresh;

  expect(store.getState().groups).toEqual([]);
});

test('leaveGroup removes a group that the user has left on another device', async () => {
  const app = await launchMember();
  const otherDevice = await launchSignedInStore({ services: createSecondDevice(app) });
  await otherDevice.store.getState().leaveGroup('group-1');

  await app.store.getState().leaveGroup('group-1');

  expect(app.store.getState().groups).toEqual([]);
});
