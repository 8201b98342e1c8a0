const PERIOD_NAMES = { yearly: 'year', weekly: 'week' };

export const PLAN_NAMES = { yearly: 'Yearly', weekly: 'Weekly' };

/** Formats the billed amount of `plan`: "$39.99 a year". */
export function formatPlanPrice(plan) {
  return `${plan.priceText} a ${PERIOD_NAMES[plan.id]}`;
}
