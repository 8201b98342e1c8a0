/** Things that a total could have bought. `prices` are rough typical prices in major units. */
export const REFERENCE_ITEMS = [
  {
    singular: 'used car',
    plural: 'used cars',
    illustration: 'automobile',
    prices: { USD: 18_000, GBP: 12_000, EUR: 15_000, CAD: 24_000, AUD: 24_000, INR: 500_000 },
  },
  {
    singular: 'beach vacation for two',
    plural: 'beach vacations for two',
    illustration: 'beach-with-umbrella',
    prices: { USD: 3200, GBP: 2000, EUR: 2200, CAD: 4000, AUD: 4200, INR: 70_000 },
  },
  {
    singular: 'month of rent',
    plural: 'months of rent',
    illustration: 'house',
    prices: { USD: 1700, GBP: 1200, EUR: 950, CAD: 1900, AUD: 2400, INR: 20_000 },
  },
  {
    singular: 'round-trip flight abroad',
    plural: 'round-trip flights abroad',
    illustration: 'airplane',
    prices: { USD: 850, GBP: 550, EUR: 600, CAD: 1000, AUD: 1200, INR: 28_000 },
  },
  {
    singular: 'game console',
    plural: 'game consoles',
    illustration: 'joystick',
    prices: { USD: 500, GBP: 430, EUR: 500, CAD: 650, AUD: 750, INR: 50_000 },
  },
  {
    singular: 'week of groceries',
    plural: 'weeks of groceries',
    illustration: 'broccoli',
    prices: { USD: 100, GBP: 50, EUR: 65, CAD: 110, AUD: 130, INR: 1500 },
  },
  {
    singular: 'pair of sneakers',
    plural: 'pairs of sneakers',
    illustration: 'running-shoe',
    prices: { USD: 85, GBP: 70, EUR: 80, CAD: 120, AUD: 140, INR: 3500 },
  },
  {
    singular: 'new book',
    plural: 'new books',
    illustration: 'books',
    prices: { USD: 18, GBP: 11, EUR: 15, CAD: 24, AUD: 25, INR: 400 },
  },
  {
    singular: 'movie ticket',
    plural: 'movie tickets',
    illustration: 'popcorn',
    prices: { USD: 13, GBP: 9, EUR: 10, CAD: 15, AUD: 20, INR: 250 },
  },
  {
    singular: 'café coffee',
    plural: 'café coffees',
    illustration: 'hot-beverage',
    prices: { USD: 5, GBP: 3.6, EUR: 3.5, CAD: 5.5, AUD: 5.5, INR: 180 },
  },
  {
    singular: 'home-cooked dinner',
    plural: 'home-cooked dinners',
    illustration: 'shallow-pan-of-food',
    prices: { USD: 4, GBP: 2.5, EUR: 3, CAD: 5, AUD: 6, INR: 80 },
  },
];
