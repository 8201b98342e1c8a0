import { Circle, HStack, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  offset,
  padding,
  shapes,
} from '@expo/ui/swift-ui/modifiers';

/**
 * The small and medium widgets. The "widget" directive compiles this function to a string that the widget
 * extension evaluates with only the imports above in scope, so its colors and helpers are declared inside it.
 */
export const StreakWidget = (props, environment) => {
  'widget';

  const colors = { brand: '#FFDE1A', onBrand: '#14231A', brandGreen: '#14532D', white: '#FFFFFF' };
  // WidgetKit passes no props to the placeholder.
  const cleanDays = props.cleanDays ?? '0';
  const cleanDaysLabel = props.cleanDaysLabel ?? 'clean days';
  const moneyKept = props.moneyKept ?? '0';
  // A tinted home screen draws every fill in one color, which would hide the text on the pill and the logo.
  const isFullColor = environment.widgetRenderingMode === 'fullColor';

  function renderText(text, size, weight, color) {
    const textFont = font({ size, weight, design: 'rounded' });
    return (
      <Text modifiers={[textFont, foregroundStyle(color), lineLimit(1), minimumScaleFactor(0.4)]}>
        {text}
      </Text>
    );
  }

  function renderDisc(size, color, x, y) {
    return (
      <Circle modifiers={[foregroundStyle(color), frame({ width: size, height: size }), offset({ x, y })]} />
    );
  }

  if (environment.widgetFamily === 'systemSmall') {
    return (
      <HStack spacing={0} modifiers={[containerBackground(colors.brandGreen, 'widget')]}>
        <VStack alignment="leading" spacing={0}>
          {renderText(cleanDays, 48, 'heavy', colors.brand)}
          {renderText(cleanDaysLabel, 15, 'semibold', colors.white)}
          <Spacer minLength={0} />
          {renderText(`${moneyKept} kept`, 17, 'bold', colors.white)}
        </VStack>
        <Spacer minLength={0} />
      </HStack>
    );
  }

  const pillModifiers = [
    padding({ horizontal: 12, vertical: 7 }),
    background(colors.white, shapes.capsule()),
  ];
  return (
    <HStack alignment="top" modifiers={[containerBackground(colors.brand, 'widget')]}>
      <VStack alignment="leading" spacing={0}>
        {renderText('Money kept', 15, 'semibold', colors.onBrand)}
        {renderText(moneyKept, 48, 'heavy', colors.onBrand)}
        <Spacer minLength={0} />
        <HStack modifiers={isFullColor ? pillModifiers : []}>
          {renderText(`${cleanDays} ${cleanDaysLabel}`, 13, 'semibold', colors.onBrand)}
        </HStack>
      </VStack>
      <Spacer minLength={0} />
      {isFullColor && (
        <ZStack modifiers={[accessibilityHidden()]}>
          {renderDisc(34, colors.brandGreen, 0, 0)}
          {renderDisc(27, colors.brand, 0, 0)}
          {renderDisc(24, colors.brandGreen, 0, 0)}
          {renderText('D', 16, 'heavy', colors.brand)}
          {renderDisc(10, colors.brand, 10, -14)}
          {renderDisc(10, colors.brand, 15, -8)}
        </ZStack>
      )}
    </HStack>
  );
};
