import sparkles from '@iconify-icons/fluent-emoji-flat/sparkles';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AddButton } from '@/components/AddButton';
import { AppText, Heading } from '@/components/AppText';
import { RowCard } from '@/components/RowCard';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { useCelebrationRedirect } from '@/hooks/useCelebrationRedirect';
import { useGoals } from '@/hooks/useGoals';
import { usePlusGate } from '@/hooks/usePlusGate';
import { GoalCard } from './GoalCard';
import { CompletedGoalRow, QueuedGoalRow } from './GoalRows';
import { GoalSheet } from './GoalSheet';
import { NoGoalMessage } from './NoGoalMessage';
import { ReadOnlyGoalSheet } from './ReadOnlyGoalSheet';

/** The route parameter `isAdding` opens the new goal sheet, so that Home and the paywall can lead to it. */
export function GoalsScreen({ navigation, route }) {
  const isFocused = useIsFocused();
  const { hasPlus, openPlusScreen } = usePlusGate();
  const { unfinishedGoals, editableGoals, completedGoals, canAddGoal, canAddGoalWithPlus } = useGoals();
  const [selectedGoalId, setSelectedGoalId] = useState(null);
  useCelebrationRedirect();

  const [firstGoal, ...queuedGoals] = unfinishedGoals;
  const selectedGoal = unfinishedGoals.find((goal) => goal.id === selectedGoalId);
  const SelectedGoalSheet = editableGoals.includes(selectedGoal) ? GoalSheet : ReadOnlyGoalSheet;

  function openNewGoalSheet(suggestedName) {
    navigation.setParams({ isAdding: true, suggestedName });
  }

  function handleAdd() {
    if (canAddGoal) openNewGoalSheet();
    else openPlusScreen('Tabs', { screen: 'Goals', params: { isAdding: true } });
  }

  return (
    <Screen
      header={<TabHeader title="Goals" />}
      overlay={firstGoal && canAddGoalWithPlus && <AddButton label="Add a goal" onPress={handleAdd} />}
    >
      {firstGoal ? (
        <>
          <GoalCard goal={firstGoal} onPress={() => setSelectedGoalId(firstGoal.id)} />
          <Heading style={styles.heading}>Up next</Heading>
        </>
      ) : (
        <NoGoalMessage onAdd={openNewGoalSheet} />
      )}
      {queuedGoals.map((goal, rowIndex) => (
        <QueuedGoalRow
          key={goal.id}
          goal={goal}
          isReadOnly={!editableGoals.includes(goal)}
          background={rowIndex === 0 ? 'tintPurple' : 'tintOrange'}
          onPress={() => setSelectedGoalId(goal.id)}
        />
      ))}
      {unfinishedGoals.length === 1 && (
        <RowCard
          background="tintPurple"
          illustration={sparkles}
          title="Line up another goal"
          subtitle={hasPlus ? 'It starts filling when this one’s done.' : 'Save for three at once with Plus.'}
          onPress={handleAdd}
        />
      )}
      {hasPlus && !canAddGoal && (
        <AppText variant="caption" color="textMuted" align="center">
          Three at a time. Finish one to add another.
        </AppText>
      )}

      {completedGoals.length > 0 && <Heading style={styles.heading}>Already yours</Heading>}
      {completedGoals.map((goal) => (
        <CompletedGoalRow
          key={goal.id}
          goal={goal}
          onPress={() => navigation.navigate('GoalCompleted', { goalId: goal.id })}
        />
      ))}

      {isFocused && selectedGoal && (
        <SelectedGoalSheet goal={selectedGoal} onClose={() => setSelectedGoalId(null)} />
      )}
      {isFocused && route.params?.isAdding && (
        <GoalSheet
          suggestedName={route.params.suggestedName}
          onClose={() => navigation.setParams({ isAdding: false })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 6 },
});
