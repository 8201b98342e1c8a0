import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';

export function GoalsScreen() {
  return <Screen header={<TabHeader title="Goals" />} />;
}
