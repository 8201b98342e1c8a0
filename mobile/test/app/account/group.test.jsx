import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  createSecondDevice,
  findBackendUser,
  launchSignedInStore,
  OTHER_EMAIL,
  revokeSessions,
} from '../../support/accountHelpers';
import { applyChange, enterText, pressControl } from '../../support/renderApp';
import { completeSignIn, renderSignedInApp } from '../../support/signInSteps';

const GROUP_TAB = { route: 'Tabs', params: { screen: 'Group' } };

/** Joins, with $460 kept, the group of Priya, who has kept $80. */
async function renderJoinedGroup() {
  const friend = await launchSignedInStore({ scenario: 'four-day-streak', email: OTHER_EMAIL });
  friend.store.getState().setDisplayName('Priya');
  await friend.store.getState().createGroup('Roommates');
  const app = await renderSignedInApp({ ...GROUP_TAB, services: createSecondDevice(friend) });
  await pressControl('Join with a code');
  await enterText('Invite code', 'tea-ms1');
  await enterText('Your name', 'Sam');
  await pressControl('Join group');
  return app;
}

test('joining with a lowercase code shows the ranking', async () => {
  await renderJoinedGroup();

  expect(screen.getByLabelText('Number 1, You, $460')).toBeOnTheScreen();
  expect(screen.getByLabelText('Number 2, Priya, $80')).toBeOnTheScreen();
});

test('pull to refresh shows the latest amounts', async () => {
  const app = await renderJoinedGroup();
  findBackendUser(app, OTHER_EMAIL).member.money_kept = 500_00;

  await applyChange(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

  expect(screen.getByText('$40 behind Priya')).toBeOnTheScreen();
});

test('an offline ranking keeps its currency after a change of currency', async () => {
  const { store, services } = await renderJoinedGroup();
  await applyChange(() => services.network.setOnline(false));

  await applyChange(() => store.getState().changeCurrency('JPY', { shouldConvert: true }));

  expect(screen.getByLabelText('Number 2, Priya, $80')).toBeOnTheScreen();
});

test('"Invite" shares the invite code', async () => {
  const { services } = await renderJoinedGroup();

  await pressControl('Invite');

  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('TEAMS1'));
});

test('pressing the invite code copies it', async () => {
  const { services } = await renderJoinedGroup();

  await pressControl(/TEAMS1/);

  expect(services.sharing.copyText).toHaveBeenCalledWith('TEAMS1');
});

test('a changed display name is in the ranking', async () => {
  const { store } = await renderJoinedGroup();
  await pressControl('Group options');
  await pressControl(/Change your name/);

  await enterText('Your name', 'Sammy');
  await pressControl('Save');

  expect(store.getState().groups[0].members[0].display_name).toBe('Sammy');
});

test('leaving the only group offers to start one', async () => {
  await renderJoinedGroup();
  await pressControl('Group options');

  await pressControl('Leave group');
  await pressControl('Leave group');

  expect(screen.getByRole('button', { name: 'Start a group' })).toBeOnTheScreen();
});

test('a 401 leads to sign-in and back to the form with its text', async () => {
  const app = await renderSignedInApp(GROUP_TAB);
  await pressControl('Start a group');
  await enterText('Group name', 'Roommates');
  await enterText('Your name', 'Sam');
  revokeSessions(app);

  await pressControl('Create group');
  await completeSignIn();
  await pressControl('Create group');

  expect(screen.getByRole('heading', { name: 'Roommates' })).toBeOnTheScreen();
});
