import { MOCK_BACKEND_URL } from './captureScreen.js';
import { callAction, callFake } from './controlPhone.js';

/** Answers `route`, such as "GET /groups", with Playwright's `response`, or never when that is null. */
export function mockRoute(page, route, response) {
  const [method, path] = route.split(' ');
  return page.route(`${MOCK_BACKEND_URL}${path}`, async (interception) => {
    if (interception.request().method() !== method) await interception.fallback();
    else if (response) await interception.fulfill(response);
  });
}

export function createErrorResponse(status, code, headers) {
  return { status, headers, json: { error: { code } } };
}

/** Signs in to the mock backend without the sign-in screens. */
export async function signInToMockBackend(page, { displayName = 'Sam' } = {}) {
  await mockRoute(page, 'POST /auth/sessions', {
    json: { token: 'token-1', user_id: 'user-1', display_name: displayName },
  });
  await mockRoute(page, 'PUT /me', { status: 204 });
  await callAction(page, 'signIn', { email: 'sam@example.com', code: '123456' });
}

export function goOffline(page) {
  return callFake(page, 'network', 'setOnline', false);
}
