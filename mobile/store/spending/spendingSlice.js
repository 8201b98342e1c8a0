/**
 * The estimate and the usual daily spend. Only these actions recalculate the daily spend: a rolling
 * window would shrink the credit of a clean day as the user succeeds.
 */
import {
  assessHistory,
  calculateDailySpend,
  dailySpendBasisSchema,
  findDailySpendBasis,
  historyStatusSchema,
} from '@doughkeep/core/dailySpend';
import { toLocalDate } from '@doughkeep/core/dates';
import { estimateSchema } from '@doughkeep/core/estimate';

export const spendingSlice = {
  schemas: {
    estimate: estimateSchema.nullable(),
    dailySpendBasis: dailySpendBasisSchema.nullable(),
    historyStatus: historyStatusSchema,
  },

  createInitialState: () => ({ estimate: null, dailySpendBasis: null, historyStatus: 'incomplete' }),

  createActions({ set, get, services }) {
    const getToday = () => toLocalDate(services.clock.getNow());
    const findBasis = (changes) => findDailySpendBasis({ ...get(), ...changes, today: getToday() });

    /** Stores `changes` and the daily spend that follows from them in one transaction. */
    function setWithDailySpend(changes) {
      const { checkIns, profile } = get();
      const dailySpendBasis = findBasis(changes);
      // Once check-ins have begun, an import that yields no figure must not interrupt them.
      if (dailySpendBasis === null && checkIns.length > 0) {
        set(changes);
        return;
      }
      set({
        ...changes,
        dailySpendBasis,
        profile: { ...profile, usual_daily_spend: calculateDailySpend(dailySpendBasis) },
      });
    }

    return {
      saveEstimate(estimate) {
        // While the orders take precedence, an estimate must not move their 90-day window.
        const isUnused =
          get().dailySpendBasis?.source === 'orders' && findBasis({ estimate }).source === 'orders';
        if (isUnused) set({ estimate });
        else setWithDailySpend({ estimate });
      },

      /** Runs after each confirmed import, which invalidates an earlier whole-history answer. */
      refreshDailySpend() {
        setWithDailySpend({ historyStatus: assessHistory(get().orders, getToday()) });
      },

      answerWholeHistory(isWholeHistory) {
        setWithDailySpend({ historyStatus: isWholeHistory ? 'complete' : 'incomplete' });
      },
    };
  },

  convertAmounts: ({ estimate, dailySpendBasis }, convert) => ({
    estimate: estimate && { ...estimate, avg_order: convert(estimate.avg_order) },
    dailySpendBasis: dailySpendBasis && { ...dailySpendBasis, total: convert(dailySpendBasis.total) },
  }),
};
