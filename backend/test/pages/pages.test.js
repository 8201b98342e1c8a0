import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PRIVACY_POLICY, TERMS_OF_USE } from '@doughkeep/core/legal';
import { users } from '../../database/schema.js';
import {
  createSignedInClient,
  createWrongCode,
  EMAIL,
  receiveCode,
  submitCode,
} from '../support/accounts.js';
import { assertOutcome, countOutcomes } from '../support/responses.js';
import { extractCode } from '../support/smtpServer.js';
import { createTestServer, setUpTestDatabase } from '../support/testServer.js';

const testDatabase = await setUpTestDatabase();

function submitForm({ server }, url, fields) {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  return server.inject({ method: 'POST', url, headers, body: new URLSearchParams(fields).toString() });
}

async function receiveDeletionCode(backend) {
  await submitForm(backend, '/delete-account', { email: EMAIL });
  return extractCode(backend.mails.at(-1).text);
}

function confirmDeletion(backend, code) {
  return submitForm(backend, '/confirm-deletion', { email: EMAIL, code });
}

for (const [url, legalDocument] of [
  ['/privacy', PRIVACY_POLICY],
  ['/terms', TERMS_OF_USE],
]) {
  test(`GET ${url} shows every paragraph of its document`, async (context) => {
    const { server } = await createTestServer(context, testDatabase);

    const { body, headers } = await server.inject(url);

    const paragraphs = legalDocument.sections.flatMap((section) => section.paragraphs);
    assert.equal(headers['content-type'], 'text/html; charset=utf-8');
    assert.deepEqual(
      paragraphs.filter((paragraph) => !body.includes(paragraph)),
      [],
    );
  });
}

test('every font that the stylesheet names is served', async (context) => {
  const { server } = await createTestServer(context, testDatabase);
  const fontNames = (await server.inject('/assets/styles.css')).body.match(/[\w-]+\.woff2/g);

  const responses = await Promise.all(fontNames.map((name) => server.inject(`/assets/${name}`)));

  assert.deepEqual(countOutcomes(responses), { 200: 3 });
});

test('the deletion form deletes the account with the mailed code', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  await createSignedInClient(backend, EMAIL);

  const response = await confirmDeletion(backend, await receiveDeletionCode(backend));

  assert.match(response.body, /<h1>Account deleted</);
  assert.equal(await backend.database.$count(users), 0);
});

test('the deletion mail states the purpose of its code', async (context) => {
  const backend = await createTestServer(context, testDatabase);

  const code = await receiveDeletionCode(backend);

  assert.equal(backend.mails[0].subject, `${code} is your code to delete your Doughkeep account`);
});

test('a wrong deletion code shows the reason and keeps the account', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  await createSignedInClient(backend, EMAIL);

  const response = await confirmDeletion(backend, createWrongCode(await receiveDeletionCode(backend)));

  assert.equal(response.statusCode, 400);
  assert.match(response.body, /role="alert">That code doesn’t match/);
  assert.equal(await backend.database.$count(users), 1);
});

test('a sign-in code does not confirm a deletion', async (context) => {
  const backend = await createTestServer(context, testDatabase);
  await createSignedInClient(backend, EMAIL);

  await confirmDeletion(backend, await receiveCode(backend));

  assert.equal(await backend.database.$count(users), 1);
});

test('a deletion code does not sign in', async (context) => {
  const backend = await createTestServer(context, testDatabase);

  assertOutcome(await submitCode(backend, await receiveDeletionCode(backend)), '400 code_expired');
});

test('the deletion form reports a missing account after the code is confirmed', async (context) => {
  const backend = await createTestServer(context, testDatabase);

  const response = await confirmDeletion(backend, await receiveDeletionCode(backend));

  assert.match(response.body, /<h1>Nothing to delete</);
});

test('an invalid address stays in the form, escaped, beside its error', async (context) => {
  const backend = await createTestServer(context, testDatabase);

  const response = await submitForm(backend, '/delete-account', { email: '"><b>maya' });

  assert.match(response.body, /value="&quot;&gt;&lt;b&gt;maya"/);
  assert.match(response.body, /role="alert">That doesn’t look like an email address/);
});
