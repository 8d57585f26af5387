import type { LockReason } from '@/domain/exportPolicy';
import { strings } from '@/ui/strings';

import { getGlowName, getLookName } from './effectNames';

function getLockReasonName(reason: LockReason): string {
  switch (reason.kind) {
    case 'look':
      return getLookName(reason.lookId);
    case 'glow':
      return getGlowName(reason.glowId);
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
