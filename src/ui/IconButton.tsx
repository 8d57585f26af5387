import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { ActiveHighlight } from './ActiveHighlight';
import { Icon } from './Icon';
import { colors, radii, sizes } from './tokens';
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
      {isActive && <ActiveHighlight />}
      <Icon icon={icon} />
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
});
