import { fireEvent, screen } from '@testing-library/react-native';
import { applyChange, pressControl, renderApp, setSwitch } from '../support/renderApp';

function answerNoForToday() {
  return applyChange(() => fireEvent.press(screen.getByLabelText('No')));
}

test('the reminder is offered only after the first check-in', async () => {
  const { store } = await renderApp({ scenario: 'onboarded' });
  expect(screen.queryByText('Remind me')).toBeNull();

  await answerNoForToday();
  await pressControl('Remind me');

  expect(store.getState().profile.reminder_time).toBe('21:00');
});

test('a declined reminder is not offered after the next check-in', async () => {
  await renderApp({ scenario: 'onboarded' });

  await answerNoForToday();
  await pressControl('No thanks');
  await pressControl('No, for yesterday');

  expect(screen.queryByText('Remind me')).toBeNull();
});

test('the stepper in Settings moves the schedule by 15 minutes', async () => {
  const { services } = await renderApp({ scenario: 'onboarded', route: 'Settings' });

  await setSwitch('Daily reminder', true);
  await pressControl('Increase reminder time');

  expect(services.reminders.getScheduledReminders()[0].triggerAt).toBe('2027-01-09T02:15:00.000Z');
});

test('Settings links to the system settings after the permission is denied', async () => {
  const { services } = await renderApp({ scenario: 'onboarded', route: 'Settings' });
  const openPermissionSettings = jest.spyOn(services.reminders, 'openPermissionSettings');
  services.reminders.setPermissionRequestResult('denied');

  await setSwitch('Daily reminder', true);
  await pressControl('Open settings');

  expect(openPermissionSettings).toHaveBeenCalledTimes(1);
});
