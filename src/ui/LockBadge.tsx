import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from './tokens';

/** Marks its parent's top-right corner. The parent's label says that it is locked. */
export function LockBadge() {
  return (
    <View aria-hidden testID="lock-badge" style={styles.badge}>
      <Lock size={10} color={colors.text} strokeWidth={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
});
