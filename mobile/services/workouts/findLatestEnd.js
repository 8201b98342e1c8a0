import { toInstant } from '@doughkeep/core/dates';

/** Returns the latest of the Dates `workoutEnds` as an instant; null when none is at or after the instant `since`. */
export function findLatestEnd(workoutEnds, since) {
  const latestEndMs = Math.max(...workoutEnds);
  return latestEndMs >= Date.parse(since) ? toInstant(latestEndMs) : null;
}
