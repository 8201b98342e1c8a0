/** Mirrors the clock and the network in the store, so that screens and effects react to them. */
import { toLocalDate } from '@doughkeep/core/dates';

function readClock(clock) {
  const now = clock.getNow();
  return { now, today: toLocalDate(now) };
}

export const deviceSlice = {
  createInitialState: ({ clock, device, network }) => ({
    ...readClock(clock),
    locale: device.getLocale(),
    isOnline: network.isOnline(),
  }),

  startEffects({ store, services: { clock, lifecycle, network } }) {
    function refreshDeviceState() {
      store.setState({ ...readClock(clock), isOnline: network.isOnline() });
    }

    refreshDeviceState();
    return [
      clock.subscribeToTicks(refreshDeviceState),
      network.subscribeToChanges(refreshDeviceState),
      lifecycle.subscribeToForeground(refreshDeviceState),
    ];
  },
};
