import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createWorkerPool } from '../../readers/ocr/createWorkerPool.js';
import { renderTextImage } from '../support/renderTextImage.js';

const image = await renderTextImage(['Milk']);
const EXPECTED_RESULT = { ingredients: ['milk'], failureCode: null };

const pool = await createWorkerPool({ workerCount: 1, maxTaskCount: 2 });
after(() => pool.close());

function runTask(signal) {
  return pool.runTask('readIngredients', { image }, signal);
}

test('runTask rejects only the task beyond maxTaskCount, with reader_busy and a retry delay', async () => {
  const acceptedTasks = [runTask(), runTask()];

  await assert.rejects(runTask(), { statusCode: 503, code: 'reader_busy', retryAfterSeconds: 5 });
  assert.deepEqual(await Promise.all(acceptedTasks), [EXPECTED_RESULT, EXPECTED_RESULT]);
});

test('runTask cancels a queued task when its signal aborts', async () => {
  const controller = new AbortController();
  const runningTask = runTask();
  const queuedTask = runTask(controller.signal);

  controller.abort();

  await assert.rejects(queuedTask, { code: 'reader_unavailable' });
  assert.deepEqual(await runningTask, EXPECTED_RESULT);
});

test('runTask frees the capacity of cancelled tasks', async () => {
  await Promise.allSettled([runTask(AbortSignal.abort()), runTask(AbortSignal.abort())]);

  assert.deepEqual(await runTask(), EXPECTED_RESULT);
});

test('close rejects a queued task and leaves the pool not ready', async () => {
  const closingPool = await createWorkerPool({ workerCount: 1, maxTaskCount: 2 });
  const outcomes = Promise.allSettled([
    closingPool.runTask('readIngredients', { image }),
    closingPool.runTask('readIngredients', { image }),
  ]);

  await closingPool.close();

  const [, queuedOutcome] = await outcomes;
  assert.equal(queuedOutcome.reason.code, 'reader_unavailable');
  assert.equal(closingPool.isReady(), false);
});
