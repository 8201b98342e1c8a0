import barChart from '@iconify-icons/fluent-emoji-flat/bar-chart';
import coin from '@iconify-icons/fluent-emoji-flat/coin';
import pizza from '@iconify-icons/fluent-emoji-flat/pizza';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText, Heading } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateMessage } from '@/components/StateMessage';
import { useBudget } from '@/hooks/useBudget';
import { usePlusGate } from '@/hooks/usePlusGate';
import { BudgetSheet } from './BudgetSheet';
import { CurrentWeek } from './CurrentWeek';
import { describeWeeksWithin } from './describeWeeksWithin';
import { PastWeekRow } from './PastWeekRow';

function NoBudgetMessage() {
  return (
    <StateMessage
      source={barChart}
      leftSource={pizza}
      rightSource={coin}
      background="tintGreen"
      title="Cut back, don’t quit"
      message="Pick what delivery may cost you each week. We’ll warn you when it’s nearly spent, and never block a thing."
    />
  );
}

export function BudgetScreen({ navigation }) {
  const { hasPlus, openPlusScreen } = usePlusGate();
  const budget = useBudget();
  const [isEditing, setIsEditing] = useState(false);
  const { currentWeek, pastWeeks } = budget;

  function handleEdit() {
    if (hasPlus) setIsEditing(true);
    else openPlusScreen('Budget');
  }

  const editButton = currentWeek && <IconButton icon="pencil" label="Change budget" onPress={handleEdit} />;
  const listHeader = (
    <Column style={styles.grow}>
      {currentWeek ? <CurrentWeek week={currentWeek} /> : <NoBudgetMessage />}
      {pastWeeks.length > 0 && (
        <Column gap={0} style={styles.pastWeeksHeading}>
          <Heading>Past weeks</Heading>
          <AppText variant="caption" color="textMuted">
            {describeWeeksWithin(budget)}
          </AppText>
        </Column>
      )}
    </Column>
  );

  return (
    <Screen
      header={<ScreenHeader title="Budget mode" action={editButton} onBack={navigation.goBack} />}
      footer={
        !currentWeek && <Button label={hasPlus ? 'Set my budget' : 'See Plus plans'} onPress={handleEdit} />
      }
      isScrollable={false}
    >
      <FlatList
        data={pastWeeks}
        keyExtractor={(week) => week.startDate}
        renderItem={({ item: week }) => <PastWeekRow week={week} />}
        ListHeaderComponent={listHeader}
        ListHeaderComponentStyle={styles.grow}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
      />
      {isEditing && (
        <BudgetSheet currentBudget={currentWeek?.budget ?? null} onClose={() => setIsEditing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  pastWeeksHeading: { marginTop: 6 },
});
