import { convertAmount, MAX_AMOUNT, toMajorUnits, toMinorUnits } from '@doughkeep/core/money';
import { SLICES } from './slices';

export function createCurrencyActions({ set, get }) {
  return {
    /**
     * Changes the profile currency. With `shouldConvert`, amounts keep their value ($20 becomes €17.60).
     * Without it they keep their number ($20 becomes ¥20), which still rescales the minor units.
     */
    changeCurrency(currency, { shouldConvert }) {
      const previousCurrency = get().profile.currency;

      function convertToCurrency(amount) {
        if (amount === null) return null;
        const convertedAmount = shouldConvert
          ? convertAmount(amount, previousCurrency, currency)
          : toMinorUnits(toMajorUnits(amount, previousCurrency), currency);
        return Math.min(convertedAmount, MAX_AMOUNT);
      }

      let state = { ...get(), profile: { ...get().profile, currency } };
      for (const slice of SLICES) state = { ...state, ...slice.convertAmounts?.(state, convertToCurrency) };
      set(state);
    },
  };
}
