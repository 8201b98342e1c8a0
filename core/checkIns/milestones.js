/** The counts of clean days that are celebrated. */
export const MILESTONES = [3, 7, 14, 30, 90, 365];

/** Returns the first milestone above `cleanDays`, or null after the last one. */
export function findNextMilestone(cleanDays) {
  return MILESTONES.find((milestone) => milestone > cleanDays) ?? null;
}

/** Returns the milestone that a streak passed in growing from `previousCleanDays` to `cleanDays`, or null. */
export function findReachedMilestone(previousCleanDays, cleanDays) {
  return MILESTONES.find((milestone) => milestone > previousCleanDays && milestone <= cleanDays) ?? null;
}
