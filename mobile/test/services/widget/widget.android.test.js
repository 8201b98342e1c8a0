import { AppRegistry, NativeModules } from 'react-native';
import { createWidget } from '@/services/widget/createWidget';
import { listConfiguredWidgets } from './listConfiguredWidgets';

const CONTENT = { cleanDays: '23', cleanDaysLabel: 'clean days', moneyKept: '$460' };
const drawnTrees = new Map();

// The library's own JavaScript builds the view trees and passes them to this native module.
NativeModules.AndroidWidget = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1 }],
  drawWidgetById: (trees, widgetName) => drawnTrees.set(widgetName, trees.light),
};

function listTexts(tree) {
  return tree.type === 'TextWidget' ? [tree.props.text] : tree.children.flatMap(listTexts);
}

function runHeadlessTask(widgetAction, loadContent) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  createWidget().registerContentLoader(loadContent);
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  return getTask()({ widgetAction, widgetName: 'CleanDaysWidget', widgetId: 1 });
}

beforeEach(() => drawnTrees.clear());

test('updateWidget draws every widget in app.config.js', async () => {
  await createWidget().updateWidget(CONTENT);

  expect([...drawnTrees.keys()]).toEqual(listConfiguredWidgets('react-native-android-widget'));
});

test.each([
  ['CleanDaysWidget', ['23', 'clean days', '$460 kept']],
  ['MoneyKeptWidget', ['Money kept', '$460', '23 clean days']],
])('%s shows %j', async (widgetName, expectedTexts) => {
  await createWidget().updateWidget(CONTENT);

  expect(listTexts(drawnTrees.get(widgetName))).toEqual(expectedTexts);
});

test('a widget is one labelled target that opens the app', async () => {
  await createWidget().updateWidget(CONTENT);

  expect(drawnTrees.get('CleanDaysWidget').props).toMatchObject({
    clickAction: 'OPEN_APP',
    accessibilityLabel: '23 clean days, $460 kept',
  });
});

test.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'])(
  '%s draws the loaded content',
  async (widgetAction) => {
    await runHeadlessTask(widgetAction, async () => CONTENT);

    expect(listTexts(drawnTrees.get('CleanDaysWidget'))).toEqual(['23', 'clean days', '$460 kept']);
  },
);

test('WIDGET_DELETED loads no content', async () => {
  const loadContent = jest.fn();

  await runHeadlessTask('WIDGET_DELETED', loadContent);

  expect(loadContent).not.toHaveBeenCalled();
});
