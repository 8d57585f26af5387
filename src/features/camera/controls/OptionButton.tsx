import type { LucideIcon } from 'lucide-react-native';

import { useServices } from '@/services/ServicesContext';
import { Icon } from '@/ui/Icon';
import { RoundButton } from '@/ui/RoundButton';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { sizes } from '@/ui/tokens';

interface OptionButtonProps {
  name: string;
  valueText: string;
  /** With an icon the button belongs in a toolbar. Without one it has its own background. */
  icon?: LucideIcon;
  /** Highlights a value whose effect the preview does not show. */
  isActive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Shows the value of an option. Each press selects the next value. */
export function OptionButton({ name, valueText, icon, isActive, ...props }: OptionButtonProps) {
  const { haptics } = useServices();
  const hasIcon = icon !== undefined && !isActive;
  return (
    <RoundButton
      label={strings.camera.formatOption(name, valueText)}
      variant={icon ? 'plain' : 'overlay'}
      isActive={isActive}
      disabled={props.disabled}
      onPress={() => {
        haptics.playHaptic('selection');
        props.onPress();
      }}
    >
      {hasIcon && <Icon icon={icon} size={sizes.iconSmall} />}
      <Text variant={hasIcon ? 'caption' : 'label'} maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {valueText}
      </Text>
    </RoundButton>
  );
}
