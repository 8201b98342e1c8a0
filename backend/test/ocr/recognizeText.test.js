import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { createTextRecognizer } from '../../readers/ocr/createTextRecognizer.js';
import { createBlankImage, renderTextImage } from '../support/renderTextImage.js';

const { recognizeText } = await createTextRecognizer();

const ORDER_LINES = ['Golden Wok', 'Dec 22, 2026 at 11:41 PM', 'Total $33.45'];

async function readTextBoxes(image) {
  return (await recognizeText(image)).textBoxes;
}

async function readTexts(image) {
  return (await readTextBoxes(image)).map(({ text }) => text);
}

async function coverRows(image, { top, height }) {
  const input = await createBlankImage(640, height).png().toBuffer();
  return sharp(image)
    .composite([{ input, left: 0, top }])
    .toBuffer();
}

const STYLES = {
  'black text on white': {},
  'gray text in dark mode': { color: '#999999', background: '#121212' },
  'white text on an orange background': { color: 'white', background: '#e8541d' },
  'black text on a transparent background': { background: 'transparent' },
  'white text on a transparent background': { color: 'white', background: 'transparent' },
  '12-pixel text in a 320-pixel image': { width: 320, fontSize: 12 },
  '15-pixel text in a 1920-pixel landscape image': { width: 1920, fontSize: 15 },
  '72-pixel text': { width: 1080, fontSize: 72 },
};

for (const [description, style] of Object.entries(STYLES)) {
  test(`recognizeText reads ${description}`, async () => {
    assert.deepEqual(await readTexts(await renderTextImage(ORDER_LINES, style)), ORDER_LINES);
  });
}

test('recognizeText applies the EXIF orientation', async () => {
  const upright = await renderTextImage(ORDER_LINES);
  const rotated = await sharp(upright).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  assert.deepEqual(await readTexts(rotated), ORDER_LINES);
});

test('recognizeText returns each line of a 10,000-pixel capture once', async () => {
  const lines = Array.from({ length: 70 }, (_, index) => `$${index + 10}.25`);
  const image = await renderTextImage(lines, { width: 1080, fontSize: 42, lineHeight: 143 });

  assert.deepEqual(await readTexts(image), lines);
});

test('recognizeText keeps the currency symbol of each line in a mixed list', async () => {
  const lines = ['$12.50', '£87.85', '€9.40', '23,50 €', '₹536', '₹1,496.55', '₩18,000', '₺249,90', '$7.20'];

  assert.deepEqual(await readTexts(await renderTextImage(lines)), lines);
});

test('recognizeText adds no currency symbol to digits and letters that resemble one', async () => {
  const lines = ['3536', '7256', 'R249', 'E14 5AB', 'Rp68.000', 'AED 45.00', '6 Feb'];

  assert.deepEqual(await readTexts(await renderTextImage(lines)), lines);
});

test('recognizeText tells a repeated label from a similar one', async () => {
  const lines = ['Reorder', 'Reordor', 'Reorder'];

  assert.deepEqual(await readTexts(await renderTextImage(lines)), lines);
});

test('recognizeText restores umlauts', async () => {
  const lines = ['Döner Haus', 'Bäckerei Müller', 'Hans im Glück'];

  assert.deepEqual(await readTexts(await renderTextImage(lines)), lines);
});

test('recognizeText reads no question mark for an umlaut at the end of a word', async () => {
  const lines = ['Malmö Kebab', 'Levant Töölö'];

  assert.deepEqual(await readTexts(await renderTextImage(lines)), lines);
});

test('recognizeText adds no umlaut to a vowel under overhanging letters', async () => {
  const image = await renderTextImage(['<span letter_spacing="-1000">SUBWAY</span>']);

  assert.deepEqual(await readTexts(image), ['SUBWAY']);
});

test('recognizeText omits a struck-through price', async () => {
  const image = await renderTextImage(['<s>£24.70</s> £23.09']);

  assert.deepEqual(await readTexts(image), ['£23.09']);
});

test('recognizeText omits a faint struck-through price beside black text', async () => {
  const image = await renderTextImage(['<span foreground="#aaaaaa"><s>$2.99</s></span> FREE']);

  assert.deepEqual(await readTexts(image), ['FREE']);
});

test('recognizeText reads a light gray date on the same line as black text', async () => {
  const image = await renderTextImage(['<span foreground="#d0d0d0">Dec 14 2026</span>  Delivered']);

  assert.deepEqual(await readTexts(image), ['Dec 14 2026 Delivered']);
});

test('recognizeText keeps an underlined price', async () => {
  assert.deepEqual(await readTexts(await renderTextImage(['<u>$24.70</u>'])), ['$24.70']);
});

test('recognizeText keeps fours whose crossbars touch', async () => {
  const image = await renderTextImage(['$67.<span letter_spacing="-4000">44</span>']);

  assert.deepEqual(await readTexts(image), ['$67.44']);
});

for (const [edge, rows] of Object.entries({ top: { top: 0, height: 50 }, bottom: { top: 64, height: 30 } })) {
  test(`recognizeText sets isCutOff only on the line whose ${edge} is covered`, async () => {
    const image = await renderTextImage(['4 items for $23.80', '2 items for $45.90']);
    const textBoxes = await readTextBoxes(await coverRows(image, rows));

    assert.deepEqual(
      textBoxes.map(({ isCutOff }) => isCutOff),
      [true, false],
    );
  });
}

test('recognizeText does not set isCutOff on a line of two font sizes', async () => {
  const image = await renderTextImage(['<span size="75%">22/12/2026</span> Delivered']);

  assert.deepEqual(
    (await readTextBoxes(image)).map(({ isCutOff }) => isCutOff),
    [false],
  );
});

test('recognizeText starts a text box within 1 pixel of its ink', async () => {
  const [{ left, top }] = await readTextBoxes(await renderTextImage(['Burger King']));

  assert.ok(Math.abs(left - 40) <= 1 && Math.abs(top - 40) <= 1, `received left=${left}, top=${top}`);
});

test('recognizeText reports a lower contrast for gray text than for black', async () => {
  const image = await renderTextImage(['Golden Wok', '<span foreground="#999999">Delivered</span>']);
  const textBoxes = await readTextBoxes(image);

  assert.deepEqual(
    textBoxes.map(({ contrast }) => contrast),
    [1, 0.4],
  );
});

test('recognizeText returns no text boxes for a blank image', async () => {
  assert.deepEqual(await readTextBoxes(await createBlankImage(1080, 2340).png().toBuffer()), []);
});
