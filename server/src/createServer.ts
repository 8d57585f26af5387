import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { z } from 'zod';

import type { ServerConfig } from './config.ts';
import { createDatabasePool } from './database/createDatabasePool.ts';
import { DatabaseUnavailableError } from './database/DatabaseUnavailableError.ts';
import { createLoggingOptions } from './logging.ts';
import { addRoutes } from './routes.ts';

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
const UNAVAILABLE_RETRY_AFTER_SECONDS = 5;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode = 500, message } = error;
  if (statusCode < 500) return reply.code(statusCode).send({ message });
  if (error instanceof z.ZodError) return reply.code(400).send({ message: z.prettifyError(error) });
  if (error instanceof DatabaseUnavailableError) {
    request.log.error(message);
    return reply
      .code(503)
      .header('Retry-After', UNAVAILABLE_RETRY_AFTER_SECONDS)
      .send({ message: 'The database is unavailable' });
  }
  request.log.error(error);
  return reply.code(500).send({ message: 'Internal server error' });
}

/** Otherwise a connection that was busy at shutdown delays it by the keep-alive timeout. */
function disableKeepAliveOnClose(server: FastifyInstance) {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('Connection', 'close');
    done();
  });
}

/** Migrates the database. If that fails, the server still starts, and each request retries it. */
export async function createServer(config: ServerConfig): Promise<FastifyInstance> {
  const server = Fastify({
    ...createLoggingOptions(config.logLevel),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // By default one event with such a key fails its whole batch. No body is merged into an object.
    onProtoPoisoning: 'ignore',
    onConstructorPoisoning: 'ignore',
    trustProxy: config.trustedProxies,
    // The pool closes last, so a request that has arrived can still be served.
    return503OnClosing: false,
  });
  server.setErrorHandler(handleError);
  disableKeepAliveOnClose(server);
  await server.register(cors, {
    origin: config.allowedOrigins,
    exposedHeaders: ['Retry-After'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  await server.register(rateLimit, { max: config.rateLimitPerMinute, timeWindow: '1 minute' });

  const pool = createDatabasePool(config.databaseUrl);
  server.addHook('onClose', () => pool.close());
  addRoutes(server, pool);
  await pool.checkConnection().catch((error: Error) => server.log.error(error.message));
  return server;
}
