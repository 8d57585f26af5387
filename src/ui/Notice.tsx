import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { colors, radii, spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  isError?: boolean;
}

/** An inline message. `children` are compact buttons in a wrapping row. */
export function Notice({
  icon,
  title,
  message,
  isError,
  children,
}: PropsWithChildren<NoticeProps>) {
  useAnnouncement(title);
  return (
    <View role="alert" style={styles.notice}>
      <View style={styles.row}>
        <Icon icon={icon} size={18} color={isError ? 'danger' : 'text'} />
        <View style={styles.texts}>
          <Text variant="label">{title}</Text>
          {message !== undefined && (
            <Text variant="footnote" color="textSecondary">
              {message}
            </Text>
          )}
        </View>
      </View>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.xs },
  texts: { flex: 1, gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
