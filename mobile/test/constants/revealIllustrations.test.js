import { CHARACTERS } from '@doughkeep/core/characters';
import { REFERENCE_ITEMS } from '@doughkeep/core/equivalents';
import { REVEAL_ILLUSTRATIONS } from '@/constants/revealIllustrations';

test('REVEAL_ILLUSTRATIONS has exactly the names that the characters and reference items use', () => {
  const usedNames = [
    ...CHARACTERS.flatMap(({ animal, accessories }) => [animal, ...accessories]),
    ...REFERENCE_ITEMS.map(({ illustration }) => illustration),
  ];

  expect(new Set(Object.keys(REVEAL_ILLUSTRATIONS))).toEqual(new Set(usedNames));
});
