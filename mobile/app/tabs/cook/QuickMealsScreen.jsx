import { FAST_MEAL_MAX_MINUTES, listRecipeIngredients } from '@doughkeep/core/recipes';
import stopwatch from '@iconify-icons/fluent-emoji-flat/stopwatch';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Heading } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IllustrationDisc } from '@/components/Illustration';
import { Column, Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { FOOD_ILLUSTRATIONS } from '@/constants/foodIllustrations';
import { getTint } from '@/constants/theme';
import { useFastMeals } from '@/hooks/useRecipeSuggestions';
import { formatIngredientNames } from './formatIngredientNames';
import { VegetarianChip } from './VegetarianChip';

function FastMealCard({ recipe, background, onPress }) {
  const mainIngredients = listRecipeIngredients(recipe).filter((item) => !item.isStaple && !item.isOptional);

  return (
    <Card background={background} style={styles.card} onPress={onPress}>
      <Row>
        <IllustrationDisc source={FOOD_ILLUSTRATIONS[recipe.illustration]} size={76} />
        <Column flex={1} gap={4}>
          <Badge illustration={stopwatch} label={`${recipe.minutes} min`} />
          <AppText variant="heading">{recipe.title}</AppText>
          <AppText variant="caption" color="textMuted">
            Just {formatIngredientNames(mainIngredients)}
          </AppText>
        </Column>
        <Icon name="chevron-forward" color="textMuted" />
      </Row>
    </Card>
  );
}

export function QuickMealsScreen({ navigation }) {
  const [pageIndex, setPageIndex] = useState(0);
  const recipes = useFastMeals(pageIndex);

  return (
    <Screen
      header={<ScreenHeader action={<VegetarianChip />} onBack={navigation.goBack} />}
      footer={
        <Button
          label="Show me three more"
          icon="shuffle"
          variant="outline"
          onPress={() => setPageIndex(pageIndex + 1)}
        />
      }
    >
      <Column gap={4} style={styles.introduction}>
        <Heading variant="display">Beat the driver</Heading>
        <AppText color="textMuted">
          Each takes {FAST_MEAL_MAX_MINUTES} minutes or less. You’ll be eating before an order leaves the
          restaurant.
        </AppText>
      </Column>
      {recipes.map((recipe, recipeIndex) => (
        <FastMealCard
          key={recipe.id}
          recipe={recipe}
          background={getTint(recipeIndex)}
          onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: 4 },
  card: { flexGrow: 1, justifyContent: 'center' },
});
