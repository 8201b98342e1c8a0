import cooking from '@iconify-icons/fluent-emoji-flat/cooking';
import { useNavigation } from '@react-navigation/native';
import { RowCard } from '@/components/RowCard';
import { useFastMeals } from '@/hooks/useRecipeSuggestions';

export function HungryCard() {
  const navigation = useNavigation();
  const [firstMeal] = useFastMeals();

  return (
    <RowCard
      background="tintOrange"
      illustration={cooking}
      title="Hungry right now?"
      subtitle={`${firstMeal.title} in ${firstMeal.minutes} minutes`}
      onPress={() => navigation.navigate('QuickMeals')}
    />
  );
}
