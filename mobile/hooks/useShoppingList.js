import { buildShoppingList, formatShoppingMessage } from '@doughkeep/core/recipes';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import { selectCheckedIds } from '@/store/cook/recipesSlice';

export function useShoppingList(recipe) {
  const { haptics, sharing } = useServices();
  const locale = useAppStore((state) => state.locale);
  const checkedIds = useAppStore((state) => selectCheckedIds(state, recipe.id));
  const toggleShoppingItem = useAppStore((state) => state.toggleShoppingItem);
  const sections = buildShoppingList(recipe, locale);

  return {
    sections,
    checkedIds,
    uncheckedCount: sections.flatMap(({ items }) => items).filter(({ id }) => !checkedIds.includes(id))
      .length,
    shareList: () => sharing.shareText(formatShoppingMessage(recipe, checkedIds, locale)),
    toggleItem(ingredientId) {
      haptics.playTap();
      toggleShoppingItem(recipe.id, ingredientId);
    },
  };
}
