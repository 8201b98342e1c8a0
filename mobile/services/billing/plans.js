/**
 * The product id of each plan, in paywall order and equal in both stores. Play purchases do not name their
 * base plan, so each plan is a product of its own.
 */
export const PRODUCT_IDS = { yearly: 'doughkeep_plus_yearly', weekly: 'doughkeep_plus_weekly' };

export const INACTIVE_ENTITLEMENT = { active: false, plan: null, expires_at: null };
