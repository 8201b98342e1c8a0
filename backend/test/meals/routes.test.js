import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ReaderUnavailableError } from '../../app/images/ReaderUnavailableError.js';
import { createFakeOrderReader } from '../support/createFakeOrderReader.js';
import { createTestServer, setUpTestDatabase } from '../support/testServer.js';

const testDatabase = await setUpTestDatabase();

async function postMeals(testContext, { readIngredients, imageCount = 1 }) {
  const orderReader = createFakeOrderReader({ readIngredients });
  const { server } = await createTestServer(testContext, testDatabase, { orderReader });
  const payload = new FormData();
  for (let index = 0; index < imageCount; index += 1)
    payload.append('image', new Blob(['photo']), 'fridge.jpg');
  return server.inject({ method: 'POST', url: '/meals', payload });
}

test('POST /meals returns the ingredients of the reader without a session', async (t) => {
  const response = await postMeals(t, {
    readIngredients: async () => ({ ingredients: ['egg'], failureCode: null }),
  });

  assert.equal(response.statusCode, 200);
  assert.deepEqual(response.json().ingredients, ['egg']);
});

test('POST /meals returns the best meal first with its used and missing ingredients', async (t) => {
  const ingredients = ['chicken', 'bell_pepper', 'onion'];
  const response = await postMeals(t, { readIngredients: async () => ({ ingredients, failureCode: null }) });

  assert.deepEqual(response.json().meals[0], {
    recipe_id: 'chicken_fajitas',
    title: 'Chicken fajitas',
    uses: ['chicken', 'bell_pepper', 'onion'],
    missing: ['tortilla'],
    minutes: 20,
  });
});

test('POST /meals returns failure_code unreadable and no meals for an unreadable image', async (t) => {
  const response = await postMeals(t, {
    readIngredients: async () => ({ ingredients: [], failureCode: 'unreadable' }),
  });

  assert.deepEqual(response.json(), { ingredients: [], meals: [], failure_code: 'unreadable' });
});

test('POST /meals responds 413 to 2 images', async (t) => {
  const response = await postMeals(t, { imageCount: 2 });

  assert.equal(response.statusCode, 413);
});

test('POST /meals responds 503 with Retry-After when the reader is busy', async (t) => {
  const error = new ReaderUnavailableError('reader_busy', 'The queue is full', { retryAfterSeconds: 7 });
  const response = await postMeals(t, { readIngredients: () => Promise.reject(error) });

  assert.equal(response.statusCode, 503);
  assert.equal(response.headers['retry-after'], '7');
});
