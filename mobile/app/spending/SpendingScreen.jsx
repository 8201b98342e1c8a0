import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { CalendarTab } from './CalendarTab';
import { InsightsTab } from './InsightsTab';
import { OrdersTab } from './OrdersTab';

const TABS = [
  { value: 'insights', label: 'Insights' },
  { value: 'orders', label: 'Orders' },
  { value: 'calendar', label: 'Calendar' },
];

/** The optional route param `tab` is the value of the tab to open. */
export function SpendingScreen({ navigation, route }) {
  const [tab, setTab] = useState(route.params?.tab ?? 'insights');

  const header = (
    <>
      <ScreenHeader
        title="Your spending"
        action={<IconButton icon="add" label="Add orders" onPress={() => navigation.navigate('Import')} />}
        onBack={navigation.goBack}
      />
      <View style={styles.tabs}>
        <SegmentedControl options={TABS} value={tab} onChange={setTab} />
      </View>
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      {tab === 'insights' && <InsightsTab />}
      {tab === 'orders' && <OrdersTab />}
      {tab === 'calendar' && <CalendarTab />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.page, paddingBottom: 8 },
});
