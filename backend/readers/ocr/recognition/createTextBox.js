import { getPixel, measureGradient } from './bitmap.js';
import { mergeBoxes, translateBox } from './boxes.js';
import { isDigit, joinCharacters } from './characters.js';
import { isLineCutOff } from './isLineCutOff.js';

/**
 * @typedef {object} TextBox A line of text, with the `left`, `top`, `right` and `bottom` of its ink in pixels.
 * @property {string} text
 * @property {number} confidence 0-1: that of the least certain digit, or the mean when there are no digits.
 * @property {number} strokeWidth Mean stroke thickness in pixels, which tells bold text from regular.
 * @property {number} contrast 0-1, which tells primary text from secondary.
 * @property {boolean} isCutOff Whether part of the line may be hidden.
 */

function calculateConfidence(characters) {
  const digits = characters.filter(isDigit);
  if (digits.length > 0) return Math.min(...digits.map(({ confidence }) => confidence));
  return characters.reduce((sum, { confidence }) => sum + confidence, 0) / characters.length;
}

/** A stroke has two edges, so its thickness is twice its area divided by the length of its outline. */
function measureStrokeWidth(ink) {
  let area = 0;
  let outlineLength = 0;
  for (let y = -1; y <= ink.height; y += 1) {
    for (let x = -1; x <= ink.width; x += 1) {
      area += getPixel(ink, x, y);
      outlineLength += measureGradient(ink, x, y).magnitude;
    }
  }
  return (2 * area) / outlineLength;
}

/** @returns {TextBox} */
export function createTextBox(characters, line, bitmap) {
  return {
    text: joinCharacters(characters).trim(),
    ...translateBox(mergeBoxes(characters.map(({ glyph }) => glyph)), line.box.left, line.box.top),
    confidence: calculateConfidence(characters),
    strokeWidth: measureStrokeWidth(line.ink),
    contrast: line.contrast,
    isCutOff: isLineCutOff(characters, line, bitmap),
  };
}
