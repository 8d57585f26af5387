import SquareUserRound from 'lucide-react-native/icons/square-user-round';

import type { EffectSettings } from '@/domain/effects';
import { selectIsBackgroundOnlyEnabled } from '@/features/gates/gatesSlice';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { IconButton, type IconButtonProps } from '@/ui/IconButton';
import { strings } from '@/ui/strings';

import type { EffectControlProps } from './EffectControlProps';

interface BackgroundOnlyButtonProps extends Pick<EffectControlProps, 'onChange' | 'disabled'> {
  effect: Pick<EffectSettings, 'backgroundOnly'>;
  variant?: IconButtonProps['variant'];
}

/** Renders nothing while the `background_only_enabled` gate is off. */
export function BackgroundOnlyButton(props: BackgroundOnlyButtonProps) {
  const { effect, onChange, disabled, variant } = props;
  const { haptics } = useServices();
  if (!useAppSelector(selectIsBackgroundOnlyEnabled)) return null;
  return (
    <IconButton
      role="switch"
      aria-checked={effect.backgroundOnly}
      icon={SquareUserRound}
      label={strings.effects.backgroundOnly}
      variant={variant}
      isActive={effect.backgroundOnly}
      disabled={disabled}
      onPress={() => {
        haptics.playHaptic('selection');
        onChange({ backgroundOnly: !effect.backgroundOnly });
      }}
    />
  );
}
