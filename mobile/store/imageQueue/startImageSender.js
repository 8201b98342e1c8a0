/** Starts and aborts the reader's network calls so that they follow the queue in the store. */
import { REQUEST_KINDS } from './requestKinds';
import { selectWaitReason } from './selectors';

export const MAX_CONCURRENT_IMAGE_COUNT = 3;
const MAX_ATTEMPT_COUNT = 5;
// The backend's rate limit window. A longer Retry-After, such as a daily cap, is reported as a failure.
const MAX_RETRY_AFTER_SECONDS = 600;

function getRetryDelayMs({ status, retryAfterSeconds }) {
  // A 401 has already ended the session, and the image routes also work without one.
  if (status === 401) return 0;
  return retryAfterSeconds && retryAfterSeconds <= MAX_RETRY_AFTER_SECONDS ? retryAfterSeconds * 1000 : null;
}

function isSendable(request) {
  return request.status === 'queued' && request.photo_name !== null;
}

/** @returns {Function} Stops sending and aborts every call. */
export function startImageSender({ store, services }) {
  // Both are keyed by request object, which the store replaces on every change of status.
  const controllers = new Map();
  const attemptCounts = new WeakMap();
  const retryTimers = new Set();

  function failRequests(isTarget, failureCode = 'unknown') {
    store.getState().updateImageRequests(isTarget, { status: 'failed', failure_code: String(failureCode) });
  }

  function pauseQueue(delayMs) {
    const timer = setTimeout(() => {
      retryTimers.delete(timer);
      if (retryTimers.size === 0) store.setState({ isReaderBusy: false });
    }, delayMs);
    retryTimers.add(timer);
    store.setState({ isReaderBusy: true });
  }

  function handleError(request, error) {
    attemptCounts.set(request, (attemptCounts.get(request) ?? 0) + 1);
    const delayMs = getRetryDelayMs(error);
    if (delayMs !== null && attemptCounts.get(request) < MAX_ATTEMPT_COUNT) return pauseQueue(delayMs);
    // No image is sent without the GET /reader response, so its failure applies to all of them.
    failRequests(store.getState().reader === null ? isSendable : (other) => other === request, error.code);
  }

  function storeResult(request, result) {
    if (result.failureCode) return failRequests((other) => other === request, result.failureCode);
    store.setState((state) => ({
      ...REQUEST_KINDS[request.kind].applyResult({ state, services, request, result }),
      imageRequests: state.imageRequests.map((other) =>
        other === request ? { ...other, status: 'done' } : other,
      ),
    }));
  }

  /** Sends the image of `request`, or GET /reader in its place while the provider is unknown. */
  async function startCall(request) {
    const controller = new AbortController();
    const { signal } = controller;
    const state = store.getState();
    controllers.set(request, controller);
    try {
      const result = await (state.reader === null
        ? services.readerApi.fetchReader({ signal })
        : REQUEST_KINDS[request.kind].readImage({ photoName: request.photo_name, signal, state, services }));
      if (signal.aborted) return;
      controllers.delete(request);
      if (state.reader === null) store.setState({ reader: result });
      else storeResult(request, result);
    } catch (error) {
      if (signal.aborted) return;
      controllers.delete(request);
      handleError(request, error);
    }
  }

  function syncCalls() {
    const state = store.getState();
    const requests = state.profile.ai_allowed && state.isOnline ? state.imageRequests.filter(isSendable) : [];
    for (const [request, controller] of controllers) {
      if (requests.includes(request)) continue;
      controllers.delete(request);
      controller.abort();
    }

    if (selectWaitReason(state) !== null) return;
    const maxCallCount = state.reader === null ? 1 : MAX_CONCURRENT_IMAGE_COUNT;
    for (const request of requests) {
      if (controllers.size < maxCallCount && !controllers.has(request)) startCall(request);
    }
  }

  const unsubscribe = store.subscribe(syncCalls);
  syncCalls();
  return () => {
    unsubscribe();
    retryTimers.forEach((timer) => clearTimeout(timer));
    controllers.forEach((controller) => controller.abort());
  };
}
