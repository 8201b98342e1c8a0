import './disableTelemetry.js';
import { Piscina } from 'piscina';
import { ReaderUnavailableError } from '../../app/images/ReaderUnavailableError.js';
import { createCancellationFlag, isCancelled, requestCancellation } from './cancellationFlag.js';

const RETRY_OPTIONS = { retryAfterSeconds: 5 };

/** Starts the threads of worker.js. At most `maxTaskCount` tasks run or wait at a time. */
export async function createWorkerPool({ workerCount, maxTaskCount }) {
  const piscina = new Piscina({
    filename: new URL('worker.js', import.meta.url).href,
    minThreads: workerCount,
    maxThreads: workerCount,
    stricterFIFO: true,
  });
  const pendingFlags = new Set();
  let isClosed = false;

  async function runTask(name, payload, signal) {
    if (pendingFlags.size >= maxTaskCount) {
      const message = `The reader's queue is full at ${maxTaskCount} images`;
      throw new ReaderUnavailableError('reader_busy', message, RETRY_OPTIONS);
    }
    const cancellationFlag = createCancellationFlag();
    const cancelTask = () => requestCancellation(cancellationFlag);
    if (isClosed || signal?.aborted) cancelTask();
    signal?.addEventListener('abort', cancelTask);
    pendingFlags.add(cancellationFlag);
    try {
      return await piscina.run({ ...payload, cancellationFlag }, { name });
    } catch (error) {
      if (!isCancelled(cancellationFlag)) throw error;
      throw new ReaderUnavailableError('reader_unavailable', 'Reading was cancelled', RETRY_OPTIONS);
    } finally {
      pendingFlags.delete(cancellationFlag);
      signal?.removeEventListener('abort', cancelTask);
    }
  }

  /** Cancels the pending tasks, waits until the threads are idle, and stops them. */
  async function close() {
    isClosed = true;
    pendingFlags.forEach(requestCancellation);
    await piscina.close();
  }

  await Promise.all(Array.from({ length: workerCount }, () => piscina.run(null, { name: 'confirmStartup' })));
  return { runTask, isReady: () => !isClosed && piscina.threads.length > 0, close };
}
