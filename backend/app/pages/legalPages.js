import { PRIVACY_POLICY, TERMS_OF_USE } from '@doughkeep/core/legal';
import locked from '@iconify-icons/fluent-emoji-flat/locked.js';
import scroll from '@iconify-icons/fluent-emoji-flat/scroll.js';
import escapeHtml from 'escape-html';
import { renderPage } from './renderPage.js';

function renderSection({ heading, paragraphs }) {
  const paragraphsHtml = paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join('');
  return `<section><h2>${escapeHtml(heading)}</h2>${paragraphsHtml}</section>`;
}

function renderLegalPage({ title, summary, sections }, illustration) {
  return renderPage({ title, summary, illustration, contentHtml: sections.map(renderSection).join('') });
}

export const PRIVACY_PAGE = renderLegalPage(PRIVACY_POLICY, locked);

export const TERMS_PAGE = renderLegalPage(TERMS_OF_USE, scroll);
