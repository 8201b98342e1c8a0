import pizza from '@iconify-icons/fluent-emoji-flat/pizza';
import sushi from '@iconify-icons/fluent-emoji-flat/sushi';
import takeoutBox from '@iconify-icons/fluent-emoji-flat/takeout-box';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { StateMessage } from '@/components/StateMessage';
import { SPACING } from '@/constants/theme';
import { useAppStore } from '@/context/StoreContext';
import { useOrderSearch } from '@/hooks/useOrderSearch';
import { OrderList } from './OrderList';
import { StoredOrderSheet } from './StoredOrderSheet';

function NoOrdersMessage() {
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
      <StateMessage
        source={takeoutBox}
        leftSource={pizza}
        rightSource={sushi}
        title="No orders yet"
        message="Orders you import or log will line up here."
      >
        <Button label="Import screenshots" onPress={() => navigation.navigate('Import')} />
        <Button
          label="Add one by hand"
          variant="outline"
          onPress={() => navigation.navigate('Import', { isAddingOrder: true })}
        />
      </StateMessage>
    </ScrollView>
  );
}

export function OrdersTab() {
  const hasOrders = useAppStore((state) => state.orders.length > 0);
  const [query, setQuery] = useState('');
  const [selectedOrder, setSelectedOrder] = useState(null);
  const sections = useOrderSearch(query);

  if (!hasOrders) return <NoOrdersMessage />;

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search orders" value={query} onChange={setQuery} />
      </View>
      <OrderList sections={sections} onSelectOrder={setSelectedOrder} />
      {selectedOrder && <StoredOrderSheet order={selectedOrder} onClose={() => setSelectedOrder(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.page, paddingVertical: 4 },
});
