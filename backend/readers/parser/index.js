export { buildOrders } from './buildOrders.js';
export { parseScreenshot } from './parseScreenshot.js';
export { findPrice } from './text/findPrices.js';
