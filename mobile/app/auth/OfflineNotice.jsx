import { Notice } from '@/components/Notice';
import { useAppStore } from '@/context/StoreContext';

/** Renders nothing while the device is online. */
export function OfflineNotice({ message }) {
  const isOnline = useAppStore((state) => state.isOnline);
  return isOnline ? null : <Notice tone="offline" title="You’re offline" message={message} />;
}
