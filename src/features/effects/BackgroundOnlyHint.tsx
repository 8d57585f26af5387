import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';

import type { EffectSettings } from '@/domain/effects';
import type { RenderOutput } from '@/services/RenderService';
import { Hint } from '@/ui/Hint';
import { strings } from '@/ui/strings';

import { useRenderStatus } from './useRenderStatus';

interface BackgroundOnlyHintProps {
  output: RenderOutput;
  effect: Pick<EffectSettings, 'backgroundOnly'>;
}

/** Says why the effect covers the whole frame although background-only is on. */
export function BackgroundOnlyHint({ output, effect }: BackgroundOnlyHintProps) {
  const { isBackgroundOnlyAvailable, isPersonMissing } = useRenderStatus(output);
  if (!effect.backgroundOnly) return null;
  if (!isBackgroundOnlyAvailable) {
    return <Hint icon={TriangleAlert} message={strings.effects.backgroundOnlyUnavailable} />;
  }
  return isPersonMissing && <Hint icon={UserRoundSearch} message={strings.effects.noPerson} />;
}
