import type { LockReason } from '@/domain/exportLock';
import { findGlow } from '@/rendering/glows';
import { findLook } from '@/rendering/looks';
import { strings } from '@/ui/strings';

function getLockReasonName(reason: LockReason): string {
  switch (reason.kind) {
    case 'look':
      return findLook(reason.lookId)?.name ?? reason.lookId;
    case 'glow':
      return findGlow(reason.glowId)?.name ?? reason.glowId;
    case 'background-only':
      return strings.effects.backgroundOnly;
    case 'duration':
      return strings.effects.longClip;
  }
}

/** Returns a list for use in a sentence, such as "Opal, Bokeh and Background only". */
export function describeLockReasons(reasons: readonly LockReason[]): string {
  return strings.effects.formatList(reasons.map(getLockReasonName));
}
