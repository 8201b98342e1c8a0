import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { EqualRow, Row } from '@/components/Layout';
import { SIZES } from '@/constants/theme';
import { useAppStore } from '@/context/StoreContext';
import { useMoney } from '@/hooks/useMoney';

/** The main button of a goal's sheet, beside a delete button when `goal` is already stored. */
export function GoalSheetFooter({ goal, label, onPress }) {
  const { formatAmount } = useMoney();
  const deleteGoal = useAppStore((state) => state.deleteGoal);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  if (isConfirmingDeletion) {
    return (
      <>
        <AppText role="alert" variant="strong" align="center">
          Delete this goal?{goal.saved > 0 && `\nIts ${formatAmount(goal.saved)} goes to your next one.`}
        </AppText>
        <EqualRow>
          <Button label="Keep it" onPress={() => setIsConfirmingDeletion(false)} />
          <Button label="Delete" variant="danger" onPress={() => deleteGoal(goal.id)} />
        </EqualRow>
      </>
    );
  }

  return (
    <Row>
      {goal && (
        <IconButton
          icon="trash-outline"
          label="Delete goal"
          background="tintRed"
          color="danger"
          size={SIZES.button}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      <Button label={label} style={styles.button} onPress={onPress} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
