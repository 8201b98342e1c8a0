import { listRecipeIngredients } from '@doughkeep/core/recipes';
import { formatCount } from '@doughkeep/core/text';
import { AppText, Heading } from '@/components/AppText';
import { IllustrationScene } from '@/components/IllustrationScene';
import { Column } from '@/components/Layout';
import { FOOD_ILLUSTRATIONS } from '@/constants/foodIllustrations';

/** The dish between two of its first ingredients, above its title, time and portions. */
export function RecipeSummary({ recipe }) {
  const names = new Set([recipe, ...listRecipeIngredients(recipe)].map(({ illustration }) => illustration));
  const [source, leftSource, rightSource] = [...names].map((name) => FOOD_ILLUSTRATIONS[name]);

  return (
    <>
      <IllustrationScene source={source} leftSource={leftSource} rightSource={rightSource} />
      <Column gap={0}>
        <Heading variant="title">{recipe.title}</Heading>
        <AppText variant="label" color="textMuted">
          {recipe.minutes} min · {formatCount(recipe.portions, 'portion')}
        </AppText>
      </Column>
    </>
  );
}
