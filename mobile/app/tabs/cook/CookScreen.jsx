import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';

export function CookScreen() {
  return <Screen header={<TabHeader title="Cook" />} />;
}
