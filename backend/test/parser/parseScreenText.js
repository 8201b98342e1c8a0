import { parseScreenshot } from '../../readers/parser/index.js';

// 8 January 2027 is a Friday.
export const US_CONTEXT = { currency: 'USD', locale: 'en-US', referenceDate: '2027-01-08' };

const CHARACTER_WIDTH = 20;
const TEXT_HEIGHT = 32;
const LINE_HEIGHT = 52;
const TEXT_BOX_PATTERN = /(?<flags>[*~?^]*)(?<text>\S+(?: \S+)*)/g;

function createTextBox({ index, groups: { flags, text } }, lineIndex) {
  return {
    text,
    left: index * CHARACTER_WIDTH,
    right: (index + text.length) * CHARACTER_WIDTH,
    top: lineIndex * LINE_HEIGHT,
    bottom: lineIndex * LINE_HEIGHT + TEXT_HEIGHT,
    strokeWidth: flags.includes('*') ? 4.6 : 3,
    contrast: flags.includes('^') ? 0.45 : 0.9,
    confidence: flags.includes('?') ? 0.5 : 0.99,
    isCutOff: flags.includes('~'),
  };
}

/**
 * Parses a screen that is drawn as text. Two or more spaces separate text boxes. A box that starts with `*`
 * is bold, one with `^` is colored, one with `~` is cut off, and one with `?` has low confidence.
 */
export function parseScreenText(screenText, context, imageSize = { width: 1080, height: 2340 }) {
  const textBoxes = screenText
    .split('\n')
    .flatMap((line, lineIndex) =>
      [...line.matchAll(TEXT_BOX_PATTERN)].map((match) => createTextBox(match, lineIndex)),
    );
  return parseScreenshot({ ...imageSize, textBoxes }, { ...US_CONTEXT, ...context });
}

/** Returns, for each order on the screen, the values of `fieldNames`. */
export function readFields(screenText, fieldNames, context) {
  return parseScreenText(screenText, context).orders.map((order) => fieldNames.map((name) => order[name]));
}
