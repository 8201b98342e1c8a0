// Redraws readers/ocr/symbols/glyphTemplates.png. Run it after changing TEMPLATE_CHARACTERS or FONTS:
//   node backend/dev/renderGlyphTemplates.js
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import escapeHtml from 'escape-html';
import sharp from 'sharp';
import { launchOptions } from '../../e2e/chromium.js';
import { CELL_SIZE, TEMPLATE_CHARACTERS, TEMPLATES_PATH } from '../readers/ocr/symbols/glyphTemplates.js';

const FONT_SIZE = 32;

/** The files of each font. The first font has every symbol, and fills in where another lacks one. */
const FONTS = [
  ...['Inter', 'Poppins'].flatMap((family) =>
    ['400Regular', '700Bold'].map((style) => [
      `@expo-google-fonts/${family.toLowerCase()}/${style}/${family}_${style}.ttf`,
    ]),
  ),
  ...['roboto', 'nunito', 'lora'].flatMap((family) =>
    [400, 700].map((weight) =>
      ['latin', 'latin-ext'].map(
        (subset) => `@fontsource/${family}/files/${family}-${subset}-${weight}-normal.woff2`,
      ),
    ),
  ),
];

function renderFontFace(file, fontIndex) {
  const data = readFileSync(new URL(import.meta.resolve(file)), 'base64');
  return `@font-face { font-family: font${fontIndex}; src: url(data:;base64,${data}) }`;
}

function renderRow(files, fontIndex) {
  const cells = TEMPLATE_CHARACTERS.map((text) => `<span style="flex: 1">${escapeHtml(text)}</span>`);
  return `
    <style>${files.map((file) => renderFontFace(file, fontIndex)).join('')}</style>
    <div style="display: flex; height: ${CELL_SIZE}px; font: ${FONT_SIZE}px/${CELL_SIZE}px font${fontIndex}, font0">
      ${cells.join('')}
    </div>`;
}

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({
  viewport: { width: TEMPLATE_CHARACTERS.length * CELL_SIZE, height: FONTS.length * CELL_SIZE },
});
await page.setContent(`
  <body style="margin: 0; background: black; color: white; text-align: center">
    ${FONTS.map(renderRow).join('')}
  </body>`);
await sharp(await page.screenshot())
  .greyscale()
  .png({ colours: 16, dither: 0 })
  .toFile(TEMPLATES_PATH);
await browser.close();
