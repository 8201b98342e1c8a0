import { captureScreen } from '../support/captureScreen.js';
import { enterText, pressControl } from '../support/openApp.js';

function captureGoals(name, scenario, prepare) {
  captureScreen(name, { scenario, route: 'Tabs', params: { screen: 'Goals' }, prepare });
}

captureGoals('goals-empty', 'onboarded');

captureGoals('goals-free', 'completed-goal');

captureGoals('goals-subscriber', 'subscriber');

captureGoals('goals-lapsed', 'lapsed-subscriber');

captureGoals('goals-large-amounts', 'large-savings');

captureGoals('goals-read-only', 'lapsed-subscriber', (page) => pressControl(page, /Headphones/));

captureGoals('goals-edit', 'subscriber', (page) => pressControl(page, /Flight to Tokyo/));

captureGoals('goals-delete', 'subscriber', async (page) => {
  await pressControl(page, /Flight to Tokyo/);
  await pressControl(page, 'Delete goal');
});

captureGoals('goals-new-errors', 'onboarded', async (page) => {
  await pressControl(page, 'Add a goal');
  await pressControl(page, 'Save goal');
});

captureGoals('goals-completed-without-photo', 'large-savings', async (page) => {
  await pressControl(page, /Three weeks/);
  await enterText(page, 'What does it cost?', '125.000.000');
  await pressControl(page, 'Save goal');
});

captureScreen('goals-completed', { scenario: 'completed-goal', prepare: (page) => pressControl(page, 'No') });

captureScreen('goals-all-completed', {
  scenario: 'completed-goal',
  async prepare(page) {
    await pressControl(page, 'No');
    await pressControl(page, 'Done');
    await pressControl(page, 'Goals', 'tab');
  },
});
