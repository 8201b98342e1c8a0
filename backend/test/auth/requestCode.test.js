import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSignedInClient, EMAIL, receiveCode, requestCode } from '../support/accounts.js';
import { readAllRows } from '../support/readAllRows.js';
import { assertOutcome, countOutcomes, runInParallel } from '../support/responses.js';
import { REJECTED_EMAIL } from '../support/smtpServer.js';
import { createTestServer, setUpTestDatabase } from '../support/testServer.js';

const testDatabase = await setUpTestDatabase();

test('POST /auth/codes mails one six-digit code in the subject, text and HTML', async (context) => {
  const backend = await createTestServer(context, testDatabase);

  const code = await receiveCode(backend);

  const [mail] = backend.mails;
  assert.deepEqual(mail.from, { name: 'Doughkeep', address: 'codes@example.com' });
  assert.deepEqual(mail.to, [{ name: '', address: EMAIL }]);
  assert.equal(mail.subject, `${code} is your Doughkeep sign-in code`);
  assert.match(mail.html, new RegExp(`>${code}<`));
});

test('POST /auth/codes answers 204 for known and unknown addresses', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  await createSignedInClient(backend, EMAIL);

  assertOutcome(await requestCode(backend, EMAIL), '204');
  assertOutcome(await requestCode(backend, 'unknown@example.com'), '204');
});

test('POST /auth/codes stores neither the code nor the address in plain text', async (context) => {
  const backend = await createTestServer(context, testDatabase);

  const code = await receiveCode(backend);

  assert.doesNotMatch(JSON.stringify(await readAllRows(backend.database)), new RegExp(`${code}|${EMAIL}`));
});

test('POST /auth/codes sends nothing for an address that contains a mail header', async (context) => {
  const backend = await createTestServer(context, testDatabase);

  const response = await requestCode(backend, `${EMAIL}\r\nBcc: oliver@example.com`);

  assertOutcome(response, '400 invalid_request');
  assert.deepEqual(backend.mails, []);
});

test('POST /auth/codes answers email_rejected when SMTP refuses the recipient', async (context) => {
  const backend = await createTestServer(context, testDatabase);

  assertOutcome(await requestCode(backend, REJECTED_EMAIL), '400 email_rejected');
});

test('all spellings of one address share 5 codes an hour across two instances', async (context) => {
  const backends = await runInParallel(2, () => createTestServer(context, testDatabase));
  const spellings = ['maya@example.com', ' Maya@Example.com ', 'MAYA@EXAMPLE.COM'];

  const responses = await runInParallel(12, (index) =>
    requestCode(backends[index % 2], spellings[index % 3]),
  );

  assert.deepEqual(countOutcomes(responses), { 204: 5, '429 too_many_codes': 7 });
});

test('too_many_codes lasts for the time in Retry-After', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  await runInParallel(5, () => requestCode(backend));
  backend.clock.advance({ minutes: 45 });

  assert.equal((await requestCode(backend)).headers['retry-after'], '900');
  backend.clock.advance({ seconds: 900 });
  assertOutcome(await requestCode(backend), '204');
});

test('one IPv6 /64 may request 60 codes an hour', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  await runInParallel(59, (index) =>
    requestCode(backend, EMAIL, { remoteAddress: `2001:db8::${index + 1}` }),
  );
  const requestOptions = { remoteAddress: '2001:db8::ffff' };

  assertOutcome(await requestCode(backend, 'oliver@example.com', requestOptions), '204');
  assertOutcome(await requestCode(backend, 'priya@example.com', requestOptions), '429 too_many_codes');
});

for (const [title, environment, expectedOutcome] of [
  ['X-Forwarded-For is ignored by default', {}, '429 too_many_codes'],
  ['X-Forwarded-For identifies the client behind a TRUST_PROXY address', { TRUST_PROXY: 'loopback' }, '204'],
]) {
  test(title, async (context) => {
    const backend = await createTestServer(context, testDatabase, { environment });
    await runInParallel(60, () =>
      requestCode(backend, EMAIL, { headers: { 'x-forwarded-for': '192.0.2.1' } }),
    );

    const response = await requestCode(backend, 'oliver@example.com', {
      headers: { 'x-forwarded-for': '192.0.2.2' },
    });

    assertOutcome(response, expectedOutcome);
  });
}
