import { createReminders } from '@/services/reminders/createReminders';
import { createResponse, mockNotifications } from './mockNotifications';

jest.mock('expo-notifications', () => mockNotifications);

beforeEach(() => jest.clearAllMocks());

test('both actions open the app', async () => {
  await createReminders().replaceSchedule([]);

  expect(mockNotifications.setNotificationCategoryAsync).toHaveBeenCalledWith('checkIn', [
    { identifier: 'no', buttonTitle: 'No', options: { opensAppToForeground: true } },
    { identifier: 'yes', buttonTitle: 'Yes', options: { opensAppToForeground: true } },
  ]);
});

test('the response that launched the app reaches the handler', () => {
  const handleAnswer = jest.fn();
  mockNotifications.getLastNotificationResponse.mockReturnValueOnce(createResponse('no'));

  createReminders().registerAnswerHandler(handleAnswer);

  expect(handleAnswer).toHaveBeenCalledWith({ date: '2027-01-08', ordered: false });
});

test('the launch response is cleared only after the handler resolves', async () => {
  mockNotifications.getLastNotificationResponse.mockReturnValueOnce(createResponse('no'));
  createReminders().registerAnswerHandler(() => new Promise((resolve) => setTimeout(resolve, 100)));

  await jest.advanceTimersByTimeAsync(99);
  expect(mockNotifications.clearLastNotificationResponse).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(mockNotifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
