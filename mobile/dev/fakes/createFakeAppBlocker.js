import { parseDomain } from '@doughkeep/core/deliveryServices';
import { Platform } from 'react-native';
import { includesListedEntries } from '@/services/appBlocker/includesListedEntries';
import { createFakePermission } from './createFakePermission';
import { FakeAppPicker } from './FakeAppPicker';
import { INSTALLED_APPS, toPackageNames, toPickedApps } from './installedApps';

const DEFAULT_SELECTION_STYLE = Platform.OS === 'ios' ? 'systemPicker' : 'appList';
const NO_ENTRIES = { package_names: [], domains: [] };

function listEntries(selection) {
  return {
    package_names: [...selection.package_names, ...toPackageNames(selection.picked_apps)],
    domains: selection.domains,
  };
}

function mergePickedApps(...pickedApps) {
  return toPickedApps([...new Set(pickedApps.flatMap(toPackageNames))]);
}

/** An AppBlocker whose lock expires by `clock` alone, as on a phone where the app is closed. */
export function createFakeAppBlocker({ clock, selectionStyle = DEFAULT_SELECTION_STYLE }) {
  const permission = createFakePermission();
  let lock = null;

  function getBlockedEntries() {
    const isInForce = lock && permission.isPermissionGranted() && clock.getNow() < new Date(lock.deadline);
    return isInForce ? listEntries(lock.selection) : NO_ENTRIES;
  }

  async function releaseLock() {
    lock = null;
  }

  const selectionMembers =
    selectionStyle === 'systemPicker'
      ? { AppPicker: FakeAppPicker, mergePickedApps }
      : { listInstalledApps: async () => INSTALLED_APPS };

  return {
    ...permission,
    ...selectionMembers,
    selectionStyle,
    includesSelection: (selection, requiredSelection) =>
      includesListedEntries(listEntries(selection), listEntries(requiredSelection)),
    async applyLock(nextLock) {
      lock = nextLock;
      const entries = getBlockedEntries();
      return entries.package_names.length + entries.domains.length > 0;
    },
    releaseLock,
    clearData: releaseLock,

    // Simulation controls
    getLock: () => lock,
    isAppBlocked: (packageName) => getBlockedEntries().package_names.includes(packageName),
    isWebsiteBlocked: (address) =>
      getBlockedEntries().domains.some((domain) => `.${parseDomain(address)}`.endsWith(`.${domain}`)),
  };
}
