import { awaitWithTimeout } from '@/domain/timeout';
import type { NetworkService } from '@/services/DeviceServices';

const STORE_TIMEOUT_MS = 20_000;

/** Resolves to null on an error or a timeout, and offline, where a store answers from its cache. */
export async function queryStore<T>(
  network: NetworkService,
  runQuery: () => Promise<T>,
): Promise<T | null> {
  try {
    if (!(await network.isOnline())) return null;
    return await awaitWithTimeout(runQuery(), STORE_TIMEOUT_MS, 'queryStore');
  } catch {
    return null;
  }
}
