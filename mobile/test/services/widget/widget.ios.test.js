import { runInNewContext } from 'node:vm';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget as createExpoWidget } from 'expo-widgets';
import { createWidget } from '@/services/widget/createWidget';
import { listConfiguredWidgets } from './listConfiguredWidgets';

const mockUpdateSnapshot = jest.fn();
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateSnapshot: mockUpdateSnapshot })) }));
jest.mock('@expo/ui/swift-ui', () => ({}));

const CONTENT = { cleanDays: '23', cleanDaysLabel: 'clean days', moneyKept: '$460' };
const VIEW_NAMES = ['Circle', 'HStack', 'Spacer', 'Text', 'VStack', 'ZStack'];

function createNode(type, props) {
  return { type, props };
}

/** Evaluates the compiled layout as the widget extension does: without the app's modules or Babel's helpers. */
function evaluateLayout(props, environment) {
  createWidget();
  const [, layoutSource] = createExpoWidget.mock.lastCall;
  const renderLayout = runInNewContext(`(${layoutSource})`, {
    ...modifiers,
    ...Object.fromEntries(VIEW_NAMES.map((viewName) => [viewName, viewName])),
    _jsx: createNode,
    _jsxs: createNode,
  });
  return renderLayout(props, { widgetRenderingMode: 'fullColor', ...environment });
}

function listTexts(node) {
  if (node.type === 'Text') return [node.props.children];
  return [node.props.children].flat().filter(Boolean).flatMap(listTexts);
}

test('createWidget stores the layout under the name in app.config.js', () => {
  createWidget();
  const [widgetName] = createExpoWidget.mock.lastCall;

  expect([widgetName]).toEqual(listConfiguredWidgets('expo-widgets'));
});

test('updateWidget stores the content as the snapshot', async () => {
  await createWidget().updateWidget(CONTENT);

  expect(mockUpdateSnapshot).toHaveBeenCalledWith(CONTENT);
});

test.each([
  ['systemSmall', ['23', 'clean days', '$460 kept']],
  ['systemMedium', ['Money kept', '$460', '23 clean days', 'D']],
])('the %s layout shows %j', (widgetFamily, expectedTexts) => {
  expect(listTexts(evaluateLayout(CONTENT, { widgetFamily }))).toEqual(expectedTexts);
});

test('the layout shows zeros for empty props', () => {
  expect(listTexts(evaluateLayout({}, { widgetFamily: 'systemSmall' }))).toEqual([
    '0',
    'clean days',
    '0 kept',
  ]);
});

test.each(['systemSmall', 'systemMedium'])('the %s layout sets the container background', (widgetFamily) => {
  expect(evaluateLayout(CONTENT, { widgetFamily }).props.modifiers).toEqual([
    expect.objectContaining({ $type: 'containerBackground', container: 'widget' }),
  ]);
});

test('the accented rendering mode omits the logo', () => {
  const layout = evaluateLayout(CONTENT, { widgetFamily: 'systemMedium', widgetRenderingMode: 'accented' });

  expect(listTexts(layout)).toEqual(['Money kept', '$460', '23 clean days']);
});
