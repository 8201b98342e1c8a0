export function createFakeAccountApi() {
  return {};
}
