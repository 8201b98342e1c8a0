import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { createOrderReader } from '../../readers/createOrderReader.js';
import { setUpTestDatabase } from '../support/testServer.js';
import {
  BLANK_IMAGE,
  createBlankJpeg,
  createTestVisionReader,
  READ_OPTIONS,
} from '../support/testVisionReader.js';
import { respondWithContent, respondWithOutput, respondWithStatus } from '../support/visionServer.js';

const testDatabase = await setUpTestDatabase();

async function captureRequest(testContext, { image = BLANK_IMAGE, ...options } = {}) {
  const { reader, requests } = await createTestVisionReader(testContext, testDatabase, options);
  await reader.readIngredients(image, READ_OPTIONS);
  return requests[0];
}

function readImageMetadata(request) {
  const imageParts = request.body.messages[0].content.filter(({ type }) => type === 'image_url');
  const encodedImages = imageParts.map((part) => part.image_url.url.replace('data:image/jpeg;base64,', ''));
  return Promise.all(encodedImages.map((base64) => sharp(Buffer.from(base64, 'base64')).metadata()));
}

test('createOrderReader returns a reader with the configured providerName when config.vision is set', async () => {
  const reader = await createOrderReader({ config: { vision: { providerName: 'Example AI' } } });
  assert.equal(reader.providerName, 'Example AI');
});

for (const apiPath of ['/v1', '/v1/', '/v1/chat/completions']) {
  test(`the request path is /v1/chat/completions when apiUrl ends with ${apiPath}`, async (t) => {
    const request = await captureRequest(t, { apiPath });
    assert.equal(request.url, '/v1/chat/completions');
  });
}

test('the request body holds the model and the output schema', async (t) => {
  const { body } = await captureRequest(t);
  assert.equal(body.model, 'test-model');
  assert.equal(body.response_format.type, 'json_schema');
  assert.deepEqual(body.response_format.json_schema.schema.required, ['ingredients']);
});

test('the request carries apiKey as a bearer token', async (t) => {
  const { headers } = await captureRequest(t, { vision: { apiKey: 'test-key' } });
  assert.equal(headers.authorization, 'Bearer test-key');
});

test('the request has no authorization header when apiKey is null', async (t) => {
  const { headers } = await captureRequest(t);
  assert.equal(headers.authorization, undefined);
});

test('the sent image has no EXIF metadata', async (t) => {
  const image = await createBlankJpeg(40, 80)
    .withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .toBuffer();
  const [metadata] = await readImageMetadata(await captureRequest(t, { image }));
  assert.equal(metadata.exif, undefined);
});

test('a capture 7000 pixels high is sent as 3 overlapping tiles', async (t) => {
  const image = await createBlankJpeg(200, 7000).toBuffer();
  const tiles = await readImageMetadata(await captureRequest(t, { image }));
  assert.deepEqual(
    tiles.map(({ height }) => height),
    [3200, 3200, 1000],
  );
});

test('an undecodable image is unreadable and causes no request', async (t) => {
  const { reader, requests } = await createTestVisionReader(t, testDatabase);
  const result = await reader.readIngredients(Buffer.from('not an image'), READ_OPTIONS);
  assert.deepEqual(result, { ingredients: [], failureCode: 'unreadable' });
  assert.equal(requests.length, 0);
});

const INVALID_RESPONSE_CASES = [
  ['malformed JSON content', respondWithContent('I can see eggs and milk.')],
  ['truncated JSON content', respondWithContent('{"ingredients": ["eggs", "mi')],
  ['content that violates the schema', respondWithOutput({ ingredients: 'eggs' })],
  ['empty content', respondWithContent('')],
  ['null content', respondWithContent(null)],
  ['a body without choices', (response) => response.end('{"choices": []}')],
  ['an empty body', respondWithStatus(200)],
];

for (const [description, handleResponse] of INVALID_RESPONSE_CASES) {
  test(`the reader rejects with reader_unavailable for ${description}`, async (t) => {
    const expectedError = { code: 'reader_unavailable', message: /does not match the schema/ };
    await assert.rejects(captureRequest(t, { handleResponse }), expectedError);
  });
}

test('the reader rejects with reader_unavailable for status 500', async (t) => {
  const expectedError = { code: 'reader_unavailable', message: /status 500/ };
  await assert.rejects(captureRequest(t, { handleResponse: respondWithStatus(500) }), expectedError);
});

test('the reader rejects with reader_busy and the Retry-After value for status 429', async (t) => {
  const handleResponse = respondWithStatus(429, { 'retry-after': '42' });
  await assert.rejects(captureRequest(t, { handleResponse }), { code: 'reader_busy', retryAfterSeconds: 42 });
});

test('retryAfterSeconds is 10 for status 429 without Retry-After', async (t) => {
  await assert.rejects(captureRequest(t, { handleResponse: respondWithStatus(429) }), {
    retryAfterSeconds: 10,
  });
});

test('the reader rejects with reader_unavailable when the response exceeds timeoutMs', async (t) => {
  const expectedError = { code: 'reader_unavailable', message: /timeout of 200 ms/ };
  await assert.rejects(captureRequest(t, { handleResponse: () => {}, timeoutMs: 200 }), expectedError);
});

test('the reader rejects with reader_unavailable when the connection is reset', async (t) => {
  const expectedError = { code: 'reader_unavailable', message: /unreachable/ };
  await assert.rejects(
    captureRequest(t, { handleResponse: (response) => response.destroy() }),
    expectedError,
  );
});

test('the reader does not follow a redirect', async (t) => {
  const handleResponse = respondWithStatus(307, { location: '/redirected' });
  const { reader, requests } = await createTestVisionReader(t, testDatabase, { handleResponse });
  await assert.rejects(reader.readIngredients(BLANK_IMAGE, READ_OPTIONS));
  assert.equal(requests.length, 1);
});

test('the reader cancels its request when signal aborts', async (t) => {
  const controller = new AbortController();
  const { reader } = await createTestVisionReader(t, testDatabase, {
    handleResponse: () => controller.abort(),
  });
  await assert.rejects(reader.readIngredients(BLANK_IMAGE, { signal: controller.signal }), {
    name: 'AbortError',
  });
});

test('the reader sends no request beyond dailyLimit', async (t) => {
  const { reader, requests } = await createTestVisionReader(t, testDatabase, { vision: { dailyLimit: 1 } });
  await reader.readIngredients(BLANK_IMAGE, READ_OPTIONS);

  const expectedError = { code: 'reader_unavailable', retryAfterSeconds: 86_400 };
  await assert.rejects(reader.readOrders(BLANK_IMAGE, READ_OPTIONS), expectedError);
  assert.equal(requests.length, 1);
});

test('dailyLimit resets after 24 hours', async (t) => {
  const { reader, requests, clock } = await createTestVisionReader(t, testDatabase, {
    vision: { dailyLimit: 1 },
  });
  await reader.readIngredients(BLANK_IMAGE, READ_OPTIONS);
  clock.advance({ hours: 24 });

  await reader.readIngredients(BLANK_IMAGE, READ_OPTIONS);
  assert.equal(requests.length, 2);
});
