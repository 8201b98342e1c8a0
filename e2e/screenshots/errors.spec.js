import { captureScreen } from '../support/captureScreen.js';

function captureState(name, state) {
  captureScreen(name, {
    scenario: 'history',
    prepare: (page) => page.evaluate((changes) => globalThis.doughkeep.store.setState(changes), state),
  });
}

captureState('errors-unreadable-storage', { storageStatus: 'unreadable' });
captureState('errors-newer-storage', { storageStatus: 'newer_version' });
captureState('errors-failed-save', { hasSaveFailed: true });
captureState('errors-render-failure', { today: 'not a date' });
