import { parseOrderFiles } from '@doughkeep/core/orderFiles';
import { applyChange, enterText, getCurrentRouteName, pressControl, renderApp } from '../support/renderApp';

async function chooseYen() {
  await pressControl(/Currency/);
  await enterText('Search currencies', 'JPY');
  await pressControl('Japanese yen', 'radio');
}

test('"Convert my amounts" converts $27.80 to ¥4,379', async () => {
  const { store } = await renderApp({ scenario: 'history', route: 'Settings' });

  await chooseYen();
  await pressControl(/Convert my amounts/);

  expect(store.getState().orders[0].total).toBe(4379);
});

test('"Keep the numbers" turns $20 into ¥20', async () => {
  const { store } = await renderApp({ scenario: 'history', route: 'Settings' });

  await chooseYen();
  await pressControl(/Keep the numbers/);

  expect(store.getState().profile).toMatchObject({ currency: 'JPY', usual_daily_spend: 20 });
});

test('"Export orders" shares a CSV file that holds every order', async () => {
  const { services } = await renderApp({ scenario: 'history', route: 'Settings' });

  await pressControl(/Export orders/);

  const [{ fileName, text }] = services.sharing.shareCsv.mock.lastCall;
  const options = { currency: 'USD', locale: 'en-US', timeZone: 'UTC' };
  expect(parseOrderFiles([{ name: fileName, bytes: Buffer.from(text) }], options).orders).toHaveLength(214);
});

test('a privacy request from Health Connect opens the privacy policy during onboarding', async () => {
  const { services } = await renderApp();

  await applyChange(services.workouts.requestPrivacyPolicy);

  expect(getCurrentRouteName()).toBe('Privacy');
});
