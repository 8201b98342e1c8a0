import closeWithGrace from 'close-with-grace';

// Matches the app's default request timeout.
const SHUTDOWN_TIMEOUT_MS = 30_000;

/** Listens until a termination signal or an uncaught error, then finishes the requests in progress. */
export async function startServer(server, { host, port }) {
  // A keep-alive connection that was busy when the shutdown began would otherwise delay it until the timeout.
  server.addHook('onResponse', async () => {
    if (!server.server.listening) server.server.closeIdleConnections();
  });
  await server.listen({ host, port }).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is in use. Stop the process that listens on it, or set PORT to a free port ` +
        "and the app's EXPO_PUBLIC_BACKEND_URL to match.",
    );
  });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ signal, err }) => {
    if (err) server.log.fatal({ err }, 'uncaught error');
    server.log.info({ signal }, 'shutting down');
    await server.close();
  });
}

export function exitWithStartupError(error) {
  console.error(`The backend did not start. ${error.message}`);
  if (error.cause) console.error(error.cause.message);
  process.exit(1);
}
