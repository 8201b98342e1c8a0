import { act } from '@testing-library/react-native';
import { EMAIL, signIn } from './accountHelpers';
import { EMAIL_CODE } from './createFakeAccountBackend';
import { enterText, pressControl, renderApp } from './renderApp';

export async function submitEmail(email = EMAIL) {
  await enterText('Email', email);
  await pressControl('Send my code');
}

/** Completes both steps, starting on the sign-in screen. */
export async function completeSignIn() {
  await submitEmail();
  await enterText('Sign-in code', EMAIL_CODE);
}

/** Renders the app, by default with the streak scenario, and signs in without the sign-in screens. */
export async function renderSignedInApp(renderOptions) {
  const app = await renderApp({ scenario: 'streak', ...renderOptions });
  await act(() => signIn(app));
  return app;
}
