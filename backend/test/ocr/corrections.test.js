import assert from 'node:assert/strict';
import { test } from 'node:test';
import { joinCharacters } from '../../readers/ocr/recognition/characters.js';
import { decodeImage } from '../../readers/ocr/recognition/decodeImage.js';
import { extractLines } from '../../readers/ocr/recognition/extractLines.js';
import { flagGlyphMismatches } from '../../readers/ocr/recognition/flagGlyphMismatches.js';
import { resolveHomoglyphs } from '../../readers/ocr/recognition/resolveHomoglyphs.js';
import { restoreSpaces } from '../../readers/ocr/recognition/restoreSpaces.js';
import { loadGlyphTemplates } from '../../readers/ocr/symbols/glyphTemplates.js';
import { restoreCurrencySymbols } from '../../readers/ocr/symbols/restoreCurrencySymbols.js';
import { renderTextImage } from '../support/renderTextImage.js';

const glyphTemplates = await loadGlyphTemplates();

const FIRST_LINE_REGION = { left: 40, top: 47, right: 600, bottom: 63 };

/** Renders `text` and pairs its glyphs with `modelOutput`: one character a glyph, or "_" for a skipped one. */
async function createMisreadLine(text, modelOutput) {
  const bitmap = await decodeImage(await renderTextImage([text]));
  const [line] = extractLines(bitmap, [FIRST_LINE_REGION]);
  const characters = line.glyphs
    .map((glyph, index) => ({ text: modelOutput[index], glyph, confidence: 1, hasSpaceBefore: false }))
    .filter((character) => character.text !== '_');
  return { characters, line };
}

for (const [text, modelOutput] of [
  ['₹536', '3536'],
  ['₹536', '7536'],
  ['₹536', '_536'],
  ['£87.85', 'f87.85'],
  ['£87.85', '$87.85'],
  ['5,99€', '5,996'],
]) {
  test(`restoreCurrencySymbols corrects ${modelOutput} to ${text}`, async () => {
    const { characters, line } = await createMisreadLine(text, modelOutput);

    assert.equal(joinCharacters(restoreCurrencySymbols(characters, line, glyphTemplates)), text);
  });
}

test('flagGlyphMismatches lowers the confidence of the digits beside a skipped decimal point', async () => {
  const { characters, line } = await createMisreadLine('23.80', '23_80');

  assert.deepEqual(
    flagGlyphMismatches(characters, line).map(({ confidence }) => confidence),
    [1, 0.5, 0.5, 1],
  );
});

test('flagGlyphMismatches ignores a skipped bullet between words', async () => {
  const { characters, line } = await createMisreadLine('23 • 80', '23_80');

  assert.deepEqual(
    flagGlyphMismatches(characters, line).map(({ confidence }) => confidence),
    [1, 1, 1, 1],
  );
});

test('flagGlyphMismatches lowers the confidence of a 1 that was read twice', async () => {
  const { characters, line } = await createMisreadLine('15', '15');
  const withRepeat = [{ ...characters[0] }, ...characters];

  assert.deepEqual(
    flagGlyphMismatches(withRepeat, line).map(({ confidence }) => confidence),
    [0.5, 0.5, 1],
  );
});

test('restoreSpaces adds the spaces that the model omitted', async () => {
  const { characters, line } = await createMisreadLine('Dec 8, 2026 $1,211.10', 'Dec8,2026$1,211.10');

  assert.equal(joinCharacters(restoreSpaces(characters, line)), 'Dec 8, 2026 $1,211.10');
});

test('restoreSpaces drops a space where the glyphs have no gap', async () => {
  const { characters, line } = await createMisreadLine('Bill', 'Bill');
  characters[3].hasSpaceBefore = true;

  assert.equal(joinCharacters(restoreSpaces(characters, line)), 'Bill');
});

test('resolveHomoglyphs turns l and O inside a number into digits', async () => {
  const { characters } = await createMisreadLine('$19.50', '$l9.5O');

  assert.equal(joinCharacters(resolveHomoglyphs(characters)), '$19.50');
});

test('resolveHomoglyphs keeps the final l of a word before a number', async () => {
  const { characters } = await createMisreadLine('Bill5.00', 'Bill5.00');

  assert.equal(joinCharacters(resolveHomoglyphs(characters)), 'Bill5.00');
});

test('resolveHomoglyphs keeps the liter unit of a drink', async () => {
  const { characters } = await createMisreadLine('0,5l', '0,5l');

  assert.equal(joinCharacters(resolveHomoglyphs(characters)), '0,5l');
});
