import * as Notifications from 'expo-notifications';
import { processResponse, registerActions } from './checkInNotification';
import { createScheduler } from './createScheduler';

// A terminated app misses an action that does not open it.
function configureNotifications() {
  return registerActions({ opensAppToForeground: true });
}

function registerAnswerHandler(handleAnswer) {
  async function handleResponse(response) {
    await processResponse(response, handleAnswer);
    Notifications.clearLastNotificationResponse();
  }

  Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
}

export function createIosReminders() {
  return { ...createScheduler(configureNotifications), registerAnswerHandler };
}
