import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppText, Heading } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Layout';
import { FOOD_ILLUSTRATIONS } from '@/constants/foodIllustrations';
import { useAppStore } from '@/context/StoreContext';
import { useKitchen } from '@/hooks/useKitchen';
import { formatIngredientNames } from '../formatIngredientNames';
import { VegetarianChip } from '../VegetarianChip';
import { ClearKitchenButton } from './ClearKitchenButton';
import { MealIdeaRow } from './MealIdeaRow';

const COLLAPSED_MEAL_COUNT = 3;

/** The ranked meals, above the ingredient chips that they follow. */
export function MealIdeas() {
  const navigation = useNavigation();
  const { meals, ingredients, photoIngredients } = useKitchen();
  const toggleKitchenIngredient = useAppStore((state) => state.toggleKitchenIngredient);
  const checkShoppingItems = useAppStore((state) => state.checkShoppingItems);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMeals = isExpanded ? meals : meals.slice(0, COLLAPSED_MEAL_COUNT);
  const hiddenCount = meals.length - visibleMeals.length;

  function handleOpenMeal({ recipe, used }) {
    const availableIds = used.map(({ id }) => id);
    checkShoppingItems(recipe.id, availableIds);
    navigation.navigate('Recipe', { recipeId: recipe.id });
  }

  return (
    <>
      <Row wrap justify="space-between">
        <Heading variant="title">For tonight</Heading>
        <VegetarianChip />
      </Row>
      {visibleMeals.map((meal) => (
        <MealIdeaRow key={meal.recipe.id} meal={meal} onPress={() => handleOpenMeal(meal)} />
      ))}
      {hiddenCount > 0 && (
        <Button
          isCompact
          label={`Show ${hiddenCount} more`}
          icon="chevron-down"
          variant="link"
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Column gap={2}>
        <Heading>In your kitchen</Heading>
        <AppText variant="caption" color="textMuted">
          {photoIngredients.length > 0 && `Your photo showed ${formatIngredientNames(photoIngredients)}. `}
          We assume you have oil, flour, sugar, salt and pepper.
        </AppText>
      </Column>
      <Row wrap gap={8}>
        <Chip
          isSelected
          role="button"
          label="Add"
          aria-label="Add ingredients"
          icon="add"
          onPress={() => navigation.navigate('Ingredients')}
        />
        {ingredients.map(({ id, name, illustration }) => (
          <Chip
            key={id}
            role="button"
            label={name}
            aria-label={`Remove ${name}`}
            illustration={FOOD_ILLUSTRATIONS[illustration]}
            icon="close"
            onPress={() => toggleKitchenIngredient(id)}
          />
        ))}
      </Row>
      <ClearKitchenButton />
    </>
  );
}
