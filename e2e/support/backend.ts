import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

interface ReceivedEvent {
  installId: string;
  id: string;
  name: string;
  occurredAt: string;
  properties: Record<string, unknown>;
}

export interface FakeBackend extends AsyncDisposable {
  url: string;
  /** Change it before the app launches. */
  gates: { paywall_variant: string; background_only_enabled: boolean };
  events: ReceivedEvent[];
  /** Every request as `METHOD /path`, CORS preflights included. */
  requests: string[];
}

/** Starts a loopback server that records `/events` batches and returns a fixed gate map. */
export async function startFakeBackend(): Promise<FakeBackend> {
  const server = createServer(async (request, response) => {
    const route = `${request.method} ${request.url?.split('?')[0]}`;
    backend.requests.push(route);
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', 'Content-Type');
    response.setHeader('Content-Type', 'application/json');

    if (route === 'GET /gates') return response.end(JSON.stringify(backend.gates));
    if (route !== 'POST /events') {
      return response.writeHead(request.method === 'OPTIONS' ? 204 : 404).end();
    }
    const batch = await json(request).catch(() => null);
    if (!batch) return response.writeHead(400).end();
    const { installId, events } = batch as { installId: string; events: ReceivedEvent[] };
    backend.events.push(...events.map((event) => ({ ...event, installId })));
    return response.end(
      JSON.stringify({ acceptedCount: events.length, duplicateCount: 0, rejectedCount: 0 }),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const backend: FakeBackend = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    gates: { paywall_variant: 'a', background_only_enabled: true },
    events: [],
    requests: [],
    [Symbol.asyncDispose]: async () => server.close().closeAllConnections(),
  };
  return backend;
}
