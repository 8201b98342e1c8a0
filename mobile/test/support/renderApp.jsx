import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import { navigationRef } from '@/app/navigationRef';
import { flushPromises, launchStore } from './launchStore';

/** Runs `change`, such as a call to a fake's control, and renders everything that follows from it. */
export function applyChange(change) {
  return act(async () => {
    change();
    await flushPromises();
  });
}

/** Renders the whole app on a fake device, optionally seeded with a dev `scenario` and opened at `route`. */
export async function renderApp({ route, params, ...launchOptions } = {}) {
  const app = await launchStore(launchOptions);
  render(<App services={app.services} store={app.store} />);
  await act(flushPromises);
  if (route) await applyChange(() => navigationRef.navigate(route, params));
  return app;
}

/** Closes the app and opens it again on the same fake device. */
export async function restartApp({ services, stopStore }) {
  await act(flushPromises);
  screen.unmount();
  stopStore();
  return renderApp({ services });
}

/** Presses the control with this accessible `name`: the one in the topmost sheet when several match. */
export function pressControl(name, role = 'button') {
  const control = screen.getAllByRole(role, { name }).at(-1);
  return applyChange(() => fireEvent.press(control));
}

export function enterText(label, text) {
  return applyChange(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function setSwitch(label, value) {
  return applyChange(() => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}

export function getCurrentRouteName() {
  return navigationRef.getCurrentRoute().name;
}
