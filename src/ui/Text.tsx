import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: keyof typeof colors;
}

/** `label` and `caption` sit in controls of fixed size, so they grow less with the system setting. */
const FONT_SCALE_LIMITS: Partial<Record<keyof typeof typography, number>> = {
  label: 1.4,
  caption: 1.3,
};

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={FONT_SCALE_LIMITS[variant] ?? 2}
      style={[styles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(typography);
