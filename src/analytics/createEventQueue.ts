import { desc, eq, inArray, lte, sql } from 'drizzle-orm';

import type { AnalyticsEvent } from '@/domain/eventSchema';
import { createTaskQueue } from '@/domain/taskQueue';
import type { Database } from '@/storage/openDatabase';
import { queuedEvents } from '@/storage/schema';

const MAX_QUEUED_EVENT_COUNT = 500;

/** A persistent FIFO queue with one consumer. Operations take effect in call order. */
export interface EventQueue {
  /** Drops the oldest event if the queue is full. */
  addEvent(event: AnalyticsEvent): Promise<void>;
  listOldestEvents(limit: number): Promise<AnalyticsEvent[]>;
  deleteEvents(ids: string[]): Promise<void>;
  deleteNewestEventIf(predicate: (event: AnalyticsEvent) => boolean): Promise<void>;
  deleteAllEvents(): Promise<void>;
  /** Resolves when every earlier operation has settled. */
  waitUntilSettled(): Promise<void>;
  /** Only the latest call is notified of an addition. */
  waitUntilNotEmpty(): Promise<void>;
}

const { sequenceNumber } = queuedEvents;
const isOverflow = lte(
  sequenceNumber,
  sql`(SELECT max(${sequenceNumber}) FROM ${queuedEvents}) - ${MAX_QUEUED_EVENT_COUNT}`,
);
/** A damaged row is skipped until overflow drops it. */
const isReadable = sql`json_valid(${queuedEvents.event})`;

export function createEventQueue(database: Database): EventQueue {
  const enqueueTask = createTaskQueue();
  let notifyConsumer: (() => void) | undefined;

  const selectReadableRows = () => database.select().from(queuedEvents).where(isReadable);

  async function listOldestEvents(limit: number) {
    const query = selectReadableRows().orderBy(sequenceNumber).limit(limit);
    return (await enqueueTask(() => query.all())).map((row) => row.event);
  }

  return {
    addEvent: (event) =>
      enqueueTask(async () => {
        await database.insert(queuedEvents).values({ id: event.id, event });
        notifyConsumer?.();
        await database.delete(queuedEvents).where(isOverflow);
      }),
    listOldestEvents,
    async deleteEvents(ids) {
      const isListed = inArray(queuedEvents.id, ids);
      await enqueueTask(() => database.delete(queuedEvents).where(isListed).run());
    },
    deleteNewestEventIf: (predicate) =>
      enqueueTask(async () => {
        const row = await selectReadableRows().orderBy(desc(sequenceNumber)).limit(1).get();
        if (!row?.event || !predicate(row.event)) return;
        await database.delete(queuedEvents).where(eq(queuedEvents.id, row.id));
      }),
    async deleteAllEvents() {
      await enqueueTask(() => database.delete(queuedEvents).run());
    },
    waitUntilSettled: () => enqueueTask(() => undefined),
    async waitUntilNotEmpty() {
      const addition = new Promise<void>((resolve) => (notifyConsumer = resolve));
      if ((await listOldestEvents(1)).length === 0) await addition;
    },
  };
}
