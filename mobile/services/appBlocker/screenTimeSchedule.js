/** A Screen Time shield never expires. These activities make the monitor extension remove it with the app closed. */
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import {
  cleanUpAfterActivity,
  configureActions,
  startMonitoring,
  stopMonitoring,
} from 'react-native-device-activity';

const DEADLINE_ACTIVITY = 'deadlineRelease';
const DAILY_ACTIVITY = 'dailyRelease';
const ACTIVITY_NAMES = [DEADLINE_ACTIVITY, DAILY_ACTIVITY];
const CALLBACK_NAMES = ['intervalDidStart', 'intervalDidEnd'];

// Callbacks fire only if the phone is used during the interval, which iOS limits to one week.
const INTERVAL_DAYS = 6;

const DAILY_SCHEDULE = {
  intervalStart: { hour: 0, minute: 0 },
  intervalEnd: { hour: 23, minute: 59 },
  repeats: true,
};

function toDateComponents(dateObject) {
  return {
    year: dateObject.getFullYear(),
    month: dateObject.getMonth() + 1,
    day: dateObject.getDate(),
    hour: dateObject.getHours(),
    minute: dateObject.getMinutes(),
    second: dateObject.getSeconds(),
  };
}

function buildDeadlineSchedule(deadline) {
  const start = addMinutes(startOfMinute(deadline), 1);
  return {
    intervalStart: toDateComponents(start),
    intervalEnd: toDateComponents(addDays(start, INTERVAL_DAYS)),
    repeats: false,
  };
}

/** @param {Date} deadline */
export async function scheduleRelease(deadline) {
  const actions = [
    { type: 'resetBlocks', neverTriggerBefore: deadline },
    { type: 'clearWebContentFilterPolicy', neverTriggerBefore: deadline },
  ];
  // Restarting a running activity fires its callbacks, so the actions must hold the new deadline first.
  for (const activityName of ACTIVITY_NAMES) {
    for (const callbackName of CALLBACK_NAMES) configureActions({ activityName, callbackName, actions });
  }
  await startMonitoring(DEADLINE_ACTIVITY, buildDeadlineSchedule(deadline), []);
  // Covers a callback that iOS drops, or that a time zone change moves before the deadline.
  await startMonitoring(DAILY_ACTIVITY, DAILY_SCHEDULE, []);
}

export function cancelRelease() {
  for (const activityName of ACTIVITY_NAMES) cleanUpAfterActivity(activityName);
  stopMonitoring(ACTIVITY_NAMES);
}
