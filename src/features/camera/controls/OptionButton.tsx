import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { ActiveHighlight } from '@/ui/ActiveHighlight';
import { Icon } from '@/ui/Icon';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { colors, radii, sizes } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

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
    <Touchable
      label={strings.camera.formatOption(name, valueText)}
      disabled={props.disabled}
      onPress={() => {
        haptics.playHaptic('selection');
        props.onPress();
      }}
      style={[styles.button, !icon && styles.overlay]}
    >
      {isActive && <ActiveHighlight />}
      {hasIcon && <Icon icon={icon} size={sizes.iconSmall} />}
      <Text variant={hasIcon ? 'caption' : 'label'} maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {valueText}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  overlay: { backgroundColor: colors.overlay },
});
