import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

// The glyph templates do not include this weight.
const FONT_PATH = fileURLToPath(
  import.meta.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
);
const MARGIN = 40;

export function createBlankImage(width, height, background = 'white') {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Returns a PNG with one line for each Pango markup string. The first line's ink starts at (40, 40). */
export function renderTextImage(
  lines,
  { width = 640, fontSize = 36, lineHeight = 2 * fontSize, color = 'black', background } = {},
) {
  const overlays = lines.map((markup, index) => {
    const text = `<span foreground="${color}">${markup}</span>`;
    return {
      input: { text: { text, font: `Inter Medium ${fontSize}`, fontfile: FONT_PATH, rgba: true } },
      left: MARGIN,
      top: MARGIN + index * lineHeight,
    };
  });
  const height = MARGIN + lines.length * lineHeight;
  return createBlankImage(width, height, background).composite(overlays).png().toBuffer();
}
