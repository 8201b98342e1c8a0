import { formatCount } from '@doughkeep/core/text';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ListItem, ListSection } from '@/components/ListSection';
import { showToast } from '@/components/ToastHost';
import { useOrderExport } from '@/hooks/useOrderExport';
import { DeleteEverythingSheet } from './DeleteEverythingSheet';

export function DataSettings() {
  const navigation = useNavigation();
  const { orderCount, exportOrders } = useOrderExport();
  const [isDeleting, setIsDeleting] = useState(false);

  async function handleExport() {
    try {
      await exportOrders();
    } catch {
      showToast('We couldn’t share your orders. Please try again.');
    }
  }

  return (
    <ListSection title="Your data">
      <ListItem
        icon="add-circle-outline"
        background="tintBlue"
        title="Import orders"
        subtitle="From screenshots or a history file"
        onPress={() => navigation.navigate('Import')}
      />
      <ListItem
        icon="share-outline"
        background="tintOrange"
        title="Export orders"
        subtitle={
          orderCount === 0 ? 'No orders yet' : `${formatCount(orderCount, 'order')} as a spreadsheet file`
        }
        isDisabled={orderCount === 0}
        onPress={handleExport}
      />
      <ListItem
        icon="trash-outline"
        background="tintRed"
        color="danger"
        title="Delete everything"
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && <DeleteEverythingSheet onClose={() => setIsDeleting(false)} />}
    </ListSection>
  );
}
