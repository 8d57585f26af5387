import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { Icon } from '@/ui/Icon';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { colors, gradients, radii, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

export const OPTION_BUTTON_WIDTH = 68;

interface OptionButtonProps {
  name: string;
  valueText: string;
  icon?: LucideIcon;
  /** Highlights a value whose effect the preview does not show. */
  isActive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Shows the value of an option. Each press selects the next value. */
export function OptionButton({ name, valueText, icon, isActive, ...props }: OptionButtonProps) {
  const { haptics } = useServices();
  const color = isActive ? 'textOnAccent' : 'text';
  return (
    <Touchable
      label={strings.camera.formatOption(name, valueText)}
      disabled={props.disabled}
      onPress={() => {
        haptics.playHaptic('selection');
        props.onPress();
      }}
      style={[styles.button, icon && styles.wide, isActive && styles.active]}
    >
      {icon && <Icon icon={icon} size={sizes.iconSmall} color={color} />}
      <Text variant="label" color={color} maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {valueText}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  wide: { width: OPTION_BUTTON_WIDTH },
  active: { backgroundImage: gradients.iridescent },
});
