import { availableParallelism } from 'node:os';
import { MAX_IMAGES_PER_REQUEST } from '../../app/images/limits.js';
import { createWorkerPool } from './createWorkerPool.js';

// Each worker occupies one core and holds its own copy of the models.
const MAX_WORKER_COUNT = 4;

// The queue takes one full request and a little more, so that it drains within the app's 30-second timeout.
const SPARE_TASKS_PER_WORKER = 6;

/** The default OrderReader. It runs inside this process, so images reach no other party. */
export async function createOcrReader() {
  const workerCount = Math.min(availableParallelism(), MAX_WORKER_COUNT);
  const maxTaskCount = MAX_IMAGES_PER_REQUEST + SPARE_TASKS_PER_WORKER * workerCount;
  const { runTask, isReady, close } = await createWorkerPool({ workerCount, maxTaskCount });

  return {
    providerName: null,
    isReady,
    readOrders: (image, { signal, ...options }) => runTask('readOrders', { image, options }, signal),
    readIngredients: (image, { signal }) => runTask('readIngredients', { image }, signal),
    close,
  };
}
