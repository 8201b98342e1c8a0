import { AppText } from './AppText';

/** Small print beside a fixed button. It scales less than other text, to leave room for the content. */
export function FooterCaption(textProps) {
  return (
    <AppText variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.4} {...textProps} />
  );
}
