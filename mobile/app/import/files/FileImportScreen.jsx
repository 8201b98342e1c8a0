import { useState } from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import { ExportGuide } from './ExportGuide';
import { FileProblems } from './FileProblems';

export function FileImportScreen({ navigation }) {
  const { documents } = useServices();
  const importFiles = useAppStore((state) => state.importFiles);
  const [failedOutcome, setFailedOutcome] = useState(null);

  function openReview({ omitsFees }) {
    navigation.replace('Review', { omitsFees });
  }

  async function handlePick() {
    const files = await documents.pickFiles();
    if (files.length === 0) return;
    const outcome = await importFiles(files);
    if (outcome.isOverLimit || outcome.failures.length > 0) setFailedOutcome(outcome);
    else if (navigation.isFocused()) openReview(outcome);
  }

  const header = <ScreenHeader title="History file" onBack={navigation.goBack} />;

  if (failedOutcome === null) {
    return (
      <Screen key="guide" header={header} footer={<Button label="Choose a file" onPress={handlePick} />}>
        <ExportGuide />
      </Screen>
    );
  }

  const footer =
    failedOutcome.orderCount > 0 && !failedOutcome.isOverLimit ? (
      <Button label="Continue" onPress={() => openReview(failedOutcome)} />
    ) : (
      <Button label="Try another file" onPress={() => setFailedOutcome(null)} />
    );

  return (
    <Screen key="problems" header={header} footer={footer}>
      <FileProblems outcome={failedOutcome} />
    </Screen>
  );
}
