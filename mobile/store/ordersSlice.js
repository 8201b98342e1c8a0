import { convertOrderAmounts, orderSchema } from '@doughkeep/core/orders';
import { z } from 'zod';

export const ordersSlice = {
  // New orders are appended, so that a save rewrites only the last chunk.
  schemas: { orders: z.array(orderSchema) },

  createInitialState: () => ({ orders: [] }),

  createActions: ({ set }) => ({
    updateOrder(orderId, changes) {
      set(({ orders }) => ({
        orders: orders.map((order) => (order.id === orderId ? { ...order, ...changes } : order)),
      }));
    },

    deleteOrder(orderId) {
      set(({ orders }) => ({ orders: orders.filter((order) => order.id !== orderId) }));
    },
  }),

  convertAmounts: ({ orders }, convert) => ({
    orders: orders.map((order) => convertOrderAmounts(order, convert)),
  }),
};
