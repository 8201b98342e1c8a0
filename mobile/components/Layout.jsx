import { Children } from 'react';
import { View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useHasLargeText } from './useHasLargeText';

/** Lays its children out from top to bottom. */
export function Column({ gap = SPACING.gap, align, justify, flex, style, ...viewProps }) {
  return <View style={[{ gap, alignItems: align, justifyContent: justify, flex }, style]} {...viewProps} />;
}

/** Lays its children out side by side, centered vertically. */
export function Row({ align = 'center', wrap = false, style, ...columnProps }) {
  const rowStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[rowStyle, style]} {...columnProps} />;
}

/** Gives its children equal widths, and stacks them instead when large text would not fit side by side. */
export function EqualRow({ children, ...rowProps }) {
  const hasLargeText = useHasLargeText();
  if (hasLargeText) return <Column {...rowProps}>{children}</Column>;

  return (
    <Row align="stretch" {...rowProps}>
      {Children.toArray(children).map((child) => (
        <Column key={child.key} flex={1}>
          {child}
        </Column>
      ))}
    </Row>
  );
}
