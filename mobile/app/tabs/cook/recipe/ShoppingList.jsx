import { StyleSheet } from 'react-native';
import { AppText, Heading } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { SIZES } from '@/constants/theme';

function ShoppingItem({ item, isChecked, onPress }) {
  const name = item.isOptional ? `${item.name} (optional)` : item.name;

  return (
    <Touchable
      role="checkbox"
      aria-label={`${name}, ${item.quantityText}`}
      aria-checked={isChecked}
      style={styles.item}
      onPress={onPress}
    >
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isChecked ? 'success' : 'textMuted'}
      />
      <AppText color={isChecked ? 'textMuted' : 'text'} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="strong">{item.quantityText}</AppText>
    </Touchable>
  );
}

/** `shoppingList` is the result of useShoppingList. */
export function ShoppingList({ shoppingList }) {
  const { sections, checkedIds, toggleItem } = shoppingList;

  return (
    <Card>
      {sections.map(({ aisleName, items }) => (
        <Column key={aisleName} gap={0}>
          <Heading variant="captionStrong" color="textMuted">
            {aisleName}
          </Heading>
          {items.map((item) => (
            <ShoppingItem
              key={item.id}
              item={item}
              isChecked={checkedIds.includes(item.id)}
              onPress={() => toggleItem(item.id)}
            />
          ))}
        </Column>
      ))}
      <AppText variant="caption" color="textMuted">
        Plus salt and pepper. Brands differ, so check the labels if you have an allergy or avoid anything.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flex: 1 },
});
