import { listRecipeIngredients } from '@doughkeep/core/recipes';
import { formatCount } from '@doughkeep/core/text';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Heading } from '@/components/AppText';
import { Illustration } from '@/components/Illustration';
import { Column, Row } from '@/components/Layout';
import { FOOD_ILLUSTRATIONS } from '@/constants/foodIllustrations';

const MAX_DISH_SIZE = 156;
const DISH_WINDOW_HEIGHT_RATIO = 0.175;
const INGREDIENT_SIZE = 46;

/** The dish between two of its first ingredients, above its title, time and portions. */
export function RecipeSummary({ recipe }) {
  const { height } = useWindowDimensions();
  const dishSize = Math.min(MAX_DISH_SIZE, Math.round(height * DISH_WINDOW_HEIGHT_RATIO));
  const names = new Set([recipe, ...listRecipeIngredients(recipe)].map(({ illustration }) => illustration));
  const [dishSource, leftSource, rightSource] = [...names].map((name) => FOOD_ILLUSTRATIONS[name]);

  return (
    <>
      <Row gap={0} justify="space-evenly">
        <Illustration source={leftSource} size={INGREDIENT_SIZE} style={styles.left} />
        <Illustration source={dishSource} size={dishSize} />
        <Illustration source={rightSource} size={INGREDIENT_SIZE} style={styles.right} />
      </Row>
      <Column gap={0}>
        <Heading variant="title">{recipe.title}</Heading>
        <AppText variant="label" color="textMuted">
          {recipe.minutes} min · {formatCount(recipe.portions, 'portion')}
        </AppText>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  left: { transform: [{ translateY: 26 }, { rotate: '-12deg' }] },
  right: { transform: [{ translateY: -26 }, { rotate: '12deg' }] },
});
