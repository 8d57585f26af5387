import type { Speed } from './capture';
import { clampValue } from './math';

/** A range of source time. */
export interface TrimRange {
  trimStartMs: number;
  trimEndMs: number;
}

export const MIN_TRIM_DURATION_MS = 1000;
export const FREE_TRIM_DURATION_MS = 8000;
const STORIES_MAX_DURATION_MS = 20_000;

export function getTrimDurationMs({ trimStartMs, trimEndMs }: TrimRange): number {
  return trimEndMs - trimStartMs;
}

export function computeOutputDurationMs(range: TrimRange, speed: Speed): number {
  return getTrimDurationMs(range) / speed;
}

/** Moves the start handle toward `positionMs`, as far as the minimum length allows. */
export function moveTrimStart({ trimEndMs }: TrimRange, positionMs: number): TrimRange {
  const latestStartMs = Math.max(0, trimEndMs - MIN_TRIM_DURATION_MS);
  return { trimStartMs: clampValue(Math.round(positionMs), 0, latestStartMs), trimEndMs };
}

/** Moves the end handle toward `positionMs`, as far as the minimum length and the clip allow. */
export function moveTrimEnd(
  { trimStartMs }: TrimRange,
  positionMs: number,
  durationMs: number,
): TrimRange {
  const earliestEndMs = Math.min(durationMs, trimStartMs + MIN_TRIM_DURATION_MS);
  return { trimStartMs, trimEndMs: clampValue(Math.round(positionMs), earliestEndMs, durationMs) };
}

function limitTrimDuration({ trimStartMs, trimEndMs }: TrimRange, limitMs: number): TrimRange {
  return { trimStartMs, trimEndMs: Math.min(trimEndMs, trimStartMs + limitMs) };
}

export function fitTrimToFreeTier(range: TrimRange): TrimRange {
  return limitTrimDuration(range, FREE_TRIM_DURATION_MS);
}

export function fitsStories(range: TrimRange, speed: Speed): boolean {
  return computeOutputDurationMs(range, speed) <= STORIES_MAX_DURATION_MS;
}

export function fitTrimToStories(range: TrimRange, speed: Speed): TrimRange {
  return limitTrimDuration(range, STORIES_MAX_DURATION_MS * speed);
}

/** Throws unless `range` lies in the clip and is long enough. A whole clip is always long enough. */
export function assertValidTrim({ trimStartMs, trimEndMs }: TrimRange, durationMs: number): void {
  if (!(trimStartMs >= 0 && trimStartMs < durationMs)) {
    throw new RangeError(
      `trimStartMs (${trimStartMs}) must be at least 0 and less than durationMs (${durationMs})`,
    );
  }
  if (!(trimEndMs <= durationMs)) {
    throw new RangeError(`trimEndMs (${trimEndMs}) must be at most durationMs (${durationMs})`);
  }
  if (trimEndMs - trimStartMs < Math.min(MIN_TRIM_DURATION_MS, durationMs)) {
    throw new RangeError(
      `trimEndMs (${trimEndMs}) must be at least trimStartMs (${trimStartMs}) + ${MIN_TRIM_DURATION_MS}`,
    );
  }
}
