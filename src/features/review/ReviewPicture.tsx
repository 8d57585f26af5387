import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
} from 'react-native-gesture-handler';

import { getCaptureTilt, type Capture } from '@/domain/capture';
import { computeCroppedSize, computeCropRect, type Size } from '@/domain/geometry';
import { CaptureThumbnail } from '@/features/captures/CaptureThumbnail';
import { describeEffect } from '@/features/captures/describeCapture';
import { useRenderStatus } from '@/features/effects/useRenderStatus';
import type { RenderOutput } from '@/services/RenderService';
import { useServices } from '@/services/ServicesContext';
import { LoadingIndicator } from '@/ui/LoadingIndicator';
import { strings } from '@/ui/strings';
import { colors, radii, spacing } from '@/ui/tokens';

import { moveLight } from './lightPosition';
import type { CapturePlayer } from './player/createCapturePlayer';
import { useEditCapture } from './useEditCapture';

const HOLD_DURATION_MS = 350;

interface ReviewPictureProps {
  capture: Capture;
  player: CapturePlayer | null;
  canMoveLight: boolean;
  onHoldChange: (isHeld: boolean) => void;
}

/** Returns the largest size with the picture's aspect ratio that fits `bounds`. */
function fitPicture({ sourceSize, cropRect }: Capture, bounds: Size): Size {
  const { width, height } = computeCroppedSize(sourceSize, cropRect);
  return computeCroppedSize(bounds, computeCropRect(bounds, width / height));
}

/** Fills the picture's frame until the source is decoded. */
function PicturePlaceholder({ capture }: { capture: Capture }) {
  if (capture.thumbUri === null) return <LoadingIndicator />;
  return <CaptureThumbnail capture={capture} style={styles.content} />;
}

function RenderedPicture({ capture, output }: { capture: Capture; output: RenderOutput }) {
  const { views } = useServices();
  const { hasFrame } = useRenderStatus(output);
  const label = strings.review.formatPictureLabel(capture.type, describeEffect(capture));
  return (
    <View accessible role="img" aria-label={label} aria-busy={!hasFrame} style={styles.content}>
      <views.PreviewView output={output} testID="review-picture" style={StyleSheet.absoluteFill} />
      {!hasFrame && <PicturePlaceholder capture={capture} />}
    </View>
  );
}

/** The whole picture, as large as the free space allows. `children` lie over the bottom of that space. */
export function ReviewPicture(props: PropsWithChildren<ReviewPictureProps>) {
  const { capture, player, canMoveLight, onHoldChange, children } = props;
  const editCapture = useEditCapture(capture.id);
  const [bounds, setBounds] = useState<Size | null>(null);
  const tilt = getCaptureTilt(capture, 0);

  const holdGesture = useLongPressGesture({
    minDuration: HOLD_DURATION_MS,
    runOnJS: true,
    onActivate: () => onHoldChange(true),
    onDeactivate: () => onHoldChange(false),
  });
  const lightGesture = usePanGesture({
    enabled: canMoveLight,
    minDistance: spacing.sm,
    runOnJS: true,
    onUpdate: (drag) => player?.previewTilt(moveLight(tilt, drag)),
    onDeactivate: (drag) => editCapture({ editedTilt: moveLight(tilt, drag) }),
  });
  const gesture = useCompetingGestures(holdGesture, lightGesture);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        // In a browser, a screen under another one has an empty layout.
        if (layout.width > 0 && layout.height > 0) setBounds(layout);
      }}
      style={styles.container}
    >
      {bounds && (
        <GestureDetector gesture={gesture}>
          <View style={[styles.picture, fitPicture(capture, bounds)]}>
            {player ? (
              <RenderedPicture capture={capture} output={player.output} />
            ) : (
              <PicturePlaceholder capture={capture} />
            )}
          </View>
        </GestureDetector>
      )}
      <View style={styles.overlay}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.sm,
    overflow: 'hidden',
  },
  picture: { borderRadius: radii.md, backgroundColor: colors.surface, overflow: 'hidden' },
  content: { flex: 1 },
  overlay: {
    position: 'absolute',
    inset: spacing.sm,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
