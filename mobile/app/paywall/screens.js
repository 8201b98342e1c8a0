import { PaywallScreen } from './PaywallScreen';

export const PAYWALL_SCREENS = [
  { name: 'Paywall', component: PaywallScreen, options: { animation: 'slide_from_bottom' } },
];
