/** The iOS AppBlocker: a Screen Time shield for the picked apps and a web content filter for the domains. */
import { Linking } from 'react-native';
import * as DeviceActivity from 'react-native-device-activity';
import { includesListedEntries } from './includesListedEntries';
import { ScreenTimePicker } from './ScreenTimePicker';
import { cancelRelease, scheduleRelease } from './screenTimeSchedule';
import { configureShield } from './screenTimeShield';

const PERMISSION_STATUSES = {
  [DeviceActivity.AuthorizationStatus.notDetermined]: 'undetermined',
  [DeviceActivity.AuthorizationStatus.denied]: 'denied',
  [DeviceActivity.AuthorizationStatus.approved]: 'granted',
};
const POLL_INTERVAL_MS = 100;

// The widget shares the App Group's UserDefaults, so only the blocking library's keys are erased.
const STORED_KEY_PREFIXES = ['shield', 'lastBlockUpdate', 'lastWebContentFilterPolicy'];

// iOS briefly reports notDetermined after a launch or a request, even when access is approved.
async function getPermissionStatus() {
  const status = await DeviceActivity.pollAuthorizationStatus({ pollIntervalMs: POLL_INTERVAL_MS });
  return PERMISSION_STATUSES[status];
}

async function requestPermission() {
  try {
    await DeviceActivity.requestAuthorization('individual');
  } catch {
    return 'denied';
  }
  return getPermissionStatus();
}

function toSelectionInput(pickedApps) {
  return { activitySelectionToken: pickedApps.token };
}

// The library's isSubsetOf ignores websites: it reads webDomainCount, but Swift returns webdomainCount.
function includesPickedApps(pickedApps, requiredApps) {
  if (!requiredApps) return true;
  if (!pickedApps) return false;
  const removed = DeviceActivity.difference(toSelectionInput(requiredApps), toSelectionInput(pickedApps));
  return removed.applicationCount + removed.categoryCount + removed.webdomainCount === 0;
}

function includesSelection(selection, requiredSelection) {
  return (
    includesListedEntries(selection, requiredSelection) &&
    includesPickedApps(selection.picked_apps, requiredSelection.picked_apps)
  );
}

function mergePickedApps(firstApps, secondApps) {
  const union = DeviceActivity.union(toSelectionInput(firstApps), toSelectionInput(secondApps));
  return {
    token: union.familyActivitySelection,
    app_count: union.applicationCount,
    category_count: union.categoryCount,
    website_count: union.webdomainCount,
  };
}

// blockSelection and setWebContentFilterPolicy swallow their errors, so both results are read back.
function shieldApps(pickedApps) {
  DeviceActivity.blockSelection(toSelectionInput(pickedApps));
  return DeviceActivity.isShieldActive();
}

function filterDomains(domains) {
  DeviceActivity.setWebContentFilterPolicy({ type: 'specific', domains });
  return DeviceActivity.isWebContentFilterPolicyActive();
}

async function applyLock({ selection, deadline, message }) {
  if ((await getPermissionStatus()) !== 'granted') return false;
  try {
    await scheduleRelease(new Date(deadline));
  } catch {
    // A revoked authorization fails here, while its status stays approved until the app restarts.
    return false;
  }

  configureShield(message);
  const results = [];
  if (selection.picked_apps) results.push(shieldApps(selection.picked_apps));
  if (selection.domains.length > 0) results.push(filterDomains(selection.domains));
  return results.length > 0 && results.every(Boolean);
}

async function releaseLock() {
  DeviceActivity.resetBlocks();
  DeviceActivity.clearWebContentFilterPolicy();
  cancelRelease();
}

async function clearData() {
  await releaseLock();
  for (const prefix of STORED_KEY_PREFIXES) DeviceActivity.userDefaultsClearWithPrefix(prefix);
}

export const screenTimeBlocker = {
  selectionStyle: 'systemPicker',
  AppPicker: ScreenTimePicker,
  mergePickedApps,
  includesSelection,
  getPermissionStatus,
  requestPermission,
  openPermissionSettings: () => Linking.openSettings(),
  applyLock,
  releaseLock,
  clearData,
};
