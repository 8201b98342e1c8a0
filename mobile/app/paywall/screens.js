export const PAYWALL_SCREENS = [];
