import type { PropsWithChildren } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from './Button';
import { CenteredMessage, type CenteredMessageProps } from './CenteredMessage';
import { strings } from './strings';
import { colors, radii, spacing } from './tokens';

interface DialogProps extends CenteredMessageProps {
  dismissLabel?: string;
  onDismiss: () => void;
}

/** A modal question, shown while it is mounted. `children` are its action buttons. */
export function Dialog(props: PropsWithChildren<DialogProps>) {
  const { title, message, dismissLabel = strings.common.cancel, onDismiss, children } = props;
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.content}>
        <View style={styles.card}>
          <CenteredMessage title={title} message={message} />
          {/* The harmless button is first in focus order and last on screen. */}
          <View style={styles.buttons}>
            <Button variant="plain" label={dismissLabel} onPress={onDismiss} />
            <View style={styles.actions}>{children}</View>
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  card: {
    width: '100%',
    maxWidth: 340,
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  buttons: { flexDirection: 'column-reverse', gap: spacing.xs, paddingTop: spacing.md },
  actions: { gap: spacing.sm },
});
