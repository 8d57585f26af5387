import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CenteredMessage, type CenteredMessageProps } from './CenteredMessage';
import { Icon } from './Icon';
import { colors, radii, spacing } from './tokens';

interface StatusMessageProps extends CenteredMessageProps {
  icon: LucideIcon;
}

/** An empty or error state that fills its parent. `children` are the buttons that lead out of it. */
export function StatusMessage({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<StatusMessageProps>) {
  return (
    <ScrollView contentContainerStyle={styles.container}>
      <View style={styles.badge}>
        <Icon icon={icon} size={30} />
      </View>
      <View role="alert" style={styles.texts}>
        <CenteredMessage title={title} message={message} />
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  badge: {
    padding: spacing.xl,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  texts: { maxWidth: 300, gap: spacing.sm },
  actions: { minWidth: 200, gap: spacing.sm },
});
