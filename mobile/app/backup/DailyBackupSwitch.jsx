import { ListIcon } from '@/components/ListSection';
import { SwitchRow } from '@/components/SwitchRow';

export function DailyBackupSwitch({ value, onChange }) {
  return (
    <SwitchRow
      leading={<ListIcon name="sync-outline" background="tintGreen" />}
      title="Back up daily"
      subtitle="When you open the app"
      value={value}
      onChange={onChange}
    />
  );
}
