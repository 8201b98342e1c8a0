import {
  DEFAULT_REMINDER_TIME,
  findCheckIn,
  listEditableDates,
  listReminders,
} from '@doughkeep/core/checkIns';
import { toLocalDate } from '@doughkeep/core/dates';
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

/** Returns the reminder time, or null while a check-in is not possible. */
function selectScheduledTime({ profile }) {
  return profile.usual_daily_spend === null ? null : profile.reminder_time;
}

// Triggers are instants, so a change of UTC offset also needs a new schedule.
function selectScheduleInputs(state) {
  const { checkIns, now, reminderPermission, today } = state;
  return [selectScheduledTime(state), reminderPermission, checkIns, today, now.getTimezoneOffset()];
}

function createReminderActions({ set, get, services: { clock, reminders } }) {
  async function replaceSchedule() {
    const isGranted = (await reminders.getPermissionStatus()) === 'granted';
    const time = selectScheduledTime(get());
    const isEnabled = isGranted && time !== null;
    await reminders.replaceSchedule(isEnabled ? listReminders(get().checkIns, time, clock.getNow()) : []);
  }

  async function dismissAnsweredReminders() {
    for (const date of listEditableDates(toLocalDate(clock.getNow()))) {
      if (findCheckIn(get().checkIns, date) !== null) await reminders.dismissReminder(date);
    }
  }

  return {
    // A failed sync is repeated by the next launch or change.
    syncReminders: () => Promise.all([replaceSchedule(), dismissAnsweredReminders()]).catch(console.warn),

    /** Keeps the time after a refusal, so that reminders start once the system settings allow them. */
    async enableReminder() {
      const reminderPermission = await reminders.requestPermission();
      set(({ profile }) => ({
        reminderPermission,
        hasDeclinedReminder: false,
        profile: { ...profile, reminder_time: profile.reminder_time ?? DEFAULT_REMINDER_TIME },
      }));
    },

    disableReminder() {
      set(({ profile }) => ({ hasDeclinedReminder: true, profile: { ...profile, reminder_time: null } }));
    },
  };
}

export const reminderSlice = {
  schemas: { hasDeclinedReminder: z.boolean() },

  // `reminderPermission` is null until the system reports it.
  createInitialState: () => ({ hasDeclinedReminder: false, reminderPermission: null }),

  createActions: createReminderActions,

  registerHandlers({ store, services }) {
    services.reminders.registerAnswerHandler(async (answer) => {
      const { hydrateState, answerCheckIn, saveState, syncWidget, syncReminders } = store.getState();
      if (!(await hydrateState())) return;
      answerCheckIn(answer);
      // The system can end a background task as soon as this handler resolves.
      await Promise.all([saveState(), syncWidget(), syncReminders()]);
    });
  },

  startEffects({ store, services: { lifecycle, reminders } }) {
    function refreshPermission() {
      reminders
        .getPermissionStatus()
        .then((status) => store.setState({ reminderPermission: status }), console.warn);
    }

    // The first status changes the schedule's inputs, which refills the schedule on every launch.
    refreshPermission();
    return [
      lifecycle.subscribeToForeground(refreshPermission),
      store.subscribe(selectScheduleInputs, store.getState().syncReminders, { equalityFn: shallow }),
    ];
  },
};
