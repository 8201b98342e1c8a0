import { assetRoutes } from './assetRoutes.js';
import { deletionRoutes } from './deletionRoutes.js';
import { PRIVACY_PAGE, TERMS_PAGE } from './legalPages.js';
import { sendPage } from './sendPage.js';

/** The public pages that the app stores require. */
export async function pageRoutes(server, { database, mailer, clock }) {
  server.get('/privacy', (request, reply) => sendPage(reply, PRIVACY_PAGE));
  server.get('/terms', (request, reply) => sendPage(reply, TERMS_PAGE));
  server.register(deletionRoutes, { database, mailer, clock });
  server.register(assetRoutes);
}
