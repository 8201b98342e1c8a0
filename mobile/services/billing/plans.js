/**
 * The product id of each plan, in paywall order and equal in both stores. Play purchases do not name their
 * base plan, so each plan is a product of its own.
 */
export const PRODUCT_IDS = { yearly: 'doughkeep_plus_yearly', weekly: 'doughkeep_plus_weekly' };

export const INACTIVE_ENTITLEMENT = { active: false, plan: null, expires_at: null };

const DAYS_BY_DESIGNATOR = { D: 1, W: 7, M: 30, Y: 365 };

/** Converts an ISO 8601 period such as "P1W" or "P4W2D" to days. */
export function countPeriodDays(period) {
  return [...period.matchAll(/(\d+)([DWMY])/g)].reduce(
    (dayCount, [, count, designator]) => dayCount + Number(count) * DAYS_BY_DESIGNATOR[designator],
    0,
  );
}
