import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ReaderUnavailableError } from '../../app/images/ReaderUnavailableError.js';
import { createExtractForm } from '../support/createExtractForm.js';
import { createFakeOrderReader } from '../support/createFakeOrderReader.js';
import { createBlankImage } from '../support/renderTextImage.js';
import { assertOutcome } from '../support/responses.js';
import { createTestServer, setUpTestDatabase } from '../support/testServer.js';

const imageOverPixelLimit = await createBlankImage(8000, 5001).jpeg().toBuffer();
const testDatabase = await setUpTestDatabase();

const TEN_MEGABYTES = 10 * 1024 * 1024;

function createFiles(count, byteLength = 1) {
  return Array(count).fill(Buffer.alloc(byteLength));
}

function postImages(server, images, request) {
  return server.inject({ method: 'POST', url: '/extract', payload: createExtractForm(images), ...request });
}

async function createRateLimitedServer(testContext, orderReader) {
  const environment = { IMAGE_RATE_LIMIT: '3' };
  return (await createTestServer(testContext, testDatabase, { environment, orderReader })).server;
}

for (const [description, images] of [
  ['30 images', createFiles(30)],
  ['3 images of 10 MB', createFiles(3, TEN_MEGABYTES)],
]) {
  test(`POST /extract accepts ${description}`, async (t) => {
    const { server } = await createTestServer(t, testDatabase);

    assertOutcome(await postImages(server, images), '200');
  });
}

// These use a real socket, because the server answers while the client may still be sending.
for (const [description, images, expectedCode] of [
  ['31 images', createFiles(31), 'too_many_images'],
  ['an image 1 byte over 10 MB', createFiles(1, TEN_MEGABYTES + 1), 'image_too_large'],
  ['5 images of 10 MB', createFiles(5, TEN_MEGABYTES), 'request_too_large'],
  ['an image over 40 megapixels', [imageOverPixelLimit], 'image_too_large'],
]) {
  test(`POST /extract responds 413 ${expectedCode} to ${description}, and 200 to the next request`, async (t) => {
    const { server } = await createTestServer(t, testDatabase);
    const url = `${await server.listen({ host: '127.0.0.1', port: 0 })}/extract`;

    const refusal = await fetch(url, { method: 'POST', body: createExtractForm(images) });
    const { error } = await refusal.json();
    const nextResponse = await fetch(url, { method: 'POST', body: createExtractForm(createFiles(1)) });

    assert.deepEqual([refusal.status, error.code, nextResponse.status], [413, expectedCode, 200]);
  });
}

test('POST /extract responds 429 with Retry-After once IMAGE_RATE_LIMIT images are used', async (t) => {
  const server = await createRateLimitedServer(t);
  await postImages(server, createFiles(3));

  const response = await postImages(server, createFiles(1));

  assertOutcome(response, '429 rate_limited');
  assert.match(response.headers['retry-after'], /^\d{3}$/);
});

test('POST /extract does not count the images of a request that it refused with 429', async (t) => {
  const server = await createRateLimitedServer(t);
  assertOutcome(await postImages(server, createFiles(4)), '429 rate_limited');

  assertOutcome(await postImages(server, createFiles(3)), '200');
});

test('POST /extract does not count the images of a request that it refused with 503', async (t) => {
  const orderReader = createFakeOrderReader();
  const error = new ReaderUnavailableError('reader_busy', 'The queue is full', { retryAfterSeconds: 5 });
  t.mock.method(orderReader, 'readOrders', () => Promise.reject(error), { times: 1 });
  const server = await createRateLimitedServer(t, orderReader);
  assertOutcome(await postImages(server, createFiles(1)), '503 reader_busy');

  assertOutcome(await postImages(server, createFiles(3)), '200');
});

test('POST /extract counts images per client address', async (t) => {
  const server = await createRateLimitedServer(t);
  await postImages(server, createFiles(3));

  assertOutcome(await postImages(server, createFiles(1), { remoteAddress: '192.0.2.7' }), '200');
});

test('POST /meals shares the image rate limit of POST /extract', async (t) => {
  const server = await createRateLimitedServer(t);
  await postImages(server, createFiles(3));
  const payload = new FormData();
  payload.append('image', new Blob(['photo']));

  assertOutcome(await server.inject({ method: 'POST', url: '/meals', payload }), '429 rate_limited');
});
