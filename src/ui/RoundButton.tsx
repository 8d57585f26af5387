import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { ActiveHighlight } from './ActiveHighlight';
import { colors, radii, sizes } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

export interface RoundButtonProps extends Omit<TouchableProps, 'children'> {
  /** `overlay` over the picture, `surface` over an opaque background. */
  variant?: 'overlay' | 'surface' | 'plain';
  isActive?: boolean;
}

export function RoundButton({
  variant = 'overlay',
  isActive,
  style,
  children,
  ...props
}: PropsWithChildren<RoundButtonProps>) {
  return (
    <Touchable style={[styles.base, styles[variant], style]} {...props}>
      {isActive && <ActiveHighlight />}
      {children}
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
