import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RowCard } from '@/components/RowCard';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { useHasLargeText } from '@/components/useHasLargeText';
import { FOOD_ILLUSTRATIONS } from '@/constants/foodIllustrations';
import { useWeeklyFakeaways } from '@/hooks/useRecipeSuggestions';
import { FakeawayCosts } from './FakeawayCosts';
import { FridgeCard } from './FridgeCard';
import { HungryCard } from './HungryCard';
import { RecipeSummary } from './RecipeSummary';
import { VegetarianChip } from './VegetarianChip';

export function CookScreen({ navigation }) {
  const { currentFakeaway, previousFakeaway } = useWeeklyFakeaways();
  const hasLargeText = useHasLargeText();

  function openRecipe(recipe) {
    navigation.navigate('Recipe', { recipeId: recipe.id });
  }

  return (
    <Screen header={<TabHeader title="Cook">{!hasLargeText && <VegetarianChip />}</TabHeader>}>
      {hasLargeText && <VegetarianChip />}
      <Card background="tintOrange">
        <Badge label="Fakeaway of the week" />
        <RecipeSummary recipe={currentFakeaway} />
        <FakeawayCosts recipe={currentFakeaway} />
        <Button label="See the recipe" onPress={() => openRecipe(currentFakeaway)} />
      </Card>
      <FridgeCard />
      <HungryCard />
      <RowCard
        background="tintPurple"
        illustration={FOOD_ILLUSTRATIONS[previousFakeaway.illustration]}
        title="Last week’s fakeaway"
        subtitle={previousFakeaway.title}
        onPress={() => openRecipe(previousFakeaway)}
      />
    </Screen>
  );
}
