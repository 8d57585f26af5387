import type { GlowId } from '@/domain/effects';
import { findGlow } from '@/rendering/glows';
import { findLook } from '@/rendering/looks';
import { strings } from '@/ui/strings';

export function getLookName(lookId: string): string {
  return findLook(lookId)?.name ?? strings.captures.unknownLook;
}

export function getGlowName(glowId: GlowId): string {
  return findGlow(glowId)?.name ?? strings.captures.unknownGlow;
}
