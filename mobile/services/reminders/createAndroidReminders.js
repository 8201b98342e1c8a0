import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { CHANNEL_ID, processResponse, registerActions } from './checkInNotification';
import { createScheduler } from './createScheduler';

const TASK_NAME = 'answer-check-in';

// Android 13 and later show the permission dialog only after a channel exists.
async function configureNotifications() {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily check-in',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  await registerActions({ opensAppToForeground: false });
}

// The listener receives responses while the app runs, and the task while it is in the background or closed.
function registerAnswerHandler(handleAnswer) {
  Notifications.addNotificationResponseReceivedListener((response) =>
    processResponse(response, handleAnswer),
  );
  TaskManager.defineTask(TASK_NAME, ({ data }) => processResponse(data, handleAnswer));
  Notifications.registerTaskAsync(TASK_NAME);
}

export function createAndroidReminders() {
  return { ...createScheduler(configureNotifications), registerAnswerHandler };
}
