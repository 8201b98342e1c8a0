import { screen } from '@testing-library/react-native';
import { getCurrentRouteName, pressControl, renderApp } from '../support/renderApp';

async function addSecondGoal() {
  await renderApp({ scenario: 'streak' });
  await pressControl('Goals', 'tab');
  await pressControl('Add a goal');
}

test('a free user who adds a second goal sees the paywall', async () => {
  await addSecondGoal();

  expect(getCurrentRouteName()).toBe('Paywall');
  expect(screen.getByText('$39.99 a year')).toBeOnTheScreen();
  expect(screen.getByText('$2.99 a week')).toBeOnTheScreen();
});

test('a purchase continues to the second goal', async () => {
  await addSecondGoal();

  await pressControl('Start my free trial');

  expect(screen.getByRole('heading', { name: 'New goal' })).toBeOnTheScreen();
});
