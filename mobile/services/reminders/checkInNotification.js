/** The check-in notification: its request, its Yes and No actions, and the responses to them. */
import * as Notifications from 'expo-notifications';

export const CHANNEL_ID = 'check-in';

// expo-notifications does not support "-" or ":" in a category identifier.
const CATEGORY_ID = 'checkIn';
const IDENTIFIER_PREFIX = 'check-in-';
const ACTIONS = [
  { identifier: 'no', buttonTitle: 'No', ordered: false },
  { identifier: 'yes', buttonTitle: 'Yes', ordered: true },
];

export function toIdentifier(date) {
  return `${IDENTIFIER_PREFIX}${date}`;
}

export function buildRequest({ date, triggerAt }) {
  return {
    identifier: toIdentifier(date),
    content: {
      title: 'Did you order delivery today?',
      body: 'One tap, and today is counted.',
      sound: true,
      categoryIdentifier: CATEGORY_ID,
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(triggerAt),
      channelId: CHANNEL_ID,
    },
  };
}

export function registerActions({ opensAppToForeground }) {
  return Notifications.setNotificationCategoryAsync(
    CATEGORY_ID,
    ACTIONS.map(({ identifier, buttonTitle }) => ({
      identifier,
      buttonTitle,
      options: { opensAppToForeground },
    })),
  );
}

/** Passes a Yes or No response to `handleAnswer`. A tap on the notification itself only opens the app. */
export async function processResponse(response, handleAnswer) {
  const action = ACTIONS.find(({ identifier }) => identifier === response.actionIdentifier);
  if (!action) return;
  // The identifier holds the date that was asked about, also when the answer comes after midnight.
  const { identifier } = response.notification.request;
  await handleAnswer({ date: identifier.slice(IDENTIFIER_PREFIX.length), ordered: action.ordered });
  await Notifications.dismissNotificationAsync(identifier);
}
