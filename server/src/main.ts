import { parseConfig } from './config.ts';
import { createServer } from './createServer.ts';

/** After this time, a connection that has not completed its request is closed. */
const SHUTDOWN_TIMEOUT_MS = 8000;

try {
  const config = parseConfig(process.env);
  const server = await createServer(config);
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      server.log.info({ signal }, 'Shutting down');
      setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
      void server.close();
    });
  }
  await server.listen({ host: config.host, port: config.port });
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
