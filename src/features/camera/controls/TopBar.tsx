import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { StyleSheet, View } from 'react-native';

import { BackgroundOnlyButton } from '@/features/effects/BackgroundOnlyButton';
import { GlowButton } from '@/features/effects/GlowButton';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Fade } from '@/ui/Fade';
import { IconButton } from '@/ui/IconButton';
import { strings } from '@/ui/strings';
import { colors, radii, sizes, spacing } from '@/ui/tokens';

import { changeCaptureSettings, changeStudioLight, switchCamera } from '../cameraThunks';
import { selectIsShutterIdle } from '../capture/recordingSlice';
import { selectCanSwitchCamera } from '../session/cameraSlice';
import { openCameraSheet } from '../sheets/sheetRoutes';
import { useCaptureSetting } from '../useCaptureSetting';
import { ProBadge } from './ProBadge';

export const TOP_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.md;

export function TopBar() {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const disabled = !useAppSelector(selectIsShutterIdle);
  const canSwitchCamera = useAppSelector(selectCanSwitchCamera);
  const isLightOn = useCaptureSetting('studioLight').on;
  const glowId = useCaptureSetting('glowId');
  const backgroundOnly = useCaptureSetting('backgroundOnly');

  function toggleStudioLight() {
    haptics.playHaptic('selection');
    dispatch(changeStudioLight({ on: !isLightOn }));
    if (!isLightOn) openCameraSheet('studio-light');
  }

  return (
    <Fade isVisible={!disabled} style={styles.bar}>
      <IconButton
        icon={Settings}
        label={strings.camera.settings}
        disabled={disabled}
        onPress={() => router.navigate('/settings')}
      />
      <View style={[styles.tools, isLightOn && styles.opaque]}>
        <IconButton
          role="switch"
          aria-checked={isLightOn}
          icon={Sun}
          variant="plain"
          label={strings.camera.studioLight.title}
          isActive={isLightOn}
          disabled={disabled}
          onPress={toggleStudioLight}
        />
        <GlowButton
          effect={{ glowId }}
          variant="plain"
          disabled={disabled}
          onPress={() => openCameraSheet('glow')}
        />
        <BackgroundOnlyButton
          effect={{ backgroundOnly }}
          variant="plain"
          disabled={disabled}
          onChange={(changes) => dispatch(changeCaptureSettings(changes))}
        />
        <IconButton
          icon={SwitchCamera}
          variant="plain"
          label={strings.camera.switchCamera}
          disabled={disabled || !canSwitchCamera}
          onPress={() => dispatch(switchCamera())}
        />
      </View>
      <ProBadge disabled={disabled} />
    </Fade>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  tools: {
    flexDirection: 'row',
    gap: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  // Hides the studio light's neon edge where it passes behind the tools.
  opaque: { backgroundColor: colors.surface },
});
