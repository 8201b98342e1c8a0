// Piscina cancels a running task by terminating its thread, which can crash the process while ONNX Runtime
// runs and always costs a model reload. Tasks poll this flag in shared memory instead.

export function createCancellationFlag() {
  return new Uint8Array(new SharedArrayBuffer(1));
}

export function requestCancellation(cancellationFlag) {
  Atomics.store(cancellationFlag, 0, 1);
}

export function isCancelled(cancellationFlag) {
  return Atomics.load(cancellationFlag, 0) === 1;
}

export function throwIfCancelled(cancellationFlag) {
  if (isCancelled(cancellationFlag)) throw new Error('The task was cancelled');
}
