/** A block and a gym lock are enforced as one lock with one deadline. */
import { formatDate, formatTime, splitInstant } from '../dates/index.js';
import { isBlockActive } from './block.js';
import { isGymLockActive } from './gymMode.js';

/** Returns the later end of an active block and an active gym lock, or null when neither is active. */
export function findLockDeadline({ block, gymMode }, now) {
  const deadlines = [];
  if (isBlockActive(block, now)) deadlines.push(block.ends_at);
  if (isGymLockActive(gymMode, now)) deadlines.push(gymMode.lock_until);
  return deadlines.sort().at(-1) ?? null;
}

/** Builds the message that covers a blocked app. The phone shows it for months, so its date is absolute. */
export function buildLockMessage(deadline, now) {
  const { date, time } = splitInstant(deadline, now);
  return {
    title: 'Keep your dough',
    body: `Doughkeep is blocking delivery until ${formatDate(date, 'longWithYear')} at ${formatTime(time)}. You’ve got this.`,
  };
}
