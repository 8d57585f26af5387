import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { Fade } from '@/ui/Fade';
import { spacing } from '@/ui/tokens';

import { CaptureOptions } from './CaptureOptions';
import { GalleryButton } from './GalleryButton';
import { LookControls } from './LookControls';
import { ModeSwitch } from './ModeSwitch';
import { ShutterButton } from './ShutterButton';
import { SHUTTER_HINT_HEIGHT, ShutterHint } from './ShutterHint';
import { SHUTTER_SIZE } from './ShutterRing';
import { ZoomButton } from './ZoomButton';
import { selectIsShutterIdle } from '../capture/recordingSlice';

export const SHUTTER_AREA_HEIGHT = SHUTTER_HINT_HEIGHT + SHUTTER_SIZE;

/** During a capture only the shutter and the zoom remain. */
export function BottomBar({ isSheetOpen }: { isSheetOpen: boolean }) {
  const isIdle = useAppSelector(selectIsShutterIdle);
  const areSettingsShown = isIdle && !isSheetOpen;
  return (
    <View style={styles.bar}>
      <Fade isVisible={areSettingsShown}>
        <LookControls isPaused={!areSettingsShown}>
          <CaptureOptions disabled={!isIdle} />
        </LookControls>
        <ShutterHint />
      </Fade>
      <Fade isVisible={!isSheetOpen} style={styles.shutterRow}>
        <View style={styles.leadingSide}>
          <Fade isVisible={isIdle}>
            <GalleryButton disabled={!isIdle} />
          </Fade>
          <View style={styles.zoom}>
            <ZoomButton />
          </View>
        </View>
        <ShutterButton />
        <Fade isVisible={isIdle} style={styles.trailingSide}>
          <ModeSwitch disabled={!isIdle} />
        </Fade>
      </Fade>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { pointerEvents: 'box-none' },
  shutterRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  leadingSide: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  zoom: { flex: 1, alignItems: 'center' },
  trailingSide: { flex: 1, alignItems: 'flex-end' },
});
