import { createWidget } from 'expo-widgets';
import { StreakWidget } from '@/widgets/ios/StreakWidget';

export function createIosWidget() {
  // The name matches the widget declared in app.config.js.
  const widget = createWidget('StreakWidget', StreakWidget);

  return {
    updateWidget: async (content) => widget.updateSnapshot(content),
    // WidgetKit redraws from the stored snapshot and never starts the app.
    registerContentLoader() {},
  };
}
