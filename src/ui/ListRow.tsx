import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { sizes, spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  description?: string;
  icon?: LucideIcon;
  accessory?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  label,
  description,
  icon,
  accessory,
  isDestructive,
  style,
  ...props
}: ListRowProps) {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable
      label={description === undefined ? label : `${label}. ${description}`}
      style={[styles.row, style]}
      {...props}
    >
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.texts}>
        <Text color={color}>{label}</Text>
        {description !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
