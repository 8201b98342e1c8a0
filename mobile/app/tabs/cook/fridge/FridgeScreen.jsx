import { useState } from 'react';
import { ProviderConsent } from '@/app/import/ProviderConsent';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAppStore } from '@/context/StoreContext';
import { useFridgePhoto } from '@/hooks/useFridgePhoto';
import { useKitchen } from '@/hooks/useKitchen';
import { IngredientPicker } from './IngredientPicker';
import { MealIdeas } from './MealIdeas';
import { PendingPhotoCard } from './PendingPhotoCard';
import { PickerIntroduction } from './PickerIntroduction';
import { ReadingPhoto } from './ReadingPhoto';

export function FridgeScreen({ navigation }) {
  const isAiAllowed = useAppStore((state) => state.profile.ai_allowed);
  const discardFridgePhoto = useAppStore((state) => state.discardFridgePhoto);
  const dismissPhotoResult = useAppStore((state) => state.dismissPhotoResult);
  const toggleKitchenIngredient = useAppStore((state) => state.toggleKitchenIngredient);
  const photo = useFridgePhoto();
  const { meals, isPhotoSparse } = useKitchen();
  // Keeps the picker open after the first ingredient that yields a meal.
  const [isPicking, setIsPicking] = useState(false);

  function handleOpenCamera() {
    setIsPicking(false);
    navigation.navigate('FridgeCamera');
  }

  function handleToggle(ingredientId) {
    setIsPicking(true);
    toggleKitchenIngredient(ingredientId);
  }

  function handleCancelReading() {
    setIsPicking(true);
    discardFridgePhoto();
  }

  function handleFinishPicking() {
    setIsPicking(false);
    dismissPhotoResult();
  }

  const cameraButton = isAiAllowed && (
    <IconButton icon="camera-outline" label="New fridge photo" onPress={handleOpenCamera} />
  );
  const header = <ScreenHeader title="Fridge meals" action={cameraButton} onBack={navigation.goBack} />;

  if (photo?.status === 'provider') {
    return (
      <Screen header={header}>
        <ProviderConsent onDecline={discardFridgePhoto} />
      </Screen>
    );
  }
  if (photo?.status === 'reading' && !isPicking) {
    return (
      <Screen header={header}>
        <ReadingPhoto photo={photo} onCancel={handleCancelReading} />
      </Screen>
    );
  }
  if (isPicking || isPhotoSparse || meals.length === 0) {
    return (
      <IngredientPicker header={header} onToggle={handleToggle} onDone={handleFinishPicking}>
        {photo ? <PendingPhotoCard photo={photo} /> : <PickerIntroduction />}
      </IngredientPicker>
    );
  }
  return (
    <Screen header={header}>
      {photo && <PendingPhotoCard photo={photo} />}
      <MealIdeas />
    </Screen>
  );
}
