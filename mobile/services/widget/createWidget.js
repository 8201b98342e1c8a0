import { Platform } from 'react-native';

/**
 * @typedef {{ cleanDays: string, cleanDaysLabel: string, moneyKept: string }} WidgetContent
 *   Formatted text, such as "23", "clean days" and "$460".
 *
 * @typedef {object} Widget
 * @property {(content: WidgetContent) => Promise<void>} updateWidget
 * @property {(loadContent: () => Promise<WidgetContent>) => void} registerContentLoader Supplies the content
 *   when the launcher redraws a widget with the app closed. The entry file calls this at module scope.
 */

/** @type {() => Widget} */
export const createWidget = Platform.select({
  ios: () => require('./createIosWidget').createIosWidget(),
  android: () => require('./createAndroidWidget').createAndroidWidget(),
});
