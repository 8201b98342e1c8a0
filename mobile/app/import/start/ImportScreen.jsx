import { useState } from 'react';
import { Button } from '@/components/Button';
import { ListItem, ListSection } from '@/components/ListSection';
import { NumberedSteps } from '@/components/NumberedSteps';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { showToast } from '@/components/ToastHost';
import { useAppStore } from '@/context/StoreContext';
import { MAX_SCREENSHOT_COUNT, usePickScreenshots } from '@/hooks/usePickScreenshots';
import { AddOrderSheet } from '../AddOrderSheet';
import { PendingImportCard } from '../PendingImportCard';
import { AiOffCard } from './AiOffCard';
import { CaptureGuide } from './CaptureGuide';

const STEPS = [
  { title: 'Open your past orders', subtitle: 'Any delivery app will do.' },
  { title: 'Screenshot as you scroll', subtitle: 'Overlap a little. We’ll spot the repeats.' },
  { title: 'Throw in a receipt or two', subtitle: 'That’s where the fees and tips hide.' },
];

export function ImportScreen({ navigation, route }) {
  const isAiAllowed = useAppStore((state) => state.profile.ai_allowed);
  const pickScreenshots = usePickScreenshots();
  const [isAddingOrder, setIsAddingOrder] = useState(route.params?.isAddingOrder ?? false);

  async function handlePick() {
    const { queuedCount, skippedCount } = await pickScreenshots();
    if (skippedCount > 0) showToast(`Reading the first ${queuedCount}. Add the other ${skippedCount} next.`);
    if (queuedCount > 0) navigation.navigate('ImportProgress');
  }

  return (
    <Screen
      header={<ScreenHeader title="Import orders" onBack={navigation.goBack} />}
      footer={
        isAiAllowed && (
          <Button label={`Choose up to ${MAX_SCREENSHOT_COUNT} screenshots`} onPress={handlePick} />
        )
      }
    >
      <PendingImportCard />
      {isAiAllowed ? (
        <>
          <CaptureGuide />
          <NumberedSteps steps={STEPS} />
        </>
      ) : (
        <AiOffCard />
      )}
      <ListSection title="Other ways">
        <ListItem
          icon="create-outline"
          background="tintGreen"
          title="Enter orders by hand"
          onPress={() => setIsAddingOrder(true)}
        />
        <ListItem
          icon="document-text-outline"
          background="tintBlue"
          title="Import a history file"
          subtitle="Every Uber Eats or DoorDash order"
          onPress={() => navigation.navigate('FileImport')}
        />
        <ListItem
          icon="calculator-outline"
          background="tintOrange"
          title="Quick estimate"
          onPress={() => navigation.navigate('Estimate')}
        />
      </ListSection>
      {isAddingOrder && (
        <AddOrderSheet
          onAdded={() => navigation.navigate('Review')}
          onClose={() => setIsAddingOrder(false)}
        />
      )}
    </Screen>
  );
}
