import { getCalendars, getLocales } from 'expo-localization';
import { Linking } from 'react-native';

export function createDevice() {
  return {
    getLocale: () => getLocales()[0].languageTag,
    getCurrency: () => getLocales()[0].currencyCode,
    getTimeZone: () => getCalendars()[0].timeZone,
    openAppSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
  };
}
