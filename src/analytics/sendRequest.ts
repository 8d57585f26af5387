const REQUEST_TIMEOUT_MS = 10_000;

export interface BackendSettings {
  backendUrl: string;
  installId: string;
}

export interface BackendResponse<Body> {
  status: number;
  headers: Headers;
  /** Unvalidated: a proxy or captive portal can answer instead. Empty if the body is not JSON. */
  body: { [Key in keyof Body]?: unknown };
}

/** Rejects on a network error, on a timeout, and when `options.signal` aborts. */
export async function sendRequest<Body>(
  url: string,
  options: RequestInit & { signal: AbortSignal },
): Promise<BackendResponse<Body>> {
  const signal = AbortSignal.any([options.signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]);
  const response = await fetch(url, { ...options, signal, credentials: 'omit' });
  const body = await response.json().catch(() => null);
  return { status: response.status, headers: response.headers, body: body ?? {} };
}
