export function getOrderTitle({ restaurant, source }) {
  return restaurant ?? (source === 'checkin' ? 'Check-in order' : 'Delivery order');
}

/** Joins the known `details` of an order into one line. */
export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

/** Describes the date and cuisine of `order`, and on a second line its known fees and tip. */
export function describeOrder({ cuisine, fees, tips }, dateText, formatAmount) {
  const extras = joinDetails(
    fees > 0 && `${formatAmount(fees)} fees`,
    tips > 0 && `${formatAmount(tips)} tip`,
  );
  return `${joinDetails(dateText, cuisine)}\n${extras}`.trim();
}
