import { selectPromptDates } from '@/store/habit/selectors';
import { createFakeServices } from '../../support/createFakeServices';
import { launchStore } from '../../support/launchStore';

function launchAfterMidnight() {
  const services = createFakeServices({ now: '2027-01-08T00:30:00-05:00' });
  return launchStore({ services, scenario: 'missed-yesterday' });
}

test('an unanswered yesterday is the backfillDate after 05:00', async () => {
  const { store } = await launchStore({ scenario: 'missed-yesterday' });

  expect(selectPromptDates(store.getState())).toEqual({
    promptDate: '2027-01-08',
    backfillDate: '2027-01-07',
  });
});

test.each([false, true])(
  'yesterday stays the promptDate during the feedback on ordered=%s',
  async (ordered) => {
    const { store } = await launchAfterMidnight();

    store.getState().answerCheckIn({ date: '2027-01-07', ordered });

    expect(selectPromptDates(store.getState())).toEqual({ promptDate: '2027-01-07', backfillDate: null });
  },
);

test('today becomes the promptDate when the feedback on yesterday ends', async () => {
  const { store } = await launchAfterMidnight();

  store.getState().answerCheckIn({ date: '2027-01-07', ordered: false });
  store.getState().endCelebration();

  expect(selectPromptDates(store.getState()).promptDate).toBe('2027-01-08');
});
