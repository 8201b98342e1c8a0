import { captureScreen, MOCK_BACKEND_URL } from '../support/captureScreen.js';
import { enterText, navigateTo, pressControl } from '../support/openApp.js';

const COOK_TAB = { route: 'Tabs', params: { screen: 'Cook' } };
const FAKEAWAY_RECIPE = {
  scenario: 'onboarded',
  route: 'Recipe',
  params: { recipeId: 'chicken_katsu_curry' },
};
const CAMERA = { scenario: 'kitchen-empty', route: 'FridgeCamera' };

function switchToRupiah(page) {
  return page.evaluate(() => globalThis.doughkeep.store.getState().updateProfile({ currency: 'IDR' }));
}

async function takePhoto(page) {
  await pressControl(page, 'Continue');
  await pressControl(page, 'Take photo');
}

/** Captures the screen that shows `expectedText` after a photo. Without `mealsResponse`, the request hangs. */
function capturePhotoResult(
  name,
  { scenario = 'kitchen-empty', isOnline = true, providerName = null, mealsResponse, expectedText },
) {
  captureScreen(name, {
    ...CAMERA,
    scenario,
    async setUp(page) {
      await page.route(`${MOCK_BACKEND_URL}/reader`, (route) =>
        route.fulfill({ json: { provider_name: providerName } }),
      );
      await page.route(`${MOCK_BACKEND_URL}/meals`, (route) => mealsResponse && route.fulfill(mealsResponse));
    },
    async prepare(page) {
      await page.evaluate((value) => globalThis.doughkeep.services.network.setOnline(value), isOnline);
      await takePhoto(page);
      await pressControl(page, 'Use photo');
      await page.getByText(expectedText).waitFor();
    },
  });
}

captureScreen('cook-tab-free', { ...COOK_TAB, scenario: 'onboarded' });

captureScreen('cook-tab-vegetarian-rupiah', {
  ...COOK_TAB,
  scenario: 'kitchen-stocked',
  async prepare(page) {
    await switchToRupiah(page);
    await pressControl(page, 'Vegetarian', 'checkbox');
  },
});

captureScreen('cook-recipe-shopping', {
  ...FAKEAWAY_RECIPE,
  prepare: (page) => pressControl(page, 'Carrots, 2', 'checkbox'),
});

captureScreen('cook-recipe-steps', {
  ...FAKEAWAY_RECIPE,
  prepare: (page) => pressControl(page, 'Steps', 'tab'),
});

captureScreen('cook-recipe-savings', {
  ...FAKEAWAY_RECIPE,
  async prepare(page) {
    await switchToRupiah(page);
    await pressControl(page, 'Savings', 'tab');
  },
});

captureScreen('cook-quick-meals', { scenario: 'onboarded', route: 'QuickMeals' });

captureScreen('cook-camera-permission', CAMERA);

captureScreen('cook-camera-denied', {
  scenario: 'kitchen-empty',
  async prepare(page) {
    await page.evaluate(() => globalThis.doughkeep.services.camera.setPermissionStatus('denied'));
    await navigateTo(page, 'FridgeCamera');
  },
});

captureScreen('cook-camera-failed', {
  ...CAMERA,
  async prepare(page) {
    await page.evaluate(() => globalThis.doughkeep.services.camera.setAvailable(false));
    await pressControl(page, 'Continue');
  },
});

captureScreen('cook-camera-viewfinder', { ...CAMERA, prepare: (page) => pressControl(page, 'Continue') });

captureScreen('cook-camera-review', { ...CAMERA, prepare: takePhoto });

capturePhotoResult('cook-fridge-reading', { expectedText: 'Reading your fridge…' });

capturePhotoResult('cook-fridge-offline', { isOnline: false, expectedText: 'Will read when online' });

capturePhotoResult('cook-fridge-provider', {
  providerName: 'Example AI',
  expectedText: 'Share with Example AI?',
});

capturePhotoResult('cook-fridge-failed', {
  scenario: 'kitchen-stocked',
  mealsResponse: { status: 503, json: { error: { code: 'reader_unavailable' } } },
  expectedText: 'Our reader is taking a break',
});

capturePhotoResult('cook-fridge-sparse', {
  mealsResponse: { json: { ingredients: ['milk'] } },
  expectedText: 'We only spotted milk',
});

capturePhotoResult('cook-fridge-ideas', {
  mealsResponse: { json: { ingredients: ['milk', 'egg', 'cheese', 'butter', 'tomato'] } },
  expectedText: 'In your kitchen',
});

captureScreen('cook-fridge-ai-off', {
  scenario: 'kitchen-ai-off',
  route: 'Fridge',
  async prepare(page) {
    await pressControl(page, 'Eggs', 'checkbox');
    await pressControl(page, 'Rice', 'checkbox');
  },
});

captureScreen('cook-fridge-recipe', {
  scenario: 'kitchen-stocked',
  route: 'Fridge',
  prepare: (page) => pressControl(page, /Egg fried rice 15 min/),
});

captureScreen('cook-fridge-start-over', {
  scenario: 'kitchen-stocked',
  route: 'Fridge',
  prepare: (page) => pressControl(page, 'Start over'),
});

captureScreen('cook-ingredients-no-match', {
  scenario: 'kitchen-stocked',
  route: 'Ingredients',
  prepare: (page) => enterText(page, 'Search ingredients', 'dragon fruit'),
});
