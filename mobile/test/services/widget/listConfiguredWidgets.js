import getAppConfig from '@/app.config';

/** Lists the widget names that app.config.js passes to the config plugin `pluginName`. */
export function listConfiguredWidgets(pluginName) {
  const [, { widgets }] = getAppConfig().plugins.find((plugin) => plugin[0] === pluginName);
  return widgets.map((widget) => widget.name);
}
