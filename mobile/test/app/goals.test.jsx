import { fireEvent, screen } from '@testing-library/react-native';
import { launchStore } from '../support/launchStore';
import { applyChange, enterText, getCurrentRouteName, pressControl, renderApp } from '../support/renderApp';

function renderGoals(scenario) {
  return renderApp({ scenario, route: 'Tabs', params: { screen: 'Goals' } });
}

async function fillNewGoalForm() {
  await pressControl('Add a goal');
  await enterText('What are you saving for?', 'Camera');
  await enterText('What does it cost?', '1,200');
}

test('a new goal is stored with its picked photo', async () => {
  const { store, services } = await renderGoals('onboarded');
  services.photos.pickImages.mockResolvedValue(['file:///picked.heic']);

  await fillNewGoalForm();
  await pressControl('Choose a photo');
  await pressControl('Save goal');

  expect(store.getState().goals).toMatchObject([
    { name: 'Camera', target: 1200_00, photo_file_name: 'photo-1.jpg' },
  ]);
});

test('a double tap on "Save goal" adds one goal', async () => {
  const { store, services } = await renderGoals('onboarded');
  await applyChange(() => services.billing.startSubscription('yearly'));
  await fillNewGoalForm();

  const saveButton = screen.getByRole('button', { name: 'Save goal' });
  await applyChange(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(store.getState().goals).toHaveLength(1);
});

test('adding a second goal without an entitlement opens the paywall', async () => {
  await renderGoals('streak');

  await pressControl(/Line up another goal/);

  expect(getCurrentRouteName()).toBe('Paywall');
});

test('the position chips reorder the goals', async () => {
  const { store } = await renderGoals('subscriber');

  await pressControl(/Road bike/);
  await pressControl('First', 'radio');
  await pressControl('Save goal');

  expect(store.getState().goals.map(({ name }) => name)).toEqual([
    'Road bike',
    'Flight to Tokyo',
    'Headphones',
  ]);
});

test('deleting the only goal shows its balance as available for the next one', async () => {
  await renderGoals('streak');

  await pressControl(/Flight to Tokyo/);
  await pressControl('Delete goal');
  await pressControl('Delete');

  expect(screen.getByText('You’ve already kept $460 toward whatever you pick.')).toBeOnTheScreen();
});

test('a read-only goal opens an explanation instead of the form', async () => {
  await renderGoals('lapsed-subscriber');

  await pressControl(/Headphones/);

  expect(screen.getByRole('heading', { name: 'On hold for now' })).toBeOnTheScreen();
  expect(screen.queryByText('Save goal')).toBeNull();
});

test('the completion screen leads to the form for the next goal', async () => {
  await renderApp({ scenario: 'completed-goal' });

  await pressControl('No');
  await pressControl('Pick the next goal');

  expect(screen.getByRole('heading', { name: 'New goal' })).toBeOnTheScreen();
});

test('a goal completed from a reminder opens the completion screen on the next launch', async () => {
  const { services, stopStore } = await launchStore({ scenario: 'completed-goal' });
  await services.reminders.answerReminder({ date: '2027-01-08', ordered: false });
  stopStore();

  await renderApp({ services });

  expect(getCurrentRouteName()).toBe('GoalCompleted');
});
