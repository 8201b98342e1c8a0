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
  return [selectScheduledTime(state), state.checkIns, state.today, state.now.getTimezoneOffset()];
}

function createReminderActions({ set, get, services: { clock, reminders } }) {
  async function replaceSchedule() {
    const reminderPermission = await reminders.getPermissionStatus();
    set({ reminderPermission });
    const time = selectScheduledTime(get());
    const isEnabled = reminderPermission === 'granted' && time !== null;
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

    /**
     * Resolves whether the permission is granted. The time is kept after a refusal, so that reminders start
     * once the system settings allow them.
     */
    async enableReminder() {
      const reminderPermission = await reminders.requestPermission();
      set(({ profile }) => ({
        reminderPermission,
        hasDeclinedReminder: false,
        profile: { ...profile, reminder_time: profile.reminder_time ?? DEFAULT_REMINDER_TIME },
      }));
      await get().syncReminders();
      return reminderPermission === 'granted';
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

  startEffects({ store, services }) {
    const { syncReminders } = store.getState();
    return [
      services.lifecycle.subscribeToForeground(syncReminders),
      store.subscribe(selectScheduleInputs, syncReminders, { equalityFn: shallow, fireImmediately: true }),
    ];
  },
};
