import locked from '@iconify-icons/fluent-emoji-flat/locked';
import motorScooter from '@iconify-icons/fluent-emoji-flat/motor-scooter';
import pizza from '@iconify-icons/fluent-emoji-flat/pizza';
import { PlusRequiredScreen } from '@/app/paywall/PlusRequiredScreen';
import { useBlock } from '@/hooks/useBlock';
import { usePlusGate } from '@/hooks/usePlusGate';
import { ActiveBlock } from './ActiveBlock';
import { BlockSetup } from './BlockSetup';
import { CompletedBlock } from './CompletedBlock';
import { EndedBlock } from './EndedBlock';

export function BlockScreen() {
  const { status } = useBlock();
  const { hasPlus } = usePlusGate();

  if (status === 'active') return <ActiveBlock />;
  if (status === 'completed') return <CompletedBlock />;
  if (status === 'ended_early') return <EndedBlock />;
  if (hasPlus) return <BlockSetup />;
  return (
    <PlusRequiredScreen
      featureName="Blocking"
      message="Shut delivery apps and their websites for 30, 90 or 365 days."
      source={locked}
      leftSource={pizza}
      rightSource={motorScooter}
    />
  );
}
