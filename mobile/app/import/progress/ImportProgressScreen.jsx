import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button } from '@/components/Button';
import { EqualRow } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAppStore } from '@/context/StoreContext';
import { useImportProgress } from '@/hooks/useImportProgress';
import { DiscardImportButton } from '../DiscardImportButton';
import { ProviderConsent } from '../ProviderConsent';
import { FailedScreenshots } from './FailedScreenshots';
import { ReadingProgress } from './ReadingProgress';

export function ImportProgressScreen({ navigation }) {
  const progress = useImportProgress();
  const removeImageRequests = useAppStore((state) => state.removeImageRequests);
  const retryImageRequests = useAppStore((state) => state.retryImageRequests);
  const isFocused = useIsFocused();
  const { status, waitReason, hasDrafts, queuedCount, failedRequests } = progress;

  useEffect(() => {
    if (!isFocused) return;
    if (status === 'review') navigation.replace('Review');
    if (status === null) navigation.goBack();
  }, [isFocused, navigation, status]);

  function handleCancel() {
    removeImageRequests((request) => request.kind === 'screenshot' && request.status === 'queued');
  }

  const header = (
    <ScreenHeader title="Your screenshots" action={<DiscardImportButton />} onBack={navigation.goBack} />
  );

  if (status === 'pending' && waitReason === 'provider') {
    return (
      <Screen header={header}>
        <ProviderConsent onDecline={handleCancel} />
      </Screen>
    );
  }

  const canRetry = status === 'failed' && failedRequests.some((request) => request.photo_name !== null);
  const footer = (
    <EqualRow>
      {queuedCount > 0 && (
        <Button label={hasDrafts ? 'Skip the rest' : 'Cancel'} variant="outline" onPress={handleCancel} />
      )}
      {canRetry && (
        <Button
          label="Try again"
          variant={hasDrafts ? 'outline' : 'primary'}
          onPress={() => retryImageRequests('screenshot')}
        />
      )}
      {hasDrafts && status !== 'reading' && (
        <Button label="Continue" onPress={() => navigation.replace('Review')} />
      )}
    </EqualRow>
  );

  return (
    <Screen header={header} footer={footer}>
      {status === 'failed' && <FailedScreenshots progress={progress} />}
      {status !== 'failed' && progress.requests.length > 0 && <ReadingProgress progress={progress} />}
    </Screen>
  );
}
