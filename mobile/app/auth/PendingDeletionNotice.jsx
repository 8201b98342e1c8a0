import { Button } from '@/components/Button';
import { EqualRow } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';

/** Reports an account that "Delete everything" has not deleted yet. Renders nothing otherwise. */
export function PendingDeletionNotice() {
  const { accountApi, device } = useServices();
  const accountDeletion = useAppStore((state) => state.accountDeletion);
  const isOnline = useAppStore((state) => state.isOnline);
  const dismissUnconfirmedDeletion = useAppStore((state) => state.dismissUnconfirmedDeletion);

  if (accountDeletion === null) return null;

  if (accountDeletion === 'pending') {
    const nextStep = isOnline
      ? 'We’ll keep trying until the rest is gone.'
      : 'The rest goes when you’re back online.';
    return (
      <Notice
        tone={isOnline ? 'info' : 'offline'}
        title="Deleting your account"
        message={`This phone is wiped. ${nextStep}`}
      />
    );
  }

  return (
    <Notice
      tone="warning"
      title="Your account may still exist"
      message="You were signed out before we could confirm it’s gone. Finish on our website, with a code we email you."
    >
      <EqualRow gap={8}>
        <Button label="Dismiss" variant="outline" isCompact onPress={dismissUnconfirmedDeletion} />
        <Button
          label="Finish"
          icon="open-outline"
          isCompact
          onPress={() => device.openUrl(accountApi.deletionPageUrl)}
        />
      </EqualRow>
    </Notice>
  );
}
