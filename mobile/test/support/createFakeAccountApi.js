import { createFakeAccountBackend } from './createFakeAccountBackend';

/** One device's account API. Pass another device's `backend` to share its accounts. */
export function createFakeAccountApi({ clock, session, backend = createFakeAccountBackend({ clock }) }) {
  let sessionHandlers;

  async function authenticateUser() {
    const token = await session.getToken();
    if (!backend.usersByToken.has(token)) sessionHandlers.onUnauthorized();
    return backend.authenticateUser(token);
  }

  const signedInRoutes = Object.entries(backend.signedInRoutes).map(([name, handleRequest]) => [
    name,
    jest.fn(async (body) => handleRequest(await authenticateUser(), body)),
  ]);

  return {
    ...Object.fromEntries(signedInRoutes),
    backend,
    deletionPageUrl: 'https://backend.example/delete-account',
    registerSessionHandlers(handlers) {
      sessionHandlers = handlers;
    },
    requestCode: jest.fn(async () => {}),
    createSession: jest.fn(async (email, code) => backend.createSession(email, code)),
    deleteSession: jest.fn(async (token) => backend.usersByToken.delete(token)),
    deleteAccount: jest.fn(async (token) => {
      backend.usersByEmail.delete(backend.authenticateUser(token).email);
      backend.usersByToken.delete(token);
    }),
  };
}
