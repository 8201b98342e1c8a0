// The app and the backend's public pages render the same documents.
// Each is `{ title, summary, sections: [{ heading, paragraphs }] }`.
export * from './privacyPolicy.js';
export * from './termsOfUse.js';
