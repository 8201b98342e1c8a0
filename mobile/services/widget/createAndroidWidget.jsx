import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { CleanDaysWidget } from '@/widgets/android/CleanDaysWidget';
import { MoneyKeptWidget } from '@/widgets/android/MoneyKeptWidget';

// The keys match the widgets declared in app.config.js.
const WIDGET_COMPONENTS = { CleanDaysWidget, MoneyKeptWidget };
const REDRAW_ACTIONS = ['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'];

function createWidgetElement(widgetName, content) {
  const WidgetComponent = WIDGET_COMPONENTS[widgetName];
  return <WidgetComponent {...content} />;
}

async function updateWidget(content) {
  for (const widgetName of Object.keys(WIDGET_COMPONENTS)) {
    await requestWidgetUpdate({ widgetName, renderWidget: () => createWidgetElement(widgetName, content) });
  }
}

function registerContentLoader(loadContent) {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (!REDRAW_ACTIONS.includes(widgetAction)) return;
    renderWidget(createWidgetElement(widgetInfo.widgetName, await loadContent()));
  });
}

export function createAndroidWidget() {
  return { updateWidget, registerContentLoader };
}
