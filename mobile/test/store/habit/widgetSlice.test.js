import { createFakeServices } from '../../support/createFakeServices';
import { launchStore } from '../../support/launchStore';

const ZERO_CONTENT = { cleanDays: '0', cleanDaysLabel: 'clean days', moneyKept: '$0' };

test('a first launch fills the widget with zeros', async () => {
  const { services } = await launchStore();

  expect(services.widget.getContent()).toEqual(ZERO_CONTENT);
});

test('a "No" updates the widget', async () => {
  const { store, services } = await launchStore({ scenario: 'onboarded' });

  store.getState().answerCheckIn({ date: '2027-01-08', ordered: false });

  expect(services.widget.getContent()).toEqual({
    cleanDays: '1',
    cleanDaysLabel: 'clean day',
    moneyKept: '$20',
  });
});

test('a "Yes" resets the widget', async () => {
  const { store, services } = await launchStore({ scenario: 'streak' });

  store.getState().answerCheckIn({ date: '2027-01-08', ordered: true });

  expect(services.widget.getContent()).toEqual(ZERO_CONTENT);
});

test('a currency change updates the widget', async () => {
  const { store, services } = await launchStore({ scenario: 'streak' });

  store.getState().changeCurrency('GBP', { shouldConvert: false });

  expect(services.widget.getContent().moneyKept).toBe('£460');
});

test('the content loader waits for hydration', async () => {
  const { services, stopStore } = await launchStore({ scenario: 'streak' });
  stopStore();
  const registerContentLoader = jest.spyOn(services.widget, 'registerContentLoader');

  const launch = launchStore({ services });
  const [loadContent] = registerContentLoader.mock.lastCall;
  const [content] = await Promise.all([loadContent(), launch]);

  expect(content.moneyKept).toBe('$460');
});

test('the content loader reports no figures when the storage is unreadable', async () => {
  const services = createFakeServices();
  jest.spyOn(services.storage, 'getItem').mockResolvedValue('{');
  await launchStore({ services });

  await services.widget.addWidget();

  expect(services.widget.getContent()).toMatchObject({ cleanDays: '–', moneyKept: '–' });
});
