import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';

import { RECORDING_CAP_MS_BY_TIER } from '@/domain/recordingLimits';
import { describeLockReasons } from '@/features/effects/describeLockReasons';
import { selectTier } from '@/features/entitlement/entitlementSlice';
import { useAppSelector } from '@/store/hooks';
import { Hint } from '@/ui/Hint';
import { strings } from '@/ui/strings';
import { spacing } from '@/ui/tokens';

import { selectCaptureLockReasons } from '../session/cameraSelectors';
import { useCaptureSetting } from '../useCaptureSetting';

/**
 * States the free tier's limit on the next clip. It shows the cap while nothing is locked, so that
 * selecting a locked look does not move the strip above it.
 */
export function ShutterHint() {
  const mode = useCaptureSetting('mode');
  const tier = useAppSelector(selectTier);
  const lockReasons = useAppSelector(selectCaptureLockReasons);
  if (mode === 'photo' || tier === 'pro') return null;
  const { formatVideoLock, formatFreeCap } = strings.camera;
  const isLocked = lockReasons.length > 0;
  const message = isLocked
    ? formatVideoLock(describeLockReasons(lockReasons))
    : formatFreeCap(RECORDING_CAP_MS_BY_TIER.free / 1000);
  return (
    <View testID="shutter-hint" style={styles.container}>
      <Hint icon={isLocked ? Lock : Timer} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: -spacing.xs, paddingHorizontal: spacing.md },
});
