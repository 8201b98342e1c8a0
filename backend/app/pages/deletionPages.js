import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@doughkeep/core/accounts';
import broom from '@iconify-icons/fluent-emoji-flat/broom.js';
import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left.js';
import mailbox from '@iconify-icons/fluent-emoji-flat/open-mailbox-with-raised-flag.js';
import wavingHand from '@iconify-icons/fluent-emoji-flat/waving-hand.js';
import escapeHtml from 'escape-html';
import { renderPage } from './renderPage.js';

const REMINDERS_HTML = `
  <section class="card">
    <h2>Have Doughkeep Plus?</h2>
    <p>Deleting your account doesn’t cancel your subscription. Cancel it in the App Store or Google Play.</p>
  </section>
  <section class="card">
    <h2>Still have the app?</h2>
    <p>The data on your phone stays there. To erase that too, use “Delete everything” in Settings.</p>
  </section>`;

function renderField({ name, label, value = '', attributesHtml, errorMessage }) {
  const errorAttributesHtml = errorMessage ? 'aria-invalid="true" aria-describedby="error" autofocus' : '';
  return `
    <label for="${name}">${label}</label>
    <input id="${name}" name="${name}" value="${escapeHtml(value)}" required ${attributesHtml} ${errorAttributesHtml}>
    ${errorMessage ? `<p id="error" class="error" role="alert">${escapeHtml(errorMessage)}</p>` : ''}`;
}

export function renderEmailForm({ email, errorMessage } = {}) {
  const fieldHtml = renderField({
    name: 'email',
    label: 'Email address you signed in with',
    value: email,
    attributesHtml: 'type="email" autocomplete="email" placeholder="you@example.com"',
    errorMessage,
  });
  return renderPage({
    title: 'Delete account',
    summary:
      'This erases your Doughkeep account, your backup and your place in every group. First we’ll check that it’s you.',
    illustration: broom,
    contentHtml: `
      <form method="post" action="delete-account">${fieldHtml}<button>Email me a code</button></form>
      ${REMINDERS_HTML}`,
  });
}

export function renderCodeForm({ email, errorMessage }) {
  const hiddenEmailHtml = `<input type="hidden" name="email" value="${escapeHtml(email)}">`;
  const fieldHtml = renderField({
    name: 'code',
    label: `${EMAIL_CODE_LENGTH}-digit code`,
    attributesHtml: 'class="code" inputmode="numeric" autocomplete="one-time-code"',
    errorMessage,
  });
  return renderPage({
    title: 'Check your email',
    summary: `We sent a code to ${email}. It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
    illustration: mailbox,
    contentHtml: `
      <form method="post" action="confirm-deletion">
        ${hiddenEmailHtml}${fieldHtml}
        <p class="hint">Your account and backup are erased right away. This can’t be undone.</p>
        <button class="danger">Delete my account</button>
        <button class="secondary" formaction="delete-account" formnovalidate>Send a new code</button>
        <a class="button plain" href="delete-account">Use another address</a>
      </form>`,
  });
}

export const ACCOUNT_DELETED_PAGE = renderPage({
  title: 'Account deleted',
  summary:
    'Your account, your backup and your place in every group are gone. Thanks for giving Doughkeep a try.',
  illustration: wavingHand,
  contentHtml: REMINDERS_HTML,
});

export const NO_ACCOUNT_PAGE = renderPage({
  title: 'Nothing to delete',
  summary: 'There’s no Doughkeep account for that address. Did you use another?',
  illustration: magnifyingGlass,
  contentHtml: `<a class="button" href="delete-account">Try another address</a>${REMINDERS_HTML}`,
});
