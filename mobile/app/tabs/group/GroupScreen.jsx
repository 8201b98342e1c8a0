import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';

export function GroupScreen() {
  return <Screen header={<TabHeader title="Group" />} />;
}
