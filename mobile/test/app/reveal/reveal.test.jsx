import { screen } from '@testing-library/react-native';
import {
  applyChange,
  getCurrentRouteName,
  pressControl,
  renderApp,
  setSwitch,
} from '../../support/renderApp';
import { advanceCountUp, enterEstimate } from '../../support/revealSteps';

function renderReveal(scenario) {
  return renderApp({ scenario, route: 'Reveal' });
}

async function renderEstimateCharacter() {
  const app = await renderReveal('estimate');
  await pressControl('Where did it go?');
  await pressControl('What could it have bought?');
  await pressControl('Meet my character');
  return app;
}

test('the total states its order count and date range', async () => {
  await renderReveal('history');

  expect(screen.getByLabelText('You’ve spent $6,658 214 orders, Jan 18 to Dec 15, 2026')).toBeOnTheScreen();
});

test('the count-up plays a tap on passing the guess and a success haptic at the end', async () => {
  const { services } = await renderReveal('estimate');
  const { playTap, playSuccess } = services.haptics;

  await advanceCountUp(1500);
  expect(playTap).toHaveBeenCalledTimes(1);
  expect(playSuccess).not.toHaveBeenCalled();

  await advanceCountUp();
  expect(playSuccess).toHaveBeenCalledTimes(1);
});

test('a logged order is shown beside the estimate', async () => {
  await renderReveal('estimate-and-order');

  expect(screen.getByText('$30 logged, plus about $9,360 estimated before you started')).toBeOnTheScreen();
});

test('partly known fees show a lower bound beside the share among itemized orders', async () => {
  await renderReveal('history');

  await pressControl('Where did it go?');

  expect(screen.getByLabelText('Fees and tips took at least 10% of everything you spent')).toBeOnTheScreen();
  expect(screen.getByText('It’s 31% on the 72 orders with a breakdown.')).toBeOnTheScreen();
});

test('unknown fees show an invitation instead of a percentage', async () => {
  await renderReveal('totals-only');

  await pressControl('Where did it go?');

  expect(screen.getByText('Add a receipt')).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

test('the character card shows an amount only after the switch is turned on', async () => {
  await renderEstimateCharacter();
  expect(screen.getByTestId('character-card')).not.toHaveTextContent(/\$/);

  await setSwitch('Show my total on the card', true);

  expect(screen.getByTestId('character-card')).toHaveTextContent(/About \$9,360 on delivery/);
});

test('Share captures the character card', async () => {
  const { services } = await renderEstimateCharacter();

  await pressControl('Share');

  const [{ viewRef }] = services.sharing.shareView.mock.lastCall;
  expect(viewRef.current.props.testID).toBe('character-card');
});

test('closing the Reveal of a history under 90 days leads to the whole-history question', async () => {
  const { store } = await renderApp({ scenario: 'short-history', route: 'Estimate' });
  const manualOrders = store.getState().orders.map((order) => ({ ...order, source: 'manual' }));
  await applyChange(() => store.setState({ orders: manualOrders }));
  await enterEstimate();
  await pressControl('Reveal my total');

  await pressControl('Close');

  expect(getCurrentRouteName()).toBe('WholeHistory');
});

test.each([
  ['That’s all', 'Home'],
  ['There’s more', 'Estimate'],
])('the whole-history answer "%s" leads to %s', async (answer, expectedRouteName) => {
  await renderApp({ scenario: 'short-history', route: 'WholeHistory' });

  await pressControl(answer);

  expect(getCurrentRouteName()).toBe(expectedRouteName);
});
