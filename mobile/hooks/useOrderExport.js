import { formatOrdersCsv } from '@doughkeep/core/orderFiles';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';

/** `exportOrders` hands every order to the share sheet as a CSV file. */
export function useOrderExport() {
  const { sharing } = useServices();
  const orders = useAppStore((state) => state.orders);
  const currency = useAppStore((state) => state.profile.currency);
  const today = useAppStore((state) => state.today);

  function exportOrders() {
    return sharing.shareCsv({
      fileName: `doughkeep-orders-${today}.csv`,
      text: formatOrdersCsv(orders, currency),
    });
  }

  return { orderCount: orders.length, exportOrders };
}
