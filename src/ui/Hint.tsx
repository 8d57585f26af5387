import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { colors, fontFamilies, radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface HintProps {
  icon: LucideIcon;
  message: string;
  /** Makes the whole hint a button. */
  action?: { label: string; onPress: () => void };
}

/** A short message over the picture. */
export function Hint({ icon, message, action }: HintProps) {
  useAnnouncement(message);
  const content = (
    <View style={styles.pill}>
      <Icon icon={icon} size={sizes.iconSmall} />
      <Text variant="footnote" maxFontSizeMultiplier={1.4} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Text variant="footnote" maxFontSizeMultiplier={1.4} style={styles.action}>
          {action.label}
        </Text>
      )}
    </View>
  );
  return (
    <View role="status" aria-live="polite" style={styles.hint}>
      {action ? (
        <Touchable
          label={`${message}. ${action.label}`}
          onPress={action.onPress}
          style={styles.target}
        >
          {content}
        </Touchable>
      ) : (
        content
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { alignSelf: 'center', maxWidth: '100%' },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.lg },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.overlay,
  },
  message: { flexShrink: 1 },
  action: { flexShrink: 0, fontFamily: fontFamilies.semibold, textDecorationLine: 'underline' },
});
