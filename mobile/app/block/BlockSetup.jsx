import { BLOCK_LENGTHS } from '@doughkeep/core/locks';
import locked from '@iconify-icons/fluent-emoji-flat/locked';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IntroductionCard } from '@/app/lock/IntroductionCard';
import { SelectionCard } from '@/app/lock/SelectionCard';
import { useOpenLockSetup } from '@/app/lock/useOpenLockSetup';
import { Heading } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useBlock } from '@/hooks/useBlock';
import { useBlockerStatus } from '@/hooks/useLock';
import { BlockLengthOptions } from './BlockLengthOptions';
import { StartBlockSheet } from './StartBlockSheet';

export function BlockSetup() {
  const navigation = useNavigation();
  const { now } = useBlock();
  const isReady = useBlockerStatus() === 'ready';
  const openLockSetup = useOpenLockSetup();
  const [lengthDays, setLengthDays] = useState(BLOCK_LENGTHS[0]);
  const [isConfirming, setIsConfirming] = useState(false);

  const footer = isReady ? (
    <Button label={`Block for ${lengthDays} days`} icon="lock-closed" onPress={() => setIsConfirming(true)} />
  ) : (
    <Button label="Choose what to block" onPress={openLockSetup} />
  );

  return (
    <Screen header={<ScreenHeader title="Block delivery" onBack={navigation.goBack} />} footer={footer}>
      <IntroductionCard
        background="brand"
        illustration={locked}
        title={'Take it off\nthe menu'}
        message="Apps and websites stay shut, even with Doughkeep closed."
      />
      <Heading>For how long?</Heading>
      <BlockLengthOptions
        lengths={BLOCK_LENGTHS}
        startDate={now}
        now={now}
        value={lengthDays}
        onChange={setLengthDays}
      />
      <Heading>What’s blocked</Heading>
      <SelectionCard />
      {isConfirming && <StartBlockSheet lengthDays={lengthDays} onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
