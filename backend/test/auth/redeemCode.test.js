import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emailCodes } from '../../database/schema.js';
import {
  createClient,
  createSignedInClient,
  createWrongCode,
  EMAIL,
  receiveCode,
  signIn,
  submitCode,
} from '../support/accounts.js';
import { assertOutcome, countOutcomes, runInParallel } from '../support/responses.js';
import { createTestServer, setUpTestDatabase } from '../support/testServer.js';

const testDatabase = await setUpTestDatabase();

function submitWrongCodes(backend, code, attemptCount) {
  return runInParallel(attemptCount, () => submitCode(backend, createWrongCode(code)));
}

test('POST /auth/sessions exchanges the mailed code for a valid token', async (context) => {
  const backend = await createTestServer(context, testDatabase);

  const response = await signIn(backend);

  assertOutcome(response, '201');
  assertOutcome(await createClient(backend, response.json().token).get('/groups'), '200');
});

test('POST /auth/sessions returns the existing account for any spelling of its address', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const client = await createSignedInClient(backend, EMAIL);
  await client.put('/me', { display_name: 'Maya', money_kept: 0, currency: 'USD' });

  const session = (await signIn(backend, ' Maya@Example.COM ')).json();

  assert.equal(session.user_id, client.userId);
  assert.equal(session.display_name, 'Maya');
});

test('a code works once', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const code = await receiveCode(backend);

  assertOutcome(await submitCode(backend, code), '201');
  assertOutcome(await submitCode(backend, code), '400 code_expired');
});

test('parallel submissions of the correct code create one session', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const code = await receiveCode(backend);

  const responses = await runInParallel(4, () => submitCode(backend, code));

  assert.deepEqual(countOutcomes(responses), { 201: 1, '400 code_expired': 3 });
});

for (const [elapsedSeconds, expectedOutcome] of [
  [599, '201'],
  [600, '400 code_expired'],
]) {
  test(`a code submitted after ${elapsedSeconds} s gets ${expectedOutcome}`, async (context) => {
    const backend = await createTestServer(context, testDatabase);
    const code = await receiveCode(backend);

    backend.clock.advance({ seconds: elapsedSeconds });

    assertOutcome(await submitCode(backend, code), expectedOutcome);
  });
}

test('a new code invalidates the previous one', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const previousCode = await receiveCode(backend);

  assertOutcome(await signIn(backend), '201');
  assertOutcome(await submitCode(backend, previousCode), '400 code_expired');
});

test('a code does not sign in another address', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  const code = await receiveCode(backend);

  assertOutcome(await submitCode(backend, code, 'oliver@example.com'), '400 code_expired');
});

for (const [failureCount, expectedOutcome] of [
  [4, '201'],
  [5, '429 code_locked'],
]) {
  test(`the correct code gets ${expectedOutcome} after ${failureCount} wrong ones`, async (context) => {
    const backend = await createTestServer(context, testDatabase);
    const code = await receiveCode(backend);

    await submitWrongCodes(backend, code, failureCount);

    assertOutcome(await submitCode(backend, code), expectedOutcome);
  });
}

test('50 parallel guesses across two instances get 5 attempts, and the fifth locks the code', async (context) => {
  const backends = await runInParallel(2, () => createTestServer(context, testDatabase));
  const code = await receiveCode(backends[0]);

  const responses = await Promise.all(backends.map((backend) => submitWrongCodes(backend, code, 25)));

  const [storedCode] = await testDatabase.database.select().from(emailCodes);
  assert.equal(storedCode.attemptCount, 5);
  assert.deepEqual(countOutcomes(responses.flat()), { '400 code_wrong': 4, '429 code_locked': 46 });
});

test('20 failed attempts block an address for a day', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  for (let codeIndex = 0; codeIndex < 4; codeIndex += 1) {
    await submitWrongCodes(backend, await receiveCode(backend), 5);
  }

  backend.clock.advance({ hours: 23 });
  assertOutcome(await signIn(backend), '429 too_many_attempts');
  backend.clock.advance({ hours: 1 });
  assertOutcome(await signIn(backend), '201');
});

test('one client address may fail 100 attempts an hour', async (context) => {
  const backend = await createTestServer(context, testDatabase);

  const responses = await runInParallel(101, (index) =>
    submitCode(backend, '000000', `user${index}@example.com`),
  );

  assert.deepEqual(countOutcomes(responses), { '400 code_expired': 100, '429 too_many_attempts': 1 });
});
