import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IllustrationDisc } from '@/components/Illustration';
import { Column, Row } from '@/components/Layout';
import { FOOD_ILLUSTRATIONS } from '@/constants/foodIllustrations';
import { formatIngredientNames } from '../formatIngredientNames';

export function MealIdeaRow({ meal, onPress }) {
  const { recipe, used, missing } = meal;
  const isComplete = missing.length === 0;

  return (
    <Card background={isComplete ? 'tintGreen' : 'tintOrange'} onPress={onPress}>
      <Row>
        <IllustrationDisc source={FOOD_ILLUSTRATIONS[recipe.illustration]} size={56} />
        <Column flex={1} gap={2}>
          <AppText variant="strong">{recipe.title}</AppText>
          <AppText variant="caption" color="textMuted">
            {recipe.minutes} min · {formatIngredientNames(used)}
          </AppText>
          <AppText variant="captionStrong" color={isComplete ? 'primary' : 'text'}>
            {isComplete ? 'You have everything' : `Needs ${formatIngredientNames(missing)}`}
          </AppText>
        </Column>
        <Icon name="chevron-forward" color="textMuted" />
      </Row>
    </Card>
  );
}
