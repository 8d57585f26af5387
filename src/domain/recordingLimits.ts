import type { Tier } from './entitlement';
import { FREE_TRIM_DURATION_MS } from './trim';

export const RECORDING_CAP_MS_BY_TIER: Record<Tier, number> = {
  free: FREE_TRIM_DURATION_MS,
  pro: 15_000,
};

const MIN_AVAILABLE_BYTES = 200_000_000;

export function hasSpaceToRecord(availableBytes: number): boolean {
  return availableBytes >= MIN_AVAILABLE_BYTES;
}
