// URLs are relative, so that the pages also work behind a proxy's path prefix.
import { createLogoSvg } from '@doughkeep/core/brand';
import escapeHtml from 'escape-html';

const LOGO_URL = `data:image/svg+xml,${encodeURIComponent(createLogoSvg('#14532D', '#FFDE1A'))}`;

/** @param {{ title: string, summary: string, illustration: { body: string }, contentHtml: string }} page */
export function renderPage({ title, summary, illustration, contentHtml }) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#FFDE1A">
    <title>${escapeHtml(title)} · Doughkeep</title>
    <link rel="icon" href="${LOGO_URL}">
    <link rel="stylesheet" href="assets/styles.css">
  </head>
  <body>
    <header>
      <p class="wordmark"><img src="${LOGO_URL}" alt="" width="32" height="32">Doughkeep</p>
      <div class="title">
        <h1>${escapeHtml(title)}</h1>
        <svg class="illustration" viewBox="0 0 32 32" aria-hidden="true">${illustration.body}</svg>
      </div>
      <p class="summary">${escapeHtml(summary)}</p>
    </header>
    <main>${contentHtml}</main>
    <footer>
      <nav>
        <a href="privacy">Privacy</a>
        <a href="terms">Terms</a>
        <a href="delete-account">Delete account</a>
      </nav>
    </footer>
  </body>
</html>`;
}
