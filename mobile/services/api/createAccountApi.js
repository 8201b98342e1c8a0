/** The backend's sign-in, group and backup routes. */
export function createAccountApi({ http }) {
  return { subscribeToUnauthorized: http.subscribeToUnauthorized };
}
