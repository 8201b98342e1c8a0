import { useEffect, useState } from 'react';

const LOADING_RESULT = { status: 'loading', value: null };

/**
 * Calls `loadValue`, whose identity must be stable, on mount and on each `retryLoad`.
 *
 * @returns {{status: 'loading'|'ready'|'failed', value: *, error?: Error, retryLoad: Function}}
 */
export function useAsyncResult(loadValue) {
  const [result, setResult] = useState(LOADING_RESULT);
  const isLoading = result === LOADING_RESULT;

  useEffect(() => {
    if (!isLoading) return;
    loadValue().then(
      (value) => setResult({ status: 'ready', value }),
      (error) => setResult({ status: 'failed', value: null, error }),
    );
  }, [isLoading, loadValue]);

  return { ...result, retryLoad: () => setResult(LOADING_RESULT) };
}
