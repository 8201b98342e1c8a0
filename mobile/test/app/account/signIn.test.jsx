import { screen } from '@testing-library/react-native';
import { failNextRequest } from '../../support/accountHelpers';
import {
  applyChange,
  enterText,
  getCurrentRouteName,
  pressControl,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { completeSignIn, submitEmail } from '../../support/signInSteps';

function renderSignIn(scenario) {
  return renderApp({ scenario, route: 'SignIn' });
}

test('an invalid address is refused without a request', async () => {
  const { services } = await renderSignIn();

  await submitEmail('sam@');

  expect(screen.getByRole('alert')).toHaveTextContent('That doesn’t look like an email address.');
  expect(services.accountApi.requestCode).not.toHaveBeenCalled();
});

test('a rate limit states the time to wait', async () => {
  const { services } = await renderSignIn();
  failNextRequest(services.accountApi.requestCode, 'too_many_codes', { retryAfterSeconds: 1490 });

  await submitEmail();

  expect(screen.getByRole('alert')).toHaveTextContent('That’s a lot of codes. Try again in 25 minutes.');
});

test('an address and a code that are pasted with whitespace sign in', async () => {
  const { store } = await renderSignIn();

  await submitEmail(' Sam@Example.com ');
  await enterText('Sign-in code', ' 123 456\n');

  expect(store.getState().account.email).toBe('sam@example.com');
});

test('a wrong code is reported and cleared', async () => {
  await renderSignIn();
  await submitEmail();

  await enterText('Sign-in code', '000000');

  expect(screen.getByRole('alert')).toHaveTextContent(/That’s not the code we sent/);
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test.each(['code_expired', 'code_locked'])('%s offers a new code without the countdown', async (code) => {
  const { services } = await renderSignIn();
  failNextRequest(services.accountApi.createSession, code);
  await completeSignIn();

  await pressControl('Send a new code');

  expect(services.accountApi.requestCode).toHaveBeenCalledTimes(2);
});

test('the same code can be submitted again after a network failure', async () => {
  const { services } = await renderSignIn();
  failNextRequest(services.accountApi.createSession);
  await completeSignIn();

  await pressControl('Sign in');

  expect(getCurrentRouteName()).toBe('Welcome');
});

test('the resend button is enabled after 30 seconds', async () => {
  const { services } = await renderSignIn();
  await submitEmail();
  expect(screen.getByRole('button', { name: 'Send a new code in 30s' })).toBeDisabled();

  await applyChange(() => {
    services.clock.advanceClock({ seconds: 30 });
    jest.advanceTimersByTime(1000);
  });

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('an expired session opens sign-in on one launch only', async () => {
  const app = await renderApp({ scenario: 'expired-session' });
  expect(getCurrentRouteName()).toBe('SignIn');

  await restartApp(app);

  expect(getCurrentRouteName()).toBe('Home');
});

test('an unconfirmed deletion links to the deletion page', async () => {
  const { services } = await renderSignIn('unconfirmed-deletion');

  await pressControl('Finish');

  expect(services.device.openUrl).toHaveBeenCalledWith('https://backend.example/delete-account');
});
