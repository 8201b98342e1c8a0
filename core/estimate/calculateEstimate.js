const WEEKS_PER_YEAR = 52;

export const DAYS_PER_YEAR = 365;

function calculateExactOrderCount(estimate) {
  return estimate.orders_per_week * WEEKS_PER_YEAR * estimate.years;
}

/** Returns orders_per_week × 52 × years × avg_order, in minor units. */
export function calculateEstimateTotal(estimate) {
  return Math.round(calculateExactOrderCount(estimate) * estimate.avg_order);
}

export function calculateEstimateOrderCount(estimate) {
  return Math.round(calculateExactOrderCount(estimate));
}

export function calculateYearlySpend(estimate) {
  return calculateEstimateTotal({ ...estimate, years: 1 });
}
