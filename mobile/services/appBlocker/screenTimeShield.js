import { UIBlurEffectStyle, updateShield } from 'react-native-device-activity';
import { LIGHT_COLORS } from '@/constants/theme';

function toShieldColor(hexColor) {
  const [red, green, blue] = hexColor.match(/\w{2}/g).map((hexByte) => parseInt(hexByte, 16));
  return { red, green, blue };
}

/** Sets the page that iOS shows instead of a blocked app. UserDefaults stores it and crashes on null. */
export function configureShield({ title, body }) {
  updateShield(
    {
      // iOS blends backgroundColor with this material, which would darken the yellow in dark mode.
      backgroundBlurStyle: UIBlurEffectStyle.extraLight,
      backgroundColor: toShieldColor(LIGHT_COLORS.brand),
      iconSystemName: 'lock.circle.fill',
      iconTint: toShieldColor(LIGHT_COLORS.primary),
      title,
      titleColor: toShieldColor(LIGHT_COLORS.onBrand),
      subtitle: body,
      subtitleColor: toShieldColor(LIGHT_COLORS.onBrand),
      primaryButtonLabel: 'Close',
      primaryButtonLabelColor: toShieldColor(LIGHT_COLORS.onPrimary),
      primaryButtonBackgroundColor: toShieldColor(LIGHT_COLORS.primary),
    },
    { primary: { behavior: 'close' } },
  );
}
