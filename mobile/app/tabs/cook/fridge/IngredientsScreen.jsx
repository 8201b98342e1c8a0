import { ScreenHeader } from '@/components/ScreenHeader';
import { useAppStore } from '@/context/StoreContext';
import { IngredientPicker } from './IngredientPicker';

export function IngredientsScreen({ navigation }) {
  const toggleKitchenIngredient = useAppStore((state) => state.toggleKitchenIngredient);

  return (
    <IngredientPicker
      header={<ScreenHeader title="In your kitchen" onBack={navigation.goBack} />}
      onToggle={toggleKitchenIngredient}
      onDone={navigation.goBack}
    />
  );
}
