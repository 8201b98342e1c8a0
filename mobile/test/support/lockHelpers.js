import { flushPromises } from './launchStore';

/** The end of the block in the "block" scenario. */
export const BLOCK_END = '2027-01-16T00:30:00.000Z';

function readDeliveryAccess({ appBlocker }) {
  return {
    isAppBlocked: appBlocker.isAppBlocked('com.dd.doordash'),
    isWebsiteBlocked: appBlocker.isWebsiteBlocked('https://www.doordash.com/store'),
  };
}

export function expectLockedUntil(services, expectedDeadline) {
  expect(readDeliveryAccess(services)).toEqual({ isAppBlocked: true, isWebsiteBlocked: true });
  expect(services.appBlocker.getLock().deadline).toBe(expectedDeadline);
}

export function expectUnlocked(services) {
  expect(readDeliveryAccess(services)).toEqual({ isAppBlocked: false, isWebsiteBlocked: false });
}

export function enterForeground(services) {
  services.lifecycle.enterForeground();
  return flushPromises();
}
