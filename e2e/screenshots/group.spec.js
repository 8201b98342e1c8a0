import { createErrorResponse, goOffline, mockRoute, signInToMockBackend } from '../support/accountSteps.js';
import { captureScreen } from '../support/captureScreen.js';
import { callAction } from '../support/controlPhone.js';
import { enterText, pressControl } from '../support/openApp.js';

/** `amountsByName` is in ranking order. The signed-in user is Sam. */
function createGroup(amountsByName, fields) {
  return {
    id: 'group-1',
    name: 'Apartment 4B',
    code: 'K7MQ4X',
    currency: 'USD',
    current_member_index: Object.keys(amountsByName).indexOf('Sam'),
    members: Object.entries(amountsByName).map(([name, amount]) => ({
      display_name: name,
      money_kept: amount,
    })),
    ...fields,
  };
}

const FIVE_MEMBERS = createGroup({ Priya: 612_40, Sam: 460_00, Tom: 305_00, Aisha: 190_25, Marco: 75_00 });

const HUNDRED_MEMBERS = createGroup(
  Object.fromEntries(
    Array.from({ length: 100 }, (_, index) => [
      index === 4 ? 'Sam' : `Runner ${index + 1}`,
      476_00 - index * 4_00,
    ]),
  ),
  { id: 'group-2', name: 'Tuesday run club' },
);

const LONG_NAMES = createGroup(
  {
    'Raden Ayu Kartika Dewi Puspitaningrum': 250_000_000_00,
    Wolfeschlegelsteinhausenbergerdorff: 187_500_000_00,
    Sam: 125_000_000_00,
    'Muhammad Rizky Pratama Wijayakusuma': 98_750_000_00,
    美咲: 0,
  },
  { name: 'The extremely frugal fourth-floor cooks', code: 'WMWMWM', currency: 'IDR' },
);

/** `listResponse` replaces the response that lists `groups`. */
function captureGroups(name, { groups = [], listResponse = { json: { groups } }, displayName, prepare }) {
  captureScreen(name, {
    scenario: 'streak',
    route: 'Tabs',
    params: { screen: 'Group' },
    async prepare(page) {
      await mockRoute(page, 'GET /groups', listResponse);
      for (const group of groups) await mockRoute(page, `GET /groups/${group.id}`, { json: group });
      await signInToMockBackend(page, { displayName });
      if (groups.length > 0) await page.getByText('Kept together').waitFor();
      await prepare?.(page);
    },
  });
}

function captureMenuItem(name, itemName) {
  captureGroups(name, {
    groups: [FIVE_MEMBERS],
    async prepare(page) {
      await pressControl(page, 'Group options');
      await pressControl(page, itemName);
    },
  });
}

captureScreen('group-signed-out', { scenario: 'streak', route: 'Tabs', params: { screen: 'Group' } });

captureGroups('group-loading', { listResponse: null });

captureGroups('group-error', { listResponse: createErrorResponse(503, 'database_unavailable') });

captureGroups('group-none', {});

captureGroups('group-none-offline', { prepare: goOffline });

captureGroups('group-create', { displayName: null, prepare: (page) => pressControl(page, 'Start a group') });

captureGroups('group-join-unknown-code', {
  async prepare(page) {
    await mockRoute(page, 'POST /groups/join', createErrorResponse(404, 'group_not_found'));
    await pressControl(page, 'Join with a code');
    await enterText(page, 'Invite code', 'K7MQ4Z');
    await pressControl(page, 'Join group');
  },
});

captureGroups('group-one-member', { groups: [createGroup({ Sam: 460_00 })] });

captureGroups('group-two-members', { groups: [createGroup({ Sam: 460_00, Tom: 305_00 })] });

captureGroups('group-five-members', { groups: [FIVE_MEMBERS] });

captureGroups('group-ties', {
  groups: [createGroup({ Priya: 460_00, Sam: 460_00, Tom: 80_00, Aisha: 80_00, Marco: 0 })],
});

captureGroups('group-hundred-members', { groups: [HUNDRED_MEMBERS, FIVE_MEMBERS] });

captureGroups('group-long-names', { groups: [LONG_NAMES] });

captureGroups('group-ranking-offline', { groups: [FIVE_MEMBERS], prepare: goOffline });

captureGroups('group-refresh-failed', {
  groups: [FIVE_MEMBERS],
  async prepare(page) {
    await mockRoute(page, 'GET /groups', createErrorResponse(503, 'database_unavailable'));
    await callAction(page, 'refreshGroups');
  },
});

captureGroups('group-menu', {
  groups: [FIVE_MEMBERS],
  prepare: (page) => pressControl(page, 'Group options'),
});

captureMenuItem('group-display-name', /^Change your name/);

captureMenuItem('group-leave', 'Leave group');
