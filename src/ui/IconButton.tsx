import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { colors, gradients, radii, sizes, spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** `overlay` over the picture, `surface` over an opaque background. */
  variant?: 'overlay' | 'surface' | 'plain';
  isActive?: boolean;
}

export function IconButton({
  icon,
  variant = 'overlay',
  isActive,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable style={[styles.base, styles[variant], style]} {...props}>
      {isActive && <View style={styles.highlight} />}
      <Icon icon={icon} color={isActive ? 'textOnAccent' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  overlay: { backgroundColor: colors.overlay },
  surface: { backgroundColor: colors.surfaceRaised },
  plain: {},
  highlight: {
    position: 'absolute',
    inset: spacing.xs,
    borderRadius: radii.pill,
    backgroundImage: gradients.iridescent,
  },
});
