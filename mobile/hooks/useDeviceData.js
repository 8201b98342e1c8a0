import { useAppStore } from '@/context/StoreContext';

/** Returns the device's fields that a comparison with a backup shows, and whether a restore replaces any. */
export function useDeviceData() {
  const fields = useAppStore(({ profile, orders, checkIns, goals }) => ({
    profile,
    orders,
    checkIns,
    goals,
  }));
  const hasEstimate = useAppStore((state) => state.estimate !== null);
  const recordCount = fields.orders.length + fields.checkIns.length + fields.goals.length;
  return { deviceFields: fields, hasDeviceData: hasEstimate || recordCount > 0 };
}
