import { toInstant } from '@doughkeep/core/dates';

/** Returns the latest of the Dates `workoutEnds` from the instant `since` to the instant `until`, or null. */
export function findLatestEnd(workoutEnds, { since, until }) {
  const instants = workoutEnds.map(toInstant).sort();
  return instants.findLast((instant) => instant >= since && instant <= until) ?? null;
}
