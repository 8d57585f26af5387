import { getCaptureEffect, type Capture } from './capture';
import { isGlowFree, isLookFree, type EffectSettings, type GlowId } from './effects';
import type { Tier } from './entitlement';
import { FREE_TRIM_DURATION_MS, getTrimDurationMs } from './trim';

/** The state outside a capture that decides how it may be exported. */
export interface ExportPolicy {
  tier: Tier;
  /** The `background_only_enabled` gate. */
  isBackgroundOnlyEnabled: boolean;
}

export type LockReason =
  | { kind: 'look'; lookId: string }
  | { kind: 'glow'; glowId: GlowId }
  | { kind: 'background-only' }
  | { kind: 'duration' };

/** A recording can end this long after its cap. */
const DURATION_TOLERANCE_MS = 100;

/** With the gate off, a background-only effect covers the whole frame. */
export function applyBackgroundOnlyGate(
  effect: EffectSettings,
  policy: ExportPolicy,
): EffectSettings {
  return policy.isBackgroundOnlyEnabled ? effect : { ...effect, backgroundOnly: false };
}

export function resolveEffect(capture: Capture, policy: ExportPolicy): EffectSettings {
  return applyBackgroundOnlyGate(getCaptureEffect(capture), policy);
}

export function needsWatermark(policy: ExportPolicy): boolean {
  return policy.tier === 'free';
}

/** Lists the parts of `effect` that need Pro in a video. */
export function getEffectLockReasons(effect: EffectSettings, policy: ExportPolicy): LockReason[] {
  if (policy.tier === 'pro') return [];
  const { lookId, glowId, backgroundOnly } = applyBackgroundOnlyGate(effect, policy);
  const reasons: LockReason[] = [];
  if (!isLookFree(lookId)) reasons.push({ kind: 'look', lookId });
  if (glowId !== null && !isGlowFree(glowId)) reasons.push({ kind: 'glow', glowId });
  if (backgroundOnly) reasons.push({ kind: 'background-only' });
  return reasons;
}

/** Lists what keeps `capture` from being exported. Photos are never locked. */
export function getExportLockReasons(capture: Capture, policy: ExportPolicy): LockReason[] {
  if (capture.type === 'photo' || policy.tier === 'pro') return [];
  const reasons = getEffectLockReasons(getCaptureEffect(capture), policy);
  const isTooLong = getTrimDurationMs(capture) > FREE_TRIM_DURATION_MS + DURATION_TOLERANCE_MS;
  return isTooLong ? [...reasons, { kind: 'duration' }] : reasons;
}
