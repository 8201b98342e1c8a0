import * as TaskManager from 'expo-task-manager';
import { createReminders } from '@/services/reminders/createReminders';
import { createResponse, mockNotifications } from './mockNotifications';

jest.mock('expo-notifications', () => mockNotifications);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('neither action opens the app', async () => {
  await createReminders().replaceSchedule([]);
  const [, actions] = mockNotifications.setNotificationCategoryAsync.mock.lastCall;

  expect(actions.map((action) => action.options.opensAppToForeground)).toEqual([false, false]);
});

test('requestPermission creates the channel before it asks', async () => {
  mockNotifications.requestPermissionsAsync.mockImplementationOnce(async () => ({
    granted: mockNotifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));

  expect(await createReminders().requestPermission()).toBe('granted');
});

test('the registered background task passes a response to the handler', async () => {
  const handleAnswer = jest.fn();
  createReminders().registerAnswerHandler(handleAnswer);
  const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;

  await runTask({ data: createResponse('no') });

  expect(mockNotifications.registerTaskAsync).toHaveBeenCalledWith(taskName);
  expect(handleAnswer).toHaveBeenCalledWith({ date: '2027-01-08', ordered: false });
});
