import { formatInstant } from '@doughkeep/core/dates';
import mobilePhone from '@iconify-icons/fluent-emoji-flat/mobile-phone';
import parcel from '@iconify-icons/fluent-emoji-flat/package';
import { RowCard } from '@/components/RowCard';
import { useAppStore } from '@/context/StoreContext';
import { useDeviceData } from '@/hooks/useDeviceData';
import { DataFigures } from './DataFigures';

export function BackupDataCard({ remoteBackup, ...cardProps }) {
  const savedAtText = useAppStore(({ now }) => formatInstant(remoteBackup.updatedAt, now));
  return (
    <RowCard illustration={parcel} title="Your backup" subtitle={`Saved ${savedAtText}`} {...cardProps}>
      <DataFigures fields={remoteBackup.fields} />
    </RowCard>
  );
}

export function DeviceDataCard(cardProps) {
  const { deviceFields } = useDeviceData();
  return (
    <RowCard illustration={mobilePhone} title="This phone" subtitle="What’s here right now" {...cardProps}>
      <DataFigures fields={deviceFields} />
    </RowCard>
  );
}
