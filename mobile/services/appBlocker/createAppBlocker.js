import { createTaskQueue } from '@doughkeep/core/tasks';
import { Platform } from 'react-native';

/**
 * @typedef {{ token: string, app_count: number, category_count: number, website_count: number }} PickedApps
 *   The result of the iOS picker. `token` is opaque, and void on another device or after a revocation.
 * @typedef {{ picked_apps: PickedApps | null, package_names: string[], domains: string[] }} Selection
 * @typedef {{ selection: Selection, deadline: string, message: { title: string, body: string } }} Lock
 *
 * @typedef {object} AppBlocker
 * @property {'systemPicker' | 'appList'} selectionStyle Whether `AppPicker` or `listInstalledApps` exists.
 * @property {Function} [AppPicker] A component with the props `pickedApps` and `onClose(pickedApps)`.
 * @property {(firstApps: PickedApps, secondApps: PickedApps) => PickedApps} [mergePickedApps]
 * @property {() => Promise<{ packageName: string, name: string, iconUri: string | null }[]>} [listInstalledApps]
 * @property {(selection: Selection, requiredSelection: Selection) => boolean} includesSelection
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} getPermissionStatus
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} requestPermission
 * @property {() => Promise<void>} openPermissionSettings
 * @property {(lock: Lock) => Promise<boolean>} applyLock Resolves whether the lock is in force. The phone
 *   releases it at `deadline` without the app.
 * @property {() => Promise<void>} releaseLock
 * @property {() => Promise<void>} clearData Releases the lock and erases everything stored about it.
 */

const loadAdapter = Platform.select({
  ios: () => require('./screenTimeBlocker').screenTimeBlocker,
  android: () => require('./accessibilityBlocker').accessibilityBlocker,
});

/** @returns {AppBlocker} */
export function createAppBlocker() {
  const adapter = loadAdapter();
  // Without the queue, an applyLock still in progress would undo a later releaseLock.
  const enqueueTask = createTaskQueue();

  return {
    ...adapter,
    applyLock: (lock) => enqueueTask(() => adapter.applyLock(lock)),
    releaseLock: () => enqueueTask(adapter.releaseLock),
    clearData: () => enqueueTask(adapter.clearData),
  };
}
