import assert from 'node:assert/strict';

/** A response as "201", or as "404 group_not_found" for an error. */
function formatOutcome(response) {
  const { statusCode } = response;
  return statusCode < 400 ? String(statusCode) : `${statusCode} ${response.json().error.code}`;
}

export function assertOutcome(response, expectedOutcome) {
  assert.equal(formatOutcome(response), expectedOutcome);
}

/** Counts responses by outcome, as in `{ 200: 1, '409 backup_conflict': 1 }`. */
export function countOutcomes(responses) {
  const counts = {};
  for (const outcome of responses.map(formatOutcome)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

export function runInParallel(count, runTask) {
  return Promise.all(Array.from({ length: count }, (_, index) => runTask(index)));
}
