import { createLogoSvg } from '@doughkeep/core/brand';
import { SvgXml } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';
import { Row } from './Layout';

/** The coin beside the app's name: green in the light scheme and yellow in the dark one. */
export function Logo({ size = 30 }) {
  const { colors, isDark } = useTheme();
  const xml = isDark
    ? createLogoSvg(colors.brand, colors.brandGreen)
    : createLogoSvg(colors.brandGreen, colors.brand);
  return (
    <Row gap={8}>
      <SvgXml xml={xml} width={size} height={size} />
      <AppText variant="heading" color={isDark ? 'white' : 'brandGreen'} allowFontScaling={false}>
        Doughkeep
      </AppText>
    </Row>
  );
}
