import { captureScreen } from '../support/captureScreen.js';
import { enterText, pressControl } from '../support/openApp.js';

function captureTab(name, tab, scenario, prepare) {
  captureScreen(name, { scenario, route: 'Spending', params: { tab }, prepare });
}

function scrollToText(page, text) {
  return page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

captureTab('spending-insights-all-time', 'insights', 'itemized-history');
captureTab('spending-insights-this-month', 'insights', 'relapse', (page) =>
  pressControl(page, 'This month', 'radio'),
);
captureTab('spending-insights-empty-period', 'insights', 'short-history', (page) =>
  pressControl(page, 'This year', 'radio'),
);
captureTab('spending-insights-estimate', 'insights', 'estimate');
captureTab('spending-insights-logged', 'insights', 'estimate-and-order');
captureTab('spending-insights-large', 'insights', 'large-spending');
captureTab('spending-insights-restaurants', 'insights', 'large-spending', (page) =>
  scrollToText(page, 'Most ordered'),
);
captureTab('spending-insights-no-data', 'insights', 'onboarded');

captureTab('spending-orders-list', 'orders', 'relapse');
captureTab('spending-orders-large', 'orders', 'large-spending');
captureTab('spending-orders-no-match', 'orders', 'history', (page) =>
  enterText(page, 'Search orders', 'fondue'),
);
captureTab('spending-orders-edit-check-in', 'orders', 'relapse', (page) =>
  page.getByText('Check-in order').click(),
);
captureTab('spending-orders-empty', 'orders', 'estimate');

captureTab('spending-calendar-relapse', 'calendar', 'relapse');
captureTab('spending-calendar-large', 'calendar', 'large-savings', (page) =>
  pressControl(page, 'Previous month'),
);
captureTab('spending-calendar-empty', 'calendar', 'estimate');
