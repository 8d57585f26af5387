import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { DatabasePool } from './database/createDatabasePool.ts';
import { prepareBatchInsert } from './events.ts';
import { prepareGatesQuery } from './gates.ts';
import { idSchema, MAX_BATCH_EVENT_COUNT } from '../../src/domain/eventSchema.ts';

const gatesQuerySchema = z.object({ installId: idSchema });

/** Events are validated one by one, so that an invalid event does not fail its batch. */
const batchSchema = z.object({ installId: idSchema, events: z.array(z.unknown()) });

export function addRoutes(server: FastifyInstance, pool: DatabasePool): void {
  const storeBatch = prepareBatchInsert(pool.database);
  const readGates = prepareGatesQuery(pool.database);

  server.post('/events', async (request, reply) => {
    const { installId, events } = batchSchema.parse(request.body);
    if (events.length > MAX_BATCH_EVENT_COUNT) {
      const message = `events.length (${events.length}) must be at most ${MAX_BATCH_EVENT_COUNT}`;
      return reply.code(413).send({ message });
    }
    return pool.runQuery(() => storeBatch(installId, events));
  });

  server.get('/gates', async (request, reply) => {
    const { installId } = gatesQuerySchema.parse(request.query);
    const gates = await pool.runQuery(() => readGates(installId));
    return reply.header('Cache-Control', 'no-store').send(gates);
  });

  server.get('/health', { config: { rateLimit: false } }, async () => {
    await pool.checkConnection();
    return { status: 'ok' };
  });
}
