import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { colors, gradients, radii, sizes, spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  /** Reserved for actions that lead to Pro, and for the first screen. */
  accent: 'textOnAccent',
  primary: 'textOnAccent',
  secondary: 'text',
  plain: 'textSecondary',
  destructive: 'danger',
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Overrides the spinner of `isBusy`. */
  hasSpinner?: boolean;
}

export function Button(props: ButtonProps) {
  const {
    variant = 'secondary',
    icon,
    isCompact,
    isBusy,
    hasSpinner = isBusy,
    style,
    onPress,
    ...rest
  } = props;
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.base, isCompact && styles.compact, styles[variant], style]}
      {...rest}
    >
      {hasSpinner && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!hasSpinner && icon && <Icon icon={icon} color={color} size={isCompact ? 16 : 20} />}
      <Text variant={isCompact ? 'label' : 'headline'} color={color} style={styles.label}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1, textAlign: 'center' },
  accent: { backgroundColor: colors.text, backgroundImage: gradients.iridescent },
  primary: { backgroundColor: colors.text },
  secondary: { backgroundColor: colors.surfaceRaised },
  plain: {},
  destructive: { backgroundColor: colors.surfaceRaised },
});
