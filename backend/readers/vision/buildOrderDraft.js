import { findDate, findTime } from '@doughkeep/core/dateText';
import { isSupportedCurrency, sumAmounts } from '@doughkeep/core/money';
import { MAX_RESTAURANT_LENGTH } from '@doughkeep/core/orders';
import { findPrice } from '../parser/index.js';

/** Converts one order of the ORDERS_PROMPT output to the draft that `buildOrders` takes. */
export function buildOrderDraft(printedOrder, profileCurrency) {
  const totalPrice = findPrice(printedOrder.total_text ?? '', profileCurrency);
  const currency = totalPrice?.currency ?? profileCurrency;
  const amountCurrency = isSupportedCurrency(currency) ? currency : profileCurrency;
  const findAmount = (text) => findPrice(text ?? '', amountCurrency)?.amount ?? null;
  const dateText = printedOrder.date_text ?? '';

  return {
    restaurant: printedOrder.restaurant?.trim().slice(0, MAX_RESTAURANT_LENGTH) || null,
    itemNames: printedOrder.item_names,
    printedDate: findDate(dateText),
    time: findTime(dateText)?.time ?? null,
    currency,
    total: totalPrice?.amount ?? null,
    foodAmount: findAmount(printedOrder.subtotal_text),
    fees: printedOrder.fee_texts.length > 0 ? sumAmounts(printedOrder.fee_texts.map(findAmount)) : null,
    tips: findAmount(printedOrder.tip_text),
    isCancelled: printedOrder.is_cancelled,
    warnings: printedOrder.is_cut_off ? ['cut_off'] : [],
  };
}
