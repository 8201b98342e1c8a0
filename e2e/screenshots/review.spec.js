import { captureScreen } from '../support/captureScreen.js';
import { enterText, pressControl } from '../support/openApp.js';

function captureReview(name, scenario, controlNames = []) {
  captureScreen(name, {
    scenario,
    route: 'Review',
    async prepare(page) {
      for (const controlName of controlNames) await pressControl(page, controlName);
    },
  });
}

captureReview('review-orders', 'import-review');
captureReview('review-flags', 'import-every-flag', ['3 more to check']);
captureReview('review-long-values', 'import-long-values');
captureReview('review-two-thousand-orders', 'import-two-thousand-orders');
captureReview('review-nothing-new', 'import-nothing-new');
captureReview('review-over-limit', 'import-over-limit');
captureReview('review-empty', 'onboarded');
captureReview('review-leave-out', 'import-every-flag', [/^Confirm/]);
captureReview('review-discard', 'import-review', ['Discard this import']);
captureReview('review-edit-order', 'import-long-values', ['Fix it']);
captureReview('review-delete-order', 'import-review', [/Dec 28/, 'Delete order']);
captureReview('review-date', 'import-review', [/Dec 28/, /^Date/]);
captureReview('review-cuisine', 'import-review', [/Dec 28/, /^Cuisine/]);

captureScreen('review-add-order-errors', {
  route: 'Import',
  params: { isAddingOrder: true },
  async prepare(page) {
    await enterText(page, 'Time', 'late');
    await pressControl(page, 'Save order');
  },
});
