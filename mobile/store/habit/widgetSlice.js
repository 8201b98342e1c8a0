import { calculateStreak } from '@doughkeep/core/checkIns';
import { toLocalDate } from '@doughkeep/core/dates';
import { formatAmount } from '@doughkeep/core/money';
import { pluralizeNoun } from '@doughkeep/core/text';
import { shallow } from 'zustand/vanilla/shallow';

// Shown while the storage is unreadable, since zeros would look like a lost streak.
const UNKNOWN_CONTENT = { cleanDays: '–', cleanDaysLabel: 'clean days', moneyKept: '–' };

// Reads the clock because `state.today` does not advance while the app is in the background.
function buildWidgetContent({ checkIns, profile, locale }, clock) {
  const streak = calculateStreak(checkIns, toLocalDate(clock.getNow()));
  return {
    cleanDays: String(streak.clean_days),
    cleanDaysLabel: pluralizeNoun(streak.clean_days, 'clean day'),
    moneyKept: formatAmount(streak.money_kept, profile.currency, locale),
  };
}

function selectWidgetInputs({ checkIns, today, profile }) {
  return [checkIns, today, profile.currency];
}

export const widgetSlice = {
  createActions: ({ get, services: { clock, widget } }) => ({
    // A failed update is repeated by the next launch or change.
    syncWidget: () => widget.updateWidget(buildWidgetContent(get(), clock)).catch(console.warn),
  }),

  registerHandlers({ store, services: { clock, widget } }) {
    widget.registerContentLoader(async () => {
      const isHydrated = await store.getState().hydrateState();
      return isHydrated ? buildWidgetContent(store.getState(), clock) : UNKNOWN_CONTENT;
    });
  },

  startEffects: ({ store }) => [
    store.subscribe(selectWidgetInputs, store.getState().syncWidget, {
      equalityFn: shallow,
      fireImmediately: true,
    }),
  ],
};
