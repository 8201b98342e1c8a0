import { createErrorResponse, goOffline, mockRoute, signInToMockBackend } from '../support/accountSteps.js';
import { captureScreen } from '../support/captureScreen.js';
import { callAction } from '../support/controlPhone.js';
import { enterText, navigateTo, pressControl } from '../support/openApp.js';

function captureSignIn(name, prepare) {
  captureScreen(name, { scenario: 'onboarded', route: 'SignIn', prepare });
}

async function requestCode(page, response = { status: 204 }, email = 'sam@example.com') {
  await mockRoute(page, 'POST /auth/codes', response);
  await enterText(page, 'Email', email);
  await pressControl(page, 'Send my code');
}

async function submitCode(page, response) {
  await mockRoute(page, 'POST /auth/sessions', response);
  await requestCode(page);
  await enterText(page, 'Sign-in code', '482913');
}

captureSignIn('sign-in-email');

captureSignIn('sign-in-rate-limited', (page) =>
  requestCode(page, createErrorResponse(429, 'too_many_codes', { 'Retry-After': '1500' })),
);

captureSignIn('sign-in-code', async (page) => {
  await requestCode(page, { status: 204 }, 'maximiliana.featherstonehaugh@students.university.example.com');
  await enterText(page, 'Sign-in code', '482');
});

captureSignIn('sign-in-code-checking', (page) => submitCode(page, null));

captureSignIn('sign-in-code-wrong', (page) => submitCode(page, createErrorResponse(400, 'code_wrong')));

captureSignIn('sign-in-code-expired', (page) => submitCode(page, createErrorResponse(400, 'code_expired')));

captureSignIn('sign-in-code-locked', (page) => submitCode(page, createErrorResponse(429, 'code_locked')));

captureSignIn('sign-in-offline', goOffline);

captureScreen('sign-in-again', { scenario: 'expired-session' });

captureScreen('sign-in-deletion-pending', {
  async prepare(page) {
    await signInToMockBackend(page);
    await callAction(page, 'deleteEverything');
    await navigateTo(page, 'SignIn');
  },
});

captureScreen('sign-in-deletion-unconfirmed', { scenario: 'unconfirmed-deletion', route: 'SignIn' });
