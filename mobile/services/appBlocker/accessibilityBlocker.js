/** The Android AppBlocker. It stores the lock, and the accessibility service of modules/app-blocker enforces it. */
import { AppState, Linking } from 'react-native';
import { AppBlocker } from '@/modules/app-blocker';
import { includesListedEntries } from './includesListedEntries';

function waitForForeground() {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

async function getPermissionStatus() {
  return (await AppBlocker.isServiceRunning()) ? 'granted' : 'denied';
}

function openPermissionSettings() {
  return Linking.sendIntent('android.settings.ACCESSIBILITY_SETTINGS');
}

// Android has no dialog for this permission: the user switches the service on in Settings and returns.
async function requestPermission() {
  if (await AppBlocker.isServiceRunning()) return 'granted';
  await openPermissionSettings();
  await waitForForeground();
  return getPermissionStatus();
}

async function listInstalledApps() {
  const apps = await AppBlocker.listInstalledApps();
  return apps.sort((firstApp, secondApp) => firstApp.name.localeCompare(secondApp.name));
}

// The lock is saved even while the service is off, so that it applies as soon as the service starts.
async function applyLock({ selection, deadline, message }) {
  const isSaved = await AppBlocker.saveLock({
    packageNames: selection.package_names,
    domains: selection.domains,
    deadlineMs: Date.parse(deadline),
    title: message.title,
    body: message.body,
  });
  const hasEntries = selection.package_names.length + selection.domains.length > 0;
  return isSaved && hasEntries && AppBlocker.isServiceRunning();
}

function releaseLock() {
  return AppBlocker.clearLock();
}

export const accessibilityBlocker = {
  selectionStyle: 'appList',
  listInstalledApps,
  includesSelection: includesListedEntries,
  getPermissionStatus,
  requestPermission,
  openPermissionSettings,
  applyLock,
  releaseLock,
  clearData: releaseLock,
};
