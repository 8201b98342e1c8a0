import { createFakePermission } from './createFakePermission';

/** A Reminders service whose reminders are delivered once `clock` reaches their `triggerAt`. */
export function createFakeReminders({ clock }) {
  let reminders = [];
  let handleAnswer = null;

  function isDelivered(reminder) {
    return new Date(reminder.triggerAt) <= clock.getNow();
  }

  async function dismissReminder(date) {
    reminders = reminders.filter((reminder) => !(reminder.date === date && isDelivered(reminder)));
  }

  return {
    ...createFakePermission(),
    async replaceSchedule(nextReminders) {
      reminders = [...reminders.filter(isDelivered), ...nextReminders];
    },
    dismissReminder,
    async removeAllReminders() {
      reminders = [];
    },
    registerAnswerHandler(handler) {
      handleAnswer = handler;
    },

    // Simulation controls
    getScheduledReminders: () => reminders.filter((reminder) => !isDelivered(reminder)),
    getDeliveredReminders: () => reminders.filter(isDelivered),
    /** Presses the Yes or No action of the reminder for `date`. */
    async answerReminder({ date, ordered }) {
      await handleAnswer({ date, ordered });
      await dismissReminder(date);
    },
  };
}
