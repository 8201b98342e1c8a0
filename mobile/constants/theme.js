/** Design tokens. LOOK.md explains where each one is used. */

const FIXED_COLORS = {
  brand: '#FFDE1A',
  onBrand: '#14231A',
  brandGreen: '#14532D',
  peach: '#FFCDB2',
  lavender: '#D9CFFF',
  violet: '#6C5CE7',
  white: '#FFFFFF',
  backdrop: 'rgba(8, 14, 10, 0.55)',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#FFFFFF',
  surface: '#F4F6F3',
  border: '#E3E7E2',
  disc: '#FFFFFF',
  track: 'rgba(20, 35, 26, 0.1)',
  text: '#14231A',
  textMuted: '#55615A',
  primary: '#14532D',
  onPrimary: '#FFFFFF',
  success: '#2E7D32',
  warning: '#B45309',
  danger: '#C62828',
  accent: '#9BE8F0',
  tintBlue: '#E3F2FD',
  tintGreen: '#E8F5E9',
  tintOrange: '#FFF3E0',
  tintPurple: '#F3E5F5',
  tintRed: '#FFEBEE',
};

export const DARK_COLORS = {
  ...FIXED_COLORS,
  background: '#101813',
  surface: '#1B261F',
  border: '#2C3A31',
  disc: 'rgba(242, 245, 241, 0.2)',
  track: 'rgba(242, 245, 241, 0.14)',
  text: '#F2F5F1',
  textMuted: '#A9B5AD',
  primary: '#7BD88F',
  onPrimary: '#101813',
  success: '#7BD88F',
  warning: '#FFB74D',
  danger: '#FF8A80',
  accent: '#12454B',
  tintBlue: '#172A3A',
  tintGreen: '#182E1E',
  tintOrange: '#33291A',
  tintPurple: '#2D2033',
  tintRed: '#382024',
};

const TINTS = ['tintBlue', 'tintGreen', 'tintOrange', 'tintPurple', 'tintRed'];

/** Returns the pastel color token for the list row at `rowIndex`. */
export function getTint(rowIndex) {
  return TINTS[rowIndex % TINTS.length];
}

export const FONTS = {
  heading: 'Poppins_700Bold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.heading, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.heading, fontSize: 24, lineHeight: 32, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.heading, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
};

export const SPACING = { page: 20, card: 16, gap: 12 };

export const RADII = { field: 16, card: 20, sheet: 28, pill: 999 };

export const SIZES = { button: 54, touchTarget: 44 };
