import { convertAmount, toMajorUnits, toMinorUnits } from '@doughkeep/core/money';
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
        if (shouldConvert) return convertAmount(amount, previousCurrency, currency);
        return toMinorUnits(toMajorUnits(amount, previousCurrency), currency);
      }

      let state = { ...get(), profile: { ...get().profile, currency } };
      for (const slice of SLICES) state = { ...state, ...slice.convertAmounts?.(state, convertToCurrency) };
      set(state);
    },
  };
}
