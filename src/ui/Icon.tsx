import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { colors, sizes } from './tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: keyof typeof colors;
}

/** Decorative: the control around it carries the label. */
export function Icon({ icon: Glyph, size = sizes.icon, color = 'text' }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={sizes.iconStroke} absoluteStrokeWidth />
    </View>
  );
}
