/** A Widget service that keeps what the home screen would show. */
export function createFakeWidget() {
  let content = null;
  let loadContent = null;

  return {
    async updateWidget(nextContent) {
      content = nextContent;
    },
    registerContentLoader(loader) {
      loadContent = loader;
    },

    // Simulation controls
    getContent: () => content,
    /** Redraws from the registered loader, as Android does when a widget is added with the app closed. */
    async addWidget() {
      content = await loadContent();
    },
  };
}
