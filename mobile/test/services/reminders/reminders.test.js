import { createReminders } from '@/services/reminders/createReminders';
import { createResponse, mockNotifications } from './mockNotifications';

jest.mock('expo-notifications', () => mockNotifications);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const FRIDAY_REMINDER = { date: '2027-01-08', triggerAt: '2027-01-09T05:00:00.000Z' };
const SATURDAY_REMINDER = { date: '2027-01-09', triggerAt: '2027-01-10T05:00:00.000Z' };
const scheduledRequests = new Map();

function sendResponse(actionIdentifier, handleAnswer) {
  createReminders().registerAnswerHandler(handleAnswer);
  const [listener] = mockNotifications.addNotificationResponseReceivedListener.mock.lastCall;
  return listener(createResponse(actionIdentifier));
}

beforeEach(() => {
  jest.clearAllMocks();
  scheduledRequests.clear();
  mockNotifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    scheduledRequests.clear(),
  );
  mockNotifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    scheduledRequests.set(request.identifier, request);
  });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('getPermissionStatus maps %j to %s', async (permission, expectedStatus) => {
  mockNotifications.getPermissionsAsync.mockResolvedValueOnce(permission);

  expect(await createReminders().getPermissionStatus()).toBe(expectedStatus);
});

describe('schedule', () => {
  test('replaceSchedule uses a date trigger and an identifier that holds the local date', async () => {
    await createReminders().replaceSchedule([FRIDAY_REMINDER]);

    expect(scheduledRequests.get('check-in-2027-01-08')).toMatchObject({
      content: { categoryIdentifier: 'checkIn' },
      trigger: { type: 'date', date: new Date('2027-01-09T05:00:00.000Z'), channelId: 'check-in' },
    });
  });

  test('overlapping replaceSchedule calls leave only the last set', async () => {
    const reminders = createReminders();

    await Promise.all([
      reminders.replaceSchedule([FRIDAY_REMINDER, SATURDAY_REMINDER]),
      reminders.replaceSchedule([SATURDAY_REMINDER]),
    ]);

    expect([...scheduledRequests.keys()]).toEqual(['check-in-2027-01-09']);
  });

  test('removeAllReminders removes delivered reminders and those still being scheduled', async () => {
    const reminders = createReminders();

    await Promise.all([reminders.replaceSchedule([FRIDAY_REMINDER]), reminders.removeAllReminders()]);

    expect(scheduledRequests.size).toBe(0);
    expect(mockNotifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  test('dismissReminder dismisses the notification of its date', async () => {
    await createReminders().dismissReminder('2027-01-08');

    expect(mockNotifications.dismissNotificationAsync).toHaveBeenCalledWith('check-in-2027-01-08');
  });
});

describe('responses', () => {
  test.each([
    ['yes', true],
    ['no', false],
  ])("the %s action answers the identifier's date with ordered=%s", async (actionIdentifier, ordered) => {
    const handleAnswer = jest.fn();

    await sendResponse(actionIdentifier, handleAnswer);

    expect(handleAnswer).toHaveBeenCalledWith({ date: '2027-01-08', ordered });
  });

  test('the default action records no answer', async () => {
    const handleAnswer = jest.fn();

    await sendResponse('expo.modules.notifications.actions.DEFAULT', handleAnswer);

    expect(handleAnswer).not.toHaveBeenCalled();
  });

  test('an answered notification is dismissed', async () => {
    await sendResponse('no', jest.fn());

    expect(mockNotifications.dismissNotificationAsync).toHaveBeenCalledWith('check-in-2027-01-08');
  });

  test('the notification stays when the handler rejects', async () => {
    await expect(
      sendResponse('no', jest.fn().mockRejectedValue(new Error('write failed'))),
    ).rejects.toThrow();

    expect(mockNotifications.dismissNotificationAsync).not.toHaveBeenCalled();
  });
});
