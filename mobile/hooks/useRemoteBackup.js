import { useEffect, useState } from 'react';
import { useAppStore } from '@/context/StoreContext';

const LOADING_RESULT = { isLoading: true, remoteBackup: null, error: null };

/** Downloads the backup when the caller mounts. After loading, `remoteBackup` is null when there is none. */
export function useRemoteBackup() {
  const fetchBackup = useAppStore((state) => state.fetchBackup);
  const [result, setResult] = useState(LOADING_RESULT);

  useEffect(() => {
    if (!result.isLoading) return;
    fetchBackup().then(
      (remoteBackup) => setResult({ isLoading: false, remoteBackup, error: null }),
      (error) => setResult({ isLoading: false, remoteBackup: null, error }),
    );
  }, [fetchBackup, result.isLoading]);

  return { ...result, reloadBackup: () => setResult(LOADING_RESULT) };
}
