import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mock, test } from 'node:test';
import { ReaderUnavailableError } from '../../app/images/ReaderUnavailableError.js';
import { createExtractForm } from '../support/createExtractForm.js';
import { createFakeOrderReader, FAKE_ORDER } from '../support/createFakeOrderReader.js';
import { assertOutcome } from '../support/responses.js';
import { createTestServer, setUpTestDatabase } from '../support/testServer.js';

const testDatabase = await setUpTestDatabase();

async function postExtract(testContext, request, orderReader) {
  const { server } = await createTestServer(testContext, testDatabase, { orderReader });
  return server.inject({ method: 'POST', url: '/extract', ...request });
}

test("GET /reader returns the reader's provider name", async (t) => {
  const orderReader = createFakeOrderReader({ providerName: 'Example Vision' });
  const { server } = await createTestServer(t, testDatabase, { orderReader });

  assert.deepEqual((await server.inject('/reader')).json(), { provider_name: 'Example Vision' });
});

test('GET /reader ignores an invalid session token', async (t) => {
  const { server } = await createTestServer(t, testDatabase);

  assertOutcome(await server.inject({ url: '/reader', headers: { authorization: 'Bearer expired' } }), '200');
});

test('POST /extract gives each order and failure the index of its image', async (t) => {
  const orderReader = createFakeOrderReader({
    readOrders: async (image) =>
      String(image) === 'list'
        ? { orders: [FAKE_ORDER], failureCode: null }
        : { orders: [], failureCode: 'not_orders' },
  });

  const response = await postExtract(
    t,
    { payload: createExtractForm(['list', 'menu', 'list']) },
    orderReader,
  );

  assert.deepEqual(response.json(), {
    orders: [
      { ...FAKE_ORDER, image_index: 0 },
      { ...FAKE_ORDER, image_index: 2 },
    ],
    failures: [{ image_index: 1, code: 'not_orders' }],
  });
});

test('POST /extract passes currency, locale and reference_date to the reader', async (t) => {
  const orderReader = createFakeOrderReader();
  const fields = { currency: 'EUR', locale: 'de-DE', reference_date: '2026-03-01' };

  await postExtract(t, { payload: createExtractForm(['list'], fields) }, orderReader);

  const [, { currency, locale, referenceDate }] = orderReader.readOrders.mock.calls[0].arguments;
  assert.deepEqual([currency, locale, referenceDate], ['EUR', 'de-DE', '2026-03-01']);
});

test('POST /extract passes an empty file to the reader', async (t) => {
  const orderReader = createFakeOrderReader();

  await postExtract(t, { payload: createExtractForm(['']) }, orderReader);

  assert.deepEqual(orderReader.readOrders.mock.calls[0].arguments[0], Buffer.alloc(0));
});

for (const [name, value] of [
  ['currency', undefined],
  ['currency', 'XXX'],
  ['locale', 'en_US'],
  ['reference_date', '2027-02-30'],
]) {
  test(`POST /extract responds 400 and names the field for ${name}=${value}`, async (t) => {
    const response = await postExtract(t, { payload: createExtractForm(['list'], { [name]: value }) });

    assertOutcome(response, '400 invalid_request');
    assert.match(response.json().error.message, new RegExp(`^${name}: `));
  });
}

test('POST /extract responds 400 without images', async (t) => {
  assertOutcome(await postExtract(t, { payload: createExtractForm([]) }), '400 invalid_request');
});

test('POST /extract responds 400 to a file in another field', async (t) => {
  const payload = createExtractForm(['list']);
  payload.append('photo', new Blob(['list']));

  assertOutcome(await postExtract(t, { payload }), '400 invalid_request');
});

test('POST /extract responds 400 to a multipart body that ends inside a file', async (t) => {
  const response = await postExtract(t, {
    headers: { 'content-type': 'multipart/form-data; boundary=b' },
    payload: '--b\r\nContent-Disposition: form-data; name="images"; filename="a.jpg"\r\n\r\nlist',
  });

  assertOutcome(response, '400 invalid_request');
});

test('POST /extract responds 415 to a JSON body', async (t) => {
  assertOutcome(await postExtract(t, { payload: { images: [] } }), '415 unsupported_media_type');
});

test('POST /extract responds 503 with Retry-After when the reader is busy', async (t) => {
  const error = new ReaderUnavailableError('reader_busy', 'The queue is full', { retryAfterSeconds: 5 });
  const orderReader = createFakeOrderReader({ readOrders: () => Promise.reject(error) });

  const response = await postExtract(t, { payload: createExtractForm(['list']) }, orderReader);

  assertOutcome(response, '503 reader_busy');
  assert.equal(response.headers['retry-after'], '5');
});

test("POST /extract aborts the reader's signal when the client disconnects", async (t) => {
  const client = new AbortController();
  const readOrders = mock.fn(async (image, { signal }) => {
    client.abort();
    await once(signal, 'abort');
    return { orders: [], failureCode: null };
  });
  const { server } = await createTestServer(t, testDatabase, {
    orderReader: createFakeOrderReader({ readOrders }),
  });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });

  await assert.rejects(
    fetch(`${origin}/extract`, { method: 'POST', body: createExtractForm(['list']), signal: client.signal }),
  );

  const [readCall] = readOrders.mock.calls;
  await readCall.result;
  assert.equal(readCall.arguments[1].signal.aborted, true);
});

test('POST /extract logs neither the content nor the name of a file', async (t) => {
  const orderReader = createFakeOrderReader({ readOrders: () => Promise.reject(new Error('Reader failed')) });
  const { server, logLines } = await createTestServer(t, testDatabase, { orderReader });

  await server.inject({ method: 'POST', url: '/extract', payload: createExtractForm(['private pixels']) });

  assert.match(logLines.join(), /request failed/);
  assert.doesNotMatch(logLines.join(), /private pixels|screenshot\.jpg/);
});
