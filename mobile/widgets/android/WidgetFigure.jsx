'use no memo';

import { TextWidget } from 'react-native-android-widget';
import { FONTS } from '@/constants/theme';

/** One line of heading text that shrinks to fit its parent's width and `height`. */
export function WidgetFigure({ text, color, fontSize, height }) {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      style={{
        width: 'match_parent',
        height,
        color,
        fontSize,
        fontFamily: FONTS.heading,
        adjustsFontSizeToFit: true,
      }}
    />
  );
}
