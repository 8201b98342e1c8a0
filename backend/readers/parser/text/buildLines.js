import { findDate } from '@doughkeep/core/dateText';
import { getHeight, getMiddle } from '../geometry.js';
import { joinWrappedDates } from './joinWrappedDates.js';
import { readPhrases } from './readPhrases.js';
import { repairText } from './repairText.js';

/**
 * The phrases that share a baseline, from left to right.
 *
 * @typedef {{top: number, bottom: number, phrases: import('./readPhrases.js').Phrase[]}} Line
 */

const MAX_TEXT_LENGTH = 300;
// In text heights. Some receipts print an amount a third of a line above its label.
const MAX_MIDDLE_OFFSET = 0.6;
// Icons and photos are read as a character or two, or as longer text of low confidence.
const MIN_TEXT_CONFIDENCE = 0.6;
const MIN_SHORT_TEXT_CONFIDENCE = 0.9;
const SHORT_TEXT_LENGTH = 2;
// "e12.50", but not the version "v1.20" or the quantity "x2.00".
const MISREAD_SYMBOL_PATTERN = /^(?![vx])[a-z](?=\d+[.,]\d\d$)/;

function isNoise({ text, confidence }) {
  const characterCount = text.match(/[\p{L}\p{Sc}\d]/gu)?.length ?? 0;
  if (characterCount < SHORT_TEXT_LENGTH) return true;
  if (/\d/.test(text)) return false;
  return (
    confidence < (characterCount === SHORT_TEXT_LENGTH ? MIN_SHORT_TEXT_CONFIDENCE : MIN_TEXT_CONFIDENCE)
  );
}

/** An amount whose symbol was read as a letter has an unknown currency, so its confidence is 0. */
function removeMisreadSymbol(textBox) {
  const text = textBox.text.replace(MISREAD_SYMBOL_PATTERN, '');
  return text === textBox.text ? textBox : { ...textBox, text, confidence: 0 };
}

/** Separates two table cells that were recognized as one box: "06/01/2027 Willow", but not "4 July Cafe". */
function splitDateCell(textBox) {
  const { text, left, right } = textBox;
  const date = findDate(text);
  if (!date?.year || !text.startsWith(date.text)) return [textBox];
  const remainder = text.slice(date.text.length).trim();
  if (!/^\p{Lu}\p{L}[^:]*$/u.test(remainder)) return [textBox];
  const characterWidth = (right - left) / text.length;
  return [
    { ...textBox, text: date.text, right: left + date.text.length * characterWidth },
    { ...textBox, text: remainder, left: right - remainder.length * characterWidth },
  ];
}

function isSameLine(first, second) {
  const maxOffset = MAX_MIDDLE_OFFSET * Math.max(getHeight(first), getHeight(second));
  return Math.abs(getMiddle(first) - getMiddle(second)) <= maxOffset;
}

/** @returns {Line[]} From top to bottom. */
export function groupIntoLines(phrases) {
  const groups = [];
  for (const phrase of phrases.toSorted((first, second) => getMiddle(first) - getMiddle(second))) {
    const group = groups.at(-1);
    if (group && isSameLine(group[0], phrase)) group.push(phrase);
    else groups.push([phrase]);
  }
  return groups.map((group) => ({
    top: Math.min(...group.map(({ top }) => top)),
    bottom: Math.max(...group.map(({ bottom }) => bottom)),
    phrases: group.sort((first, second) => first.left - second.left),
  }));
}

export function listPhrases(lines) {
  return lines.flatMap(({ phrases }) => phrases);
}

/** Turns recognized text boxes into lines of phrases whose prices, dates and statuses are read. */
export function buildLines(textBoxes, currency) {
  const repairedBoxes = textBoxes.map((textBox) => ({
    ...textBox,
    text: repairText(textBox.text.slice(0, MAX_TEXT_LENGTH)),
  }));
  const legibleBoxes = joinWrappedDates(repairedBoxes.map(removeMisreadSymbol).flatMap(splitDateCell)).filter(
    (textBox) => !isNoise(textBox),
  );
  return groupIntoLines(legibleBoxes.flatMap((textBox) => readPhrases(textBox, currency)));
}
