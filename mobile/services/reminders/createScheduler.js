import { createTaskQueue } from '@doughkeep/core/tasks';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { buildRequest, toIdentifier } from './checkInNotification';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

async function getPermissionStatus() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/**
 * The part of the Reminders service that both platforms share. `configureNotifications` registers what the
 * platform needs before it can ask for permission or show a reminder.
 */
export function createScheduler(configureNotifications) {
  const enqueueTask = createTaskQueue();
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  async function requestPermission() {
    await configureNotifications();
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? 'granted' : 'denied';
  }

  async function replaceSchedule(reminders) {
    await configureNotifications();
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const reminder of reminders) await Notifications.scheduleNotificationAsync(buildRequest(reminder));
  }

  async function removeAllReminders() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  }

  return {
    getPermissionStatus,
    requestPermission,
    openPermissionSettings: () => Linking.openSettings(),
    replaceSchedule: (reminders) => enqueueTask(() => replaceSchedule(reminders)),
    dismissReminder: (date) => Notifications.dismissNotificationAsync(toIdentifier(date)),
    removeAllReminders: () => enqueueTask(removeAllReminders),
  };
}
