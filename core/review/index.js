export * from './applyReview.js';
export * from './assumedYears.js';
export * from './buildReview.js';
export * from './draftEdits.js';
export * from './draftOrders.js';
export * from './groupReviewRows.js';
export * from './orderForm.js';
export * from './restaurantKey.js';
