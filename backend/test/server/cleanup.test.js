import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emailCodes, limitCounters, sessions } from '../../database/schema.js';
import { createSignedInClient, requestCode } from '../support/accounts.js';
import { createTestServer, setUpTestDatabase } from '../support/testServer.js';

const testDatabase = await setUpTestDatabase();

const CLEANUP_INTERVAL_MS = 3_600_000;

async function countRows(database) {
  return {
    codes: await database.$count(emailCodes),
    counters: await database.$count(limitCounters),
    sessions: await database.$count(sessions),
  };
}

for (const [description, elapsedDuration, expectedCounts] of [
  ['keeps unexpired rows', { minutes: 9 }, { codes: 1, counters: 2, sessions: 1 }],
  ['deletes expired codes', { minutes: 10 }, { codes: 0, counters: 2, sessions: 1 }],
  ['deletes expired counters', { hours: 1 }, { codes: 0, counters: 0, sessions: 1 }],
  ['deletes expired sessions', { days: 180 }, { codes: 0, counters: 0, sessions: 0 }],
]) {
  test(`the hourly cleanup ${description}`, async (context) => {
    const setIntervalSpy = context.mock.method(globalThis, 'setInterval');
    const backend = await createTestServer(context, testDatabase);
    await createSignedInClient(backend);
    await requestCode(backend);
    const timerArguments = setIntervalSpy.mock.calls.map((call) => call.arguments);
    const [runCleanup] = timerArguments.find(([, intervalMs]) => intervalMs === CLEANUP_INTERVAL_MS);

    backend.clock.advance(elapsedDuration);
    await runCleanup();

    assert.deepEqual(await countRows(backend.database), expectedCounts);
  });
}
