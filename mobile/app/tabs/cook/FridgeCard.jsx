import { formatCount } from '@doughkeep/core/text';
import broccoli from '@iconify-icons/fluent-emoji-flat/broccoli';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/RowCard';
import { useAppStore } from '@/context/StoreContext';
import { useFridgePhoto } from '@/hooks/useFridgePhoto';
import { useKitchen } from '@/hooks/useKitchen';
import { usePlusGate } from '@/hooks/usePlusGate';
import { describeFridgePhoto } from './fridge/describeFridgePhoto';

function buildCardContent({ hasPlus, isAiAllowed, photo, meals }) {
  if (hasPlus && photo) {
    return {
      subtitle: describeFridgePhoto(photo).title,
      label: 'Check on your photo',
      icon: 'image-outline',
    };
  }
  if (hasPlus && meals.length > 0) {
    const label = `See ${formatCount(meals.length, 'meal idea')}`;
    return { subtitle: `Top pick: ${meals[0].recipe.title}`, label, icon: 'restaurant-outline' };
  }
  if (!isAiAllowed) {
    return {
      subtitle: 'Tell us, get tonight’s meals.',
      label: 'Pick ingredients',
      icon: 'basket-outline',
    };
  }
  return {
    subtitle: 'Snap it for tonight’s meals.',
    label: 'Take a fridge photo',
    icon: 'camera-outline',
    routeName: 'FridgeCamera',
  };
}

export function FridgeCard() {
  const { hasPlus, openPlusScreen } = usePlusGate();
  const isAiAllowed = useAppStore((state) => state.profile.ai_allowed);
  const photo = useFridgePhoto();
  const { meals } = useKitchen();
  const {
    subtitle,
    label,
    icon,
    routeName = 'Fridge',
  } = buildCardContent({ hasPlus, isAiAllowed, photo, meals });

  return (
    <RowCard
      background="tintBlue"
      illustration={broccoli}
      title="What’s in your fridge?"
      subtitle={subtitle}
      trailing={!hasPlus && <Badge label="Plus" background="brand" color="onBrand" />}
    >
      <Button label={label} icon={icon} variant="outline" onPress={() => openPlusScreen(routeName)} />
    </RowCard>
  );
}
