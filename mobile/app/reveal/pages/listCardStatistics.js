import { formatTime } from '@doughkeep/core/dates';
import { formatNumber } from '@doughkeep/core/money';
import { pluralizeNoun } from '@doughkeep/core/text';

const MAX_STATISTIC_COUNT = 3;

function describeQuantity(quantity, singular, plural) {
  const roundedQuantity = Number(quantity.toFixed(1));
  return { value: String(roundedQuantity), label: pluralizeNoun(roundedQuantity, singular, plural) };
}

const TRAIT_FORMATTERS = {
  lateNightPercent: (percent) => ({ value: `${percent}%`, label: 'after 10 pm' }),
  topRestaurantPercent: (percent) => ({ value: `${percent}%`, label: 'one place' }),
  feePercent: (percent) => ({ value: `${percent}%`, label: 'fees and tips' }),
  topCuisinePercent: (percent) => ({ value: `${percent}%`, label: 'one cuisine' }),
  weekendPercent: (percent) => ({ value: `${percent}%`, label: 'Fri to Sun' }),
  cuisineCount: (count) => describeQuantity(count, 'cuisine'),
  ordersPerWeek: (count) => describeQuantity(count, 'order a week', 'orders a week'),
  years: (count) => describeQuantity(count, 'year in', 'years in'),
};

/**
 * Lists the card's figures, as `{value, label}`. None is an amount, so the total cannot be derived
 * from a card that hides it.
 */
export function listCardStatistics({ character, traits, summary, insights: { cuisines, times } }, locale) {
  const describeTrait = (name) => name in traits && TRAIT_FORMATTERS[name](traits[name]);

  if (summary.estimated) {
    const orderCountStatistic = {
      value: formatNumber(summary.estimated.orderCount, locale),
      label: 'orders or so',
    };
    return [describeTrait('ordersPerWeek'), describeTrait('years'), orderCountStatistic];
  }
  return [
    describeTrait(character.featuredTrait),
    cuisines.length > 0 && { value: cuisines[0].name, label: 'top cuisine' },
    times && { value: formatTime(times.latestOrder.time), label: 'latest order' },
    { value: formatNumber(summary.orderCount, locale), label: pluralizeNoun(summary.orderCount, 'order') },
  ]
    .filter(Boolean)
    .slice(0, MAX_STATISTIC_COUNT);
}
