import { Platform } from 'react-native';

/**
 * @typedef {object} Reminders
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} getPermissionStatus
 * @property {() => Promise<'granted' | 'denied'>} requestPermission
 * @property {() => Promise<void>} openPermissionSettings
 * @property {(reminders: { date: string, triggerAt: string }[]) => Promise<void>} replaceSchedule Takes one
 *   reminder per date, because a repeating trigger cannot skip an answered date. iOS keeps at most 64.
 * @property {(date: string) => Promise<void>} dismissReminder Removes a delivered reminder.
 * @property {() => Promise<void>} removeAllReminders
 * @property {(handler: (answer: { date: string, ordered: boolean }) => Promise<void>) => void} registerAnswerHandler
 *   The entry file calls this at module scope. One answer can reach `handler` twice.
 */

/** @type {() => Reminders} */
export const createReminders = Platform.select({
  ios: () => require('./createIosReminders').createIosReminders(),
  android: () => require('./createAndroidReminders').createAndroidReminders(),
});
