import { createStore } from 'zustand/vanilla';

/** Wraps `widget` so that the dev menu can preview the content that it last received. */
export function createObservedWidget(widget) {
  const contentStore = createStore(() => null);
  return {
    ...widget,
    contentStore,
    updateWidget(content) {
      contentStore.setState(content);
      return widget.updateWidget(content);
    },
  };
}
