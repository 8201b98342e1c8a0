import { Chip } from '@/components/Chip';
import { useAppStore } from '@/context/StoreContext';

/** Switches the one preference that the fakeaway, fast meals and fridge meals all follow. */
export function VegetarianChip() {
  const isVegetarian = useAppStore((state) => state.isVegetarian);
  const setVegetarian = useAppStore((state) => state.setVegetarian);

  return (
    <Chip
      role="checkbox"
      label="Vegetarian"
      icon={isVegetarian ? 'checkmark' : 'leaf-outline'}
      isSelected={isVegetarian}
      onPress={() => setVegetarian(!isVegetarian)}
    />
  );
}
