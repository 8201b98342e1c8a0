import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createTaskQueue } from '../../tasks/index.js';

test('a task starts after the previous task has resolved', async () => {
  const enqueueTask = createTaskQueue();
  const finishedTasks = [];

  enqueueTask(async () => {
    await setImmediate();
    finishedTasks.push('first');
  });
  await enqueueTask(async () => finishedTasks.push('second'));

  assert.deepEqual(finishedTasks, ['first', 'second']);
});

test('a rejection reaches only the caller of its own task', async () => {
  const enqueueTask = createTaskQueue();

  const firstResult = enqueueTask(() => Promise.reject(new Error('first task failed')));
  const secondResult = enqueueTask(async () => 'second result');

  await assert.rejects(firstResult, /first task failed/);
  assert.equal(await secondResult, 'second result');
});
