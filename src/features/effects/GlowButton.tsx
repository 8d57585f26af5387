import Sparkles from 'lucide-react-native/icons/sparkles';

import type { EffectSettings } from '@/domain/effects';
import { IconButton, type IconButtonProps } from '@/ui/IconButton';
import { strings } from '@/ui/strings';

interface GlowButtonProps extends Pick<IconButtonProps, 'onPress' | 'disabled' | 'variant'> {
  effect: Pick<EffectSettings, 'glowId'>;
}

export function GlowButton({ effect, ...props }: GlowButtonProps) {
  const isActive = effect.glowId !== null;
  return <IconButton icon={Sparkles} label={strings.effects.glow} isActive={isActive} {...props} />;
}
