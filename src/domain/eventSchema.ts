// The contract between the app and the server. Node loads this file without a bundler, so it
// imports only zod. The app imports only its types, which keeps zod out of the app's bundle.
import { z } from 'zod';

export const MAX_BATCH_EVENT_COUNT = 100;

export const idSchema = z.string().regex(/^[\w-]{21}$/, 'must be a 21-character nanoid');

/** ISO 8601 also allows year 0, offsets over 15:59 and unbounded fractions. PostgreSQL does not. */
const timestampSchema = z.iso
  .datetime({ offset: true })
  .regex(/^[1-9].{15,28}(Z|[+-](0\d|1[0-5]):\d\d)$/);

function defineEvent<Name extends string, Properties extends z.ZodType>(
  name: Name,
  properties: Properties,
) {
  return z.strictObject({
    id: idSchema,
    name: z.literal(name),
    occurredAt: timestampSchema,
    properties,
  });
}

export const eventSchema = z.discriminatedUnion('name', [
  defineEvent('app_open', z.strictObject({})),
  defineEvent('look_selected', z.strictObject({ lookId: z.string().regex(/^[a-z0-9-]{1,40}$/) })),
  defineEvent(
    'capture',
    z.discriminatedUnion('type', [
      z.strictObject({ type: z.literal('photo'), durationMs: z.null() }),
      z.strictObject({ type: z.literal('video'), durationMs: z.int32().nonnegative() }),
    ]),
  ),
  defineEvent(
    'export',
    z.strictObject({
      type: z.enum(['photo', 'video']),
      locked: z.boolean(),
      result: z.enum(['success', 'failed', 'cancelled', 'blocked']),
    }),
  ),
  defineEvent('paywall_view', z.strictObject({})),
  defineEvent('purchase', z.strictObject({ product: z.enum(['monthly', 'yearly', 'lifetime']) })),
]);

export type AnalyticsEvent = z.infer<typeof eventSchema>;

type OmitMetadata<Event> = Event extends unknown ? Omit<Event, 'id' | 'occurredAt'> : never;

/** An event's `name` with the `properties` that belong to it. */
export type EventContent = OmitMetadata<AnalyticsEvent>;

/** The response of `POST /events`. The counts add up to the size of the batch. */
export interface BatchAcknowledgement {
  acceptedCount: number;
  duplicateCount: number;
  rejectedCount: number;
}

export interface GatesResponse {
  paywall_variant: string;
  background_only_enabled: boolean;
}
