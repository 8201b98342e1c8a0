import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';

export function HomeScreen() {
  return <Screen header={<TabHeader title="Home" />} />;
}
