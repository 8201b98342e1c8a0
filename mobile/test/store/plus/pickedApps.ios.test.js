import { selectBlockerStatus } from '@/store/plus/selectors';
import { launchStore, restartStore } from '../../support/launchStore';
import { BLOCK_END, enterForeground, expectLockedUntil } from '../../support/lockHelpers';

async function launchBlockWithPermission(permissionStatus) {
  const launch = await launchStore({ scenario: 'block' });
  launch.services.appBlocker.setPermissionStatus(permissionStatus);
  await enterForeground(launch.services);
  return launch;
}

test.each(['denied', 'undetermined'])(
  'requesting a %s permission again asks for the apps',
  async (permissionStatus) => {
    const { store } = await launchBlockWithPermission(permissionStatus);

    await store.getState().requestBlockerPermission();

    expect(selectBlockerStatus(store.getState())).toBe('needs_selection');
  },
);

test('a permission restored in system settings asks for the apps after a restart', async () => {
  const launch = await launchBlockWithPermission('denied');
  launch.services.appBlocker.setPermissionStatus('granted');

  const { store } = await restartStore(launch);

  expect(selectBlockerStatus(store.getState())).toBe('needs_selection');
});

test('websites are blocked again before the apps are picked again', async () => {
  const { store, services } = await launchBlockWithPermission('denied');

  await store.getState().requestBlockerPermission();

  expect(services.appBlocker.isWebsiteBlocked('doordash.com')).toBe(true);
});

test('a briefly undetermined permission keeps the picked apps', async () => {
  const { services } = await launchBlockWithPermission('undetermined');

  services.appBlocker.setPermissionStatus('granted');
  await enterForeground(services);

  expectLockedUntil(services, BLOCK_END);
});
