import { StyleSheet, View } from 'react-native';

import { describeLockReasons } from '@/features/effects/describeLockReasons';
import { useAppSelector } from '@/store/hooks';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { colors, radii, spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { selectCaptureLockReasons } from '../session/cameraSelectors';

export const SHUTTER_HINT_HEIGHT = spacing.xl;

/** Explains the shutter's lock badge. Its space is reserved, so that selecting a look moves nothing. */
export function ShutterHint() {
  const lockReasons = useAppSelector(selectCaptureLockReasons);
  const message =
    lockReasons.length > 0
      ? strings.camera.formatVideoLock(describeLockReasons(lockReasons))
      : undefined;
  useAnnouncement(message);
  return (
    <View aria-live="polite" style={styles.container}>
      {message !== undefined && (
        <View role="status" testID="shutter-hint" style={styles.pill}>
          <Text variant="caption" style={styles.message}>
            {message}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: SHUTTER_HINT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
  },
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.md,
    backgroundColor: colors.overlay,
  },
  message: { textAlign: 'center' },
});
