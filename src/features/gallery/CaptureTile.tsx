import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaptureThumbnail } from '@/features/captures/CaptureThumbnail';
import { deleteCapture } from '@/features/captures/captureThunks';
import {
  describeCreationTime,
  describeEffect,
  describeMedia,
} from '@/features/captures/describeCapture';
import { useServices } from '@/services/ServicesContext';
import type { CaptureSummary } from '@/storage/createCaptureRepository';
import { useAppDispatch } from '@/store/hooks';
import { Icon } from '@/ui/Icon';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { colors, gradients, radii, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { SwipeToDelete } from './SwipeToDelete';

export const COLUMN_COUNT = 2;

interface CaptureTileProps {
  capture: CaptureSummary;
  /** Includes the gap to the neighbouring tiles. */
  height: number;
  isDeleteRevealed: boolean;
  onRevealedIdChange: (captureId: string | null) => void;
  /** The button equivalent of the swipe. The caller asks for confirmation. */
  onRequestDelete: (capture: CaptureSummary) => void;
}

export const CaptureTile = memo(function CaptureTile(props: CaptureTileProps) {
  const { capture, height, isDeleteRevealed, onRevealedIdChange, onRequestDelete } = props;
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const effectText = describeEffect(capture);
  const mediaText = describeMedia(capture);
  const timeText = describeCreationTime(capture, clock.getEpochMs());
  // In the order of the visible texts, by which voice control finds the tile.
  const description = [mediaText, effectText, timeText].join(', ');

  return (
    <View testID="gallery-item" style={[styles.tile, { height }]}>
      <SwipeToDelete
        isRevealed={isDeleteRevealed}
        onRevealedChange={(isRevealed) => onRevealedIdChange(isRevealed ? capture.id : null)}
        onDelete={() => dispatch(deleteCapture(capture.id))}
      >
        {(guardPress) => (
          <>
            <Touchable
              label={strings.gallery.formatOpenLabel(description)}
              onPress={() => guardPress(() => router.navigate(`/review/${capture.id}`))}
              style={styles.openButton}
            >
              <CaptureThumbnail capture={capture} style={styles.thumbnail} />
              {capture.type === 'video' && (
                <View aria-hidden style={styles.clipBadge}>
                  <Play size={10} color={colors.text} fill={colors.text} />
                  <Text variant="caption">{mediaText}</Text>
                </View>
              )}
              <View style={styles.caption}>
                <Text variant="label" numberOfLines={2}>
                  {effectText}
                </Text>
                <Text variant="caption" style={styles.time}>
                  {timeText}
                </Text>
              </View>
            </Touchable>
            <Touchable
              label={strings.gallery.formatDeleteLabel(description)}
              onPress={() => guardPress(() => onRequestDelete(capture))}
              style={styles.deleteButton}
            >
              <Icon icon={Trash} size={sizes.iconSmall} />
            </Touchable>
          </>
        )}
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { width: `${100 / COLUMN_COUNT}%`, padding: spacing.xs },
  openButton: { flex: 1, justifyContent: 'flex-end', borderRadius: radii.lg, outlineOffset: -2 },
  // Without pointer events, a browser does not start its own drag of the image.
  thumbnail: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  clipBadge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  caption: {
    gap: spacing.xxs,
    padding: spacing.md,
    paddingTop: spacing.xxl,
    backgroundImage: gradients.bottomScrim,
  },
  time: { marginRight: spacing.xl, opacity: 0.8 },
  deleteButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.md,
    borderRadius: radii.lg,
    outlineOffset: -2,
  },
});
