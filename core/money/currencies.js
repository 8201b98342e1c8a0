/** The date of the `unitsPerUsd` values, which come from the @fawazahmed0/currency-api data set. */
export const EXCHANGE_RATE_DATE = '2026-09-29';

/**
 * Supported currencies by ISO 4217 code. `exponent` is the number of minor-unit digits. With
 * `isMinorUnitUnused`, amounts are stored with those digits and shown without them.
 */
export const CURRENCIES = {
  USD: { name: 'US dollar', symbol: '$', exponent: 2, unitsPerUsd: 1 },
  EUR: { name: 'Euro', symbol: '€', exponent: 2, unitsPerUsd: 0.8802 },
  GBP: { name: 'British pound', symbol: '£', exponent: 2, unitsPerUsd: 0.7554 },
  CAD: { name: 'Canadian dollar', symbol: '$', exponent: 2, unitsPerUsd: 1.419 },
  AUD: { name: 'Australian dollar', symbol: '$', exponent: 2, unitsPerUsd: 1.425 },
  NZD: { name: 'New Zealand dollar', symbol: '$', exponent: 2, unitsPerUsd: 1.767 },
  INR: { name: 'Indian rupee', symbol: '₹', exponent: 2, unitsPerUsd: 96.09 },
  SGD: { name: 'Singapore dollar', symbol: '$', exponent: 2, unitsPerUsd: 1.279 },
  HKD: { name: 'Hong Kong dollar', symbol: 'HK$', exponent: 2, unitsPerUsd: 7.845 },
  JPY: { name: 'Japanese yen', symbol: '¥', exponent: 0, unitsPerUsd: 157.5 },
  KRW: { name: 'South Korean won', symbol: '₩', exponent: 0, unitsPerUsd: 1358 },
  TWD: { name: 'New Taiwan dollar', symbol: 'NT$', exponent: 2, unitsPerUsd: 31.85 },
  MYR: { name: 'Malaysian ringgit', symbol: 'RM', exponent: 2, unitsPerUsd: 4.083 },
  THB: { name: 'Thai baht', symbol: '฿', exponent: 2, unitsPerUsd: 33.63 },
  PHP: { name: 'Philippine peso', symbol: '₱', exponent: 2, unitsPerUsd: 62.52 },
  IDR: { name: 'Indonesian rupiah', symbol: 'Rp', exponent: 2, unitsPerUsd: 18020, isMinorUnitUnused: true },
  VND: { name: 'Vietnamese dong', symbol: '₫', exponent: 0, unitsPerUsd: 25950 },
  PKR: { name: 'Pakistani rupee', symbol: 'Rs', exponent: 2, unitsPerUsd: 277.1 },
  AED: { name: 'UAE dirham', symbol: 'AED', exponent: 2, unitsPerUsd: 3.672 },
  SAR: { name: 'Saudi riyal', symbol: 'SAR', exponent: 2, unitsPerUsd: 3.75 },
  TRY: { name: 'Turkish lira', symbol: '₺', exponent: 2, unitsPerUsd: 49 },
  ILS: { name: 'Israeli shekel', symbol: '₪', exponent: 2, unitsPerUsd: 3.074 },
  ZAR: { name: 'South African rand', symbol: 'R', exponent: 2, unitsPerUsd: 16.44 },
  BRL: { name: 'Brazilian real', symbol: 'R$', exponent: 2, unitsPerUsd: 5.224 },
  MXN: { name: 'Mexican peso', symbol: '$', exponent: 2, unitsPerUsd: 18.01 },
  CHF: { name: 'Swiss franc', symbol: 'CHF', exponent: 2, unitsPerUsd: 0.8334 },
  SEK: { name: 'Swedish krona', symbol: 'kr', exponent: 2, unitsPerUsd: 9.98 },
  NOK: { name: 'Norwegian krone', symbol: 'kr', exponent: 2, unitsPerUsd: 9.547 },
  DKK: { name: 'Danish krone', symbol: 'kr', exponent: 2, unitsPerUsd: 6.58 },
  PLN: { name: 'Polish złoty', symbol: 'zł', exponent: 2, unitsPerUsd: 3.849 },
  CZK: { name: 'Czech koruna', symbol: 'Kč', exponent: 2, unitsPerUsd: 21.47 },
  RON: { name: 'Romanian leu', symbol: 'lei', exponent: 2, unitsPerUsd: 4.646 },
};

export const CURRENCY_CODES = Object.keys(CURRENCIES);

export const DEFAULT_CURRENCY = 'USD';

export function isSupportedCurrency(code) {
  return CURRENCY_CODES.includes(code);
}
