import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { Fade } from '@/ui/Fade';
import { spacing } from '@/ui/tokens';

import { GalleryButton } from './GalleryButton';
import { LookControls } from './LookControls';
import { ModeBar } from './ModeBar';
import { OPTION_BUTTON_WIDTH } from './OptionButton';
import { ShutterButton } from './ShutterButton';
import { ShutterHint } from './ShutterHint';
import { ZoomButton } from './ZoomButton';
import { selectIsShutterIdle } from '../capture/recordingSlice';

/** During a capture only the shutter and the zoom remain. */
export function BottomBar({ isSheetOpen }: { isSheetOpen: boolean }) {
  const isIdle = useAppSelector(selectIsShutterIdle);
  const areSettingsShown = isIdle && !isSheetOpen;
  return (
    <View style={styles.bar}>
      <Fade isVisible={areSettingsShown}>
        <LookControls isPaused={!areSettingsShown} />
        <ShutterHint />
      </Fade>
      <Fade isVisible={!isSheetOpen} style={styles.row}>
        <Fade isVisible={isIdle} style={styles.side}>
          <GalleryButton disabled={!isIdle} />
        </Fade>
        <ShutterButton />
        <View style={styles.side}>
          <ZoomButton />
        </View>
      </Fade>
      <Fade isVisible={areSettingsShown} style={styles.row}>
        <ModeBar disabled={!isIdle} />
      </Fade>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  side: { width: OPTION_BUTTON_WIDTH, alignItems: 'center' },
});
