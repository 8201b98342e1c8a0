import { getDietaryTags, getRecipe, isFakeaway } from '@doughkeep/core/recipes';
import { formatCount } from '@doughkeep/core/text';
import { useState } from 'react';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useShoppingList } from '@/hooks/useShoppingList';
import { RecipeSummary } from '../RecipeSummary';
import { CostBreakdown } from './CostBreakdown';
import { RecipeSteps } from './RecipeSteps';
import { ShoppingList } from './ShoppingList';

const QUICK_MEAL_SECTIONS = [
  { value: 'ingredients', label: 'Ingredients' },
  { value: 'steps', label: 'Steps' },
];

const FAKEAWAY_SECTIONS = [
  { value: 'ingredients', label: 'Shopping' },
  { value: 'steps', label: 'Steps' },
  { value: 'costs', label: 'Savings' },
];

export function RecipeScreen({ navigation, route }) {
  const recipe = getRecipe(route.params.recipeId);
  const shoppingList = useShoppingList(recipe);
  const [section, setSection] = useState('ingredients');
  const dietaryTags = getDietaryTags(recipe);
  const { uncheckedCount, shareList } = shoppingList;

  const shareButton = uncheckedCount > 0 && (
    <Button
      label={`Share list · ${formatCount(uncheckedCount, 'item')}`}
      icon="share-outline"
      variant="outline"
      onPress={shareList}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title="Recipe" onBack={navigation.goBack} />}
      footer={section === 'ingredients' && shareButton}
    >
      <Card background="tintOrange">
        <RecipeSummary recipe={recipe} />
        {dietaryTags.length > 0 && (
          <Row wrap gap={6}>
            {dietaryTags.map((tag) => (
              <Badge key={tag} label={tag} />
            ))}
          </Row>
        )}
      </Card>
      <SegmentedControl
        options={isFakeaway(recipe) ? FAKEAWAY_SECTIONS : QUICK_MEAL_SECTIONS}
        value={section}
        onChange={setSection}
      />
      {section === 'ingredients' && <ShoppingList shoppingList={shoppingList} />}
      {section === 'steps' && <RecipeSteps recipe={recipe} />}
      {section === 'costs' && <CostBreakdown recipe={recipe} />}
    </Screen>
  );
}
