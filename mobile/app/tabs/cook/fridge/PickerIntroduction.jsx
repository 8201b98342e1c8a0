import broccoli from '@iconify-icons/fluent-emoji-flat/broccoli';
import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import shield from '@iconify-icons/fluent-emoji-flat/shield';
import { useNavigation } from '@react-navigation/native';
import { RowCard } from '@/components/RowCard';
import { useAppStore } from '@/context/StoreContext';
import { useKitchen } from '@/hooks/useKitchen';
import { formatIngredientNames } from '../formatIngredientNames';

/** Says why the fridge screen asks for ingredients instead of showing meals. */
export function PickerIntroduction() {
  const navigation = useNavigation();
  const isAiAllowed = useAppStore((state) => state.profile.ai_allowed);
  const { isPhotoSparse, photoIngredients } = useKitchen();

  if (isPhotoSparse) {
    return (
      <RowCard
        aria-live="polite"
        background="tintOrange"
        illustration={magnifyingGlass}
        title={
          photoIngredients.length > 0
            ? `We only spotted ${formatIngredientNames(photoIngredients)}`
            : 'We couldn’t spot any ingredients'
        }
        subtitle="Food without a clear label is easy to miss. Tap what you have."
      />
    );
  }
  if (!isAiAllowed) {
    return (
      <RowCard
        background="tintPurple"
        illustration={shield}
        title="Tap what you have"
        subtitle="AI is off. To use a photo instead, switch it on in Settings."
        onPress={() => navigation.navigate('Settings')}
      />
    );
  }
  return (
    <RowCard
      background="tintBlue"
      illustration={broccoli}
      title="What do you have?"
      subtitle="Three or four things are usually enough for dinner."
    />
  );
}
