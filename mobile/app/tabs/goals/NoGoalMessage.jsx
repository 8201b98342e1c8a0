import airplane from '@iconify-icons/fluent-emoji-flat/airplane';
import bullseye from '@iconify-icons/fluent-emoji-flat/bullseye';
import headphone from '@iconify-icons/fluent-emoji-flat/headphone';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Layout';
import { StateMessage } from '@/components/StateMessage';
import { getGoalIllustration } from '@/constants/goalIllustrations';
import { useGoals } from '@/hooks/useGoals';
import { useMoney } from '@/hooks/useMoney';

const SUGGESTED_NAMES = ['Weekend trip', 'New phone', 'Concert', 'Rainy day fund'];

/** Shown without an unfinished goal. `onAdd` receives the name of a chosen suggestion. */
export function NoGoalMessage({ onAdd }) {
  const { formatAmount } = useMoney();
  const { completedGoals, unallocatedAmount } = useGoals();

  return (
    <StateMessage
      source={bullseye}
      leftSource={headphone}
      rightSource={airplane}
      background="tintBlue"
      title={completedGoals.length > 0 ? 'What’s next?' : 'What beats takeout?'}
      message={
        unallocatedAmount > 0
          ? `You’ve already kept ${formatAmount(unallocatedAmount)} toward whatever you pick.`
          : 'Pick one thing you’d rather have. Every clean day brings it into focus.'
      }
    >
      <Column gap={16}>
        <Button label="Add a goal" icon="add" onPress={onAdd} />
        <Row gap={8} justify="center" wrap>
          {SUGGESTED_NAMES.map((name) => (
            <Chip
              key={name}
              role="button"
              label={name}
              illustration={getGoalIllustration(name)}
              onPress={() => onAdd(name)}
            />
          ))}
        </Row>
      </Column>
    </StateMessage>
  );
}
