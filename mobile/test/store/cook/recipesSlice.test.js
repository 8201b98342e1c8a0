import { selectCheckedIds } from '@/store/cook/recipesSlice';
import { launchStore, restartStore } from '../../support/launchStore';

async function launchWithCheckedEgg() {
  const app = await launchStore();
  app.store.getState().toggleShoppingItem('shakshuka', 'egg');
  return app;
}

test('a checked shopping item survives a restart', async () => {
  const { store } = await restartStore(await launchWithCheckedEgg());

  expect(selectCheckedIds(store.getState(), 'shakshuka')).toEqual(['egg']);
});

test('toggleShoppingItem unchecks a checked item', async () => {
  const { store } = await launchWithCheckedEgg();

  store.getState().toggleShoppingItem('shakshuka', 'egg');

  expect(selectCheckedIds(store.getState(), 'shakshuka')).toEqual([]);
});

test('a checked item applies to one recipe only', async () => {
  const { store } = await launchWithCheckedEgg();

  expect(selectCheckedIds(store.getState(), 'carbonara')).toEqual([]);
});

test.each([
  [6, ['egg']],
  [7, []],
])('%i days after its last change, the checked ids of a list are %j', async (days, expectedIds) => {
  const { store, services } = await launchWithCheckedEgg();

  services.clock.advanceClock({ days });

  expect(selectCheckedIds(store.getState(), 'shakshuka')).toEqual(expectedIds);
});
