export function SessionExpiryRedirect() {
  return null;
}
