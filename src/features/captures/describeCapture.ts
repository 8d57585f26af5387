import { getCaptureEffect } from '@/domain/capture';
import { computeOutputDurationMs } from '@/domain/trim';
import { getGlowName, getLookName } from '@/features/effects/effectNames';
import type { CaptureSummary } from '@/storage/createCaptureRepository';
import { strings } from '@/ui/strings';

export function describeEffect(capture: CaptureSummary): string {
  const { lookId, glowId } = getCaptureEffect(capture);
  const lookName = getLookName(lookId);
  return glowId === null
    ? lookName
    : strings.effects.formatEffectName(lookName, getGlowName(glowId));
}

/** Gives the type and, for a clip, the duration that it exports with. */
export function describeMedia(capture: CaptureSummary): string {
  if (capture.type === 'photo') return strings.captures.photo;
  return strings.captures.formatClip(computeOutputDurationMs(capture, capture.speed));
}

export function describeCreationTime({ createdAt }: CaptureSummary, nowMs: number): string {
  const date = new Date(createdAt);
  const isToday = date.toDateString() === new Date(nowMs).toDateString();
  return isToday
    ? strings.captures.formatTimeToday(date)
    : strings.captures.formatDateAndTime(date);
}
