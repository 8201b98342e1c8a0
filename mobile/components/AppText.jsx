import { Text } from 'react-native';
import { TEXT_STYLES } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

// Headings are already large. Scaling them as far as body text would break words across lines.
const MAX_FONT_SCALES = { display: 1.3, title: 1.5 };
const DEFAULT_MAX_FONT_SCALE = 2;

/** Text in a `variant` of TEXT_STYLES and a theme `color` token. */
export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}

/** Text that screen readers list as a heading. */
export function Heading({ variant = 'heading', ...textProps }) {
  return <AppText role="heading" variant={variant} {...textProps} />;
}
