import * as fc from 'fast-check';
import { nanoid } from 'nanoid';
import { describe, expect, test } from 'vitest';

import { createTestEvent, createTestEvents } from '../../tests/support/backend/createTestEvent';
import { createTestServer, setUpTestServer } from '../../tests/support/backend/setUpTestServer';

const { database, server, postBody, postEvents, getGates } = await setUpTestServer();

const VALID_CONTENTS = [
  { name: 'app_open', properties: {} },
  { name: 'capture', properties: { type: 'photo', durationMs: null } },
  { name: 'capture', properties: { type: 'video', durationMs: 8000 } },
  { name: 'export', properties: { type: 'video', locked: true, result: 'blocked' } },
  { name: 'look_selected', properties: { lookId: 'future-look-2'.padEnd(40, 'x') } },
  { name: 'paywall_view', properties: {} },
  { name: 'purchase', properties: { product: 'lifetime' } },
];

describe('POST /events', () => {
  test('stores every kind of event, and nothing else about the request', async () => {
    const installId = nanoid();
    const events = VALID_CONTENTS.map(createTestEvent);
    const response = await postBody(JSON.stringify({ installId, events, deviceName: 'Phone' }));
    expect(response.json()).toEqual({ acceptedCount: 7, duplicateCount: 0, rejectedCount: 0 });
    const expectedRows = events.map(({ occurredAt, ...event }) => ({
      ...event,
      install_id: installId,
      occurred_at: new Date(occurredAt),
      received_at: expect.any(Date),
      paywall_variant: 'a',
    }));
    expect(new Set(await database.queryRows('TABLE events'))).toEqual(new Set(expectedRows));
  });

  test('counts a repeated id as a duplicate within one install only', async () => {
    const installId = nanoid();
    const [first, second] = createTestEvents(2);
    await postEvents([first], installId);
    const response = await postEvents([first, second, second], installId);
    expect(response.json()).toEqual({ acceptedCount: 1, duplicateCount: 2, rejectedCount: 0 });
    expect((await postEvents([first])).json().acceptedCount).toBe(1);
  });

  test('accepts each event once from concurrent batches in opposite orders', async () => {
    const installId = nanoid();
    const events = createTestEvents(100);
    const batches = [events, events.toReversed(), events, events.toReversed()];
    const responses = await Promise.all(batches.map((batch) => postEvents(batch, installId)));
    expect(responses.map((response) => response.json().acceptedCount).sort()).toEqual([
      0, 0, 0, 100,
    ]);
  });

  test.each([
    { name: 'unknown' },
    { id: 'short' },
    { latitude: 51.5 },
    { properties: { email: 'person@example.com' } },
    { properties: undefined },
    { occurredAt: '2027-02-29T00:00:00Z' },
    { name: 'look_selected', properties: { lookId: 'Pearl' } },
    { name: 'look_selected', properties: { lookId: 'x'.repeat(41) } },
    { name: 'capture', properties: { type: 'video', durationMs: 1.5 } },
    { name: 'capture', properties: { type: 'photo', durationMs: 1 } },
    { name: 'export', properties: { type: 'video', locked: 'true', result: 'success' } },
    { name: 'purchase', properties: { product: 'weekly' } },
  ])('rejects an event with %j and stores the rest of its batch', async (overrides) => {
    const validEvent = createTestEvent();
    const response = await postEvents([createTestEvent(overrides), validEvent]);
    expect(response.json()).toEqual({ acceptedCount: 1, duplicateCount: 0, rejectedCount: 1 });
    expect(await database.queryRows('SELECT id FROM events')).toEqual([{ id: validEvent.id }]);
  });

  const emptyBatchJson = JSON.stringify({ installId: nanoid(), events: [] });

  test.each([
    [400, 'an empty body', ''],
    [400, 'truncated JSON', emptyBatchJson.slice(0, -1)],
    [400, 'no events', JSON.stringify({ installId: nanoid() })],
    [400, 'an invalid installId', JSON.stringify({ installId: 'x', events: createTestEvents(1) })],
    [413, '101 events', JSON.stringify({ installId: nanoid(), events: createTestEvents(101) })],
    [200, 'an empty batch of 65536 bytes', emptyBatchJson.padEnd(65_536)],
    [413, '65537 bytes', emptyBatchJson.padEnd(65_537)],
  ])('answers %i to %s and stores nothing', async (expectedStatus, _description, body) => {
    expect((await postBody(body)).statusCode).toBe(expectedStatus);
    expect(await database.queryRows('TABLE events')).toEqual([]);
  });

  test('has install_id as the first column of every index', async () => {
    const rows = await database.queryRows(
      `SELECT DISTINCT pg_get_indexdef(indexrelid, 1, true) AS first_column
       FROM pg_index WHERE indrelid = 'events'::regclass`,
    );
    expect(rows).toEqual([{ first_column: 'install_id' }]);
  });
});

