import { CUISINES } from '@doughkeep/core/cuisines';
import { getCuisineIllustration } from '@/constants/cuisineIllustrations';

test('no cuisine falls back to the illustration for an unknown cuisine', () => {
  const names = CUISINES.map((cuisine) => cuisine.name);

  expect(names.filter((name) => getCuisineIllustration(name) === getCuisineIllustration(null))).toEqual([]);
});
