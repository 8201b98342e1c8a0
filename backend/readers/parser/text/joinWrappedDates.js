import { findDate, findTime } from '@doughkeep/core/dateText';
import { getMiddle, isDirectlyBelow, isSameStyle, listNeighbors } from '../geometry.js';

/** Returns how many characters at the start of `lower` finish a date or time that begins in `upper`. */
function measureOverflow(upper, lower) {
  const joinedText = `${upper.text} ${lower.text}`;
  // "Curry 12" above "March Lane" is no date, but a calendar tile prints its two parts in different styles.
  const canJoinDate = isSameStyle(upper, lower) || findDate(joinedText)?.text === joinedText;
  const overflows = (canJoinDate ? [findDate, findTime] : [findTime]).map((findValue) => {
    const match = findValue(lower.text) ? null : findValue(joinedText);
    return match ? joinedText.indexOf(match.text) + match.text.length - upper.text.length - 1 : 0;
  });
  return Math.max(0, ...overflows);
}

/** Moves the end of a date or time that wrapped, such as the "PM" of "8:37 PM", up to its beginning. */
export function joinWrappedDates(textBoxes) {
  const joinedBoxes = textBoxes
    .map((textBox) => ({ ...textBox }))
    .sort((first, second) => getMiddle(first) - getMiddle(second));
  for (const upper of joinedBoxes) {
    const lower = listNeighbors(joinedBoxes, upper).find((textBox) => isDirectlyBelow(upper, textBox));
    const overflow = lower ? measureOverflow(upper, lower) : 0;
    if (overflow === 0) continue;
    upper.text = `${upper.text} ${lower.text.slice(0, overflow)}`;
    upper.isCutOff ||= lower.isCutOff;
    lower.text = lower.text.slice(overflow).trim();
  }
  return joinedBoxes.filter(({ text }) => text !== '');
}
