import { createTaskQueue } from '@/services/createTaskQueue';

test('a task starts after the previous task has resolved', async () => {
  const enqueueTask = createTaskQueue();
  const finishedTasks = [];

  enqueueTask(async () => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    finishedTasks.push('first');
  });
  enqueueTask(async () => finishedTasks.push('second'));
  await jest.runAllTimersAsync();

  expect(finishedTasks).toEqual(['first', 'second']);
});

test('a rejection reaches only the caller of its own task', async () => {
  const enqueueTask = createTaskQueue();

  const firstResult = enqueueTask(() => Promise.reject(new Error('first task failed')));
  const secondResult = enqueueTask(async () => 'second result');

  await expect(firstResult).rejects.toThrow('first task failed');
  await expect(secondResult).resolves.toBe('second result');
});
