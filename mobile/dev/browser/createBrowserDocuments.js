export function createBrowserDocuments() {
  return {};
}
