import { CreditsScreen } from './CreditsScreen';
import { PrivacyScreen, TermsScreen } from './LegalScreens';
import { SettingsScreen } from './SettingsScreen';

export const SETTINGS_SCREENS = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'Terms', component: TermsScreen },
  { name: 'Credits', component: CreditsScreen },
];