describe('POST /events with generated bodies', () => {
  const PARAMETERS = { seed: 6, numRuns: 150 };
  const valueArbitrary = fc.oneof(
    fc.constantFrom('\0', 'a\0', '\ud800', '\udfff'.repeat(21), '\0'.repeat(21), '\\u0000', "'"),
    fc.constantFrom(-1, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308, 5e-324),
    fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' }),
  );
  const timestampArbitrary = fc.oneof(
    fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
    fc
      .tuple(
        fc.constantFrom('0000-01-01', '1000-01-01', '1900-02-29', '2028-02-29', '9999-12-31'),
        fc.constantFrom('T00:00', 'T00:00:00', 'T23:59:59', 'T23:59:60'),
        fc.constantFrom('', '.999999999', `.${'9'.repeat(200)}`),
        fc.constantFrom('Z', '', '+15:59', '-15:59', '+16:00', '-23:59'),
      )
      .map((parts) => parts.join('')),
  );
  const eventArbitrary = fc
    .tuple(
      fc.constantFrom(...VALID_CONTENTS),
      fc.nat(5).map((digit) => String(digit).repeat(21)),
      fc.dictionary(fc.constantFrom('lookId', 'durationMs', 'type', '\0'), valueArbitrary, {
        maxKeys: 1,
      }),
      fc.oneof(
        fc.record({ occurredAt: timestampArbitrary }),
        fc.dictionary(fc.constantFrom('id', 'name', 'occurredAt', 'properties'), valueArbitrary, {
          maxKeys: 1,
        }),
      ),
    )
    .map(([{ name, properties }, id, propertyOverrides, overrides]) =>
      createTestEvent({
        id,
        name,
        properties: { ...properties, ...propertyOverrides },
        ...overrides,
      }),
    );

  test('accounts for every event of a well-formed batch', async () => {
    const totals: Record<string, number> = {
      acceptedCount: 0,
      duplicateCount: 0,
      rejectedCount: 0,
    };
    const elementArbitrary = fc.oneof({ arbitrary: eventArbitrary, weight: 9 }, valueArbitrary);
    await fc.assert(
      fc.asyncProperty(
        fc.array(elementArbitrary, { maxLength: 40, size: 'max' }),
        async (events) => {
          const response = await postEvents(events);
          expect(response.statusCode).toBe(200);
          const counts = response.json();
          expect(counts.acceptedCount + counts.duplicateCount + counts.rejectedCount).toBe(
            events.length,
          );
          for (const key of Object.keys(totals)) totals[key] += counts[key];
        },
      ),
      PARAMETERS,
    );
    expect(Math.min(...Object.values(totals))).toBeGreaterThan(20);
    expect(await database.queryRows('SELECT id FROM events')).toHaveLength(totals.acceptedCount);
  });

  test('answers 200 or 400 to a body with corrupted bytes', async () => {
    const events = VALID_CONTENTS.map((content) =>
      createTestEvent({ ...content, id: 'e'.repeat(21), occurredAt: '2027-01-01T00:00:00.000Z' }),
    );
    const validBody = JSON.stringify({ installId: 'i'.repeat(21), events });
    await fc.assert(
      fc.asyncProperty(fc.nat(validBody.length - 1), fc.nat(255), async (index, byte) => {
        const response = await postBody(Buffer.from(validBody).fill(byte, index, index + 1));
        expect(response.statusCode).toBeOneOf([200, 400]);
      }),
      PARAMETERS,
    );
  });

  test.each([
    ['30,000 nested arrays', `${'['.repeat(30_000)}${']'.repeat(30_000)}`],
    ['10,000 nested objects', `${'{"a":'.repeat(10_000)}0${'}'.repeat(10_000)}`],
    ['an infinite number', '{"type":"video","durationMs":1e999}'],
    ['__proto__', '{"type":"video","durationMs":1,"__proto__":{"a":1}}'],
    ['constructor.prototype', '{"type":"video","durationMs":1,"constructor":{"prototype":{}}}'],
  ])('rejects an event whose properties contain %s', async (_description, propertiesJson) => {
    const body = JSON.stringify({
      installId: nanoid(),
      events: [createTestEvent({ name: 'capture' })],
    });
    const response = await postBody(body.replace('{}', propertiesJson));
    expect(response.json()).toEqual({ acceptedCount: 0, duplicateCount: 0, rejectedCount: 1 });
  });
});

describe('GET /gates', () => {
  const url = `/gates?installId=${nanoid()}`;

  test('returns the defaults on a new database', async () => {
    expect(await getGates(nanoid())).toEqual({
      paywall_variant: 'a',
      background_only_enabled: true,
    });
  });

  test.each(['/gates', '/gates?installId=%00'])('answers 400 to %s', async (invalidUrl) => {
    expect((await server.inject(invalidUrl)).statusCode).toBe(400);
  });

  test.each([
    ['', 'http://localhost:8081', true],
    ['', 'http://localhost.example.com', false],
    ['https://a.example, https://b.example', 'https://b.example', true],
    ['https://a.example', 'http://localhost:8081', false],
  ])('with ALLOWED_ORIGINS "%s" allows %s: %s', async (ALLOWED_ORIGINS, origin, isAllowed) => {
    await using corsServer = await createTestServer(database.url, { ALLOWED_ORIGINS });
    const { headers } = await corsServer.inject({ url, headers: { origin } });
    expect(headers['access-control-allow-origin']).toBe(isAllowed ? origin : undefined);
  });

  test.each([
    ['', 429],
    ['127.0.0.1', 200],
  ])(
    'limits the rate per address with TRUSTED_PROXIES "%s"',
    async (TRUSTED_PROXIES, expectedStatus) => {
      const variables = { TRUSTED_PROXIES, RATE_LIMIT_PER_MINUTE: '1' };
      await using limitedServer = await createTestServer(database.url, variables);
      const sendRequest = (address: string) =>
        limitedServer.inject({
          url,
          headers: { 'X-Forwarded-For': address, origin: 'http://localhost' },
        });

      expect((await sendRequest('192.0.2.1')).statusCode).toBe(200);
      expect(await sendRequest('192.0.2.1')).toMatchObject({
        statusCode: 429,
        headers: {
          'retry-after': expect.stringMatching(/^\d+$/),
          'access-control-expose-headers': 'Retry-After',
        },
      });
      expect((await sendRequest('192.0.2.2')).statusCode).toBe(expectedStatus);
      expect((await limitedServer.inject('/health')).statusCode).toBe(200);
    },
  );
});
