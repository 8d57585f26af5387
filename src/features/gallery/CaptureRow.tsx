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
import { colors, radii, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { SwipeToDelete } from './SwipeToDelete';

const THUMBNAIL_WIDTH = 104;
const THUMBNAIL_HEIGHT = 130;
export const ROW_HEIGHT = THUMBNAIL_HEIGHT + spacing.sm;

/** The row has a fixed height, which lets the list place any row without measuring. */
const MAX_FONT_SCALE = 1.3;

interface CaptureRowProps {
  capture: CaptureSummary;
  isDeleteRevealed: boolean;
  onRevealedIdChange: (captureId: string | null) => void;
  /** The button equivalent of the swipe. The caller asks for confirmation. */
  onRequestDelete: (capture: CaptureSummary) => void;
}

export const CaptureRow = memo(function CaptureRow(props: CaptureRowProps) {
  const { capture, isDeleteRevealed, onRevealedIdChange, onRequestDelete } = props;
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const effectText = describeEffect(capture);
  const details = [describeMedia(capture), describeCreationTime(capture, clock.getEpochMs())];
  const description = [effectText, ...details].join(', ');

  return (
    <View testID="gallery-item" style={styles.row}>
      <SwipeToDelete
        isRevealed={isDeleteRevealed}
        onRevealedChange={(isRevealed) => onRevealedIdChange(isRevealed ? capture.id : null)}
        onDelete={() => dispatch(deleteCapture(capture.id))}
      >
        {(guardPress) => (
          <View style={styles.card}>
            <Touchable
              label={strings.gallery.formatOpenLabel(description)}
              onPress={() => guardPress(() => router.navigate(`/review/${capture.id}`))}
              style={styles.openButton}
            >
              <CaptureThumbnail capture={capture} style={styles.thumbnail} />
              {capture.type === 'video' && (
                <View aria-hidden style={styles.clipBadge}>
                  <Play size={10} color={colors.text} fill={colors.text} />
                </View>
              )}
              <View style={styles.texts}>
                <Text variant="headline" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {effectText}
                </Text>
                <Text
                  variant="footnote"
                  color="textSecondary"
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {details.join('\n')}
                </Text>
              </View>
            </Touchable>
            <Touchable
              label={strings.gallery.formatDeleteLabel(description)}
              onPress={() => guardPress(() => onRequestDelete(capture))}
              style={styles.deleteButton}
            >
              <Icon icon={Trash} size={18} color="textSecondary" />
            </Touchable>
          </View>
        )}
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT, paddingHorizontal: spacing.lg },
  card: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  openButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    borderRadius: radii.lg,
    outlineOffset: -2,
  },
  // Without pointer events, a browser does not start its own drag of the image.
  thumbnail: { width: THUMBNAIL_WIDTH, height: THUMBNAIL_HEIGHT, pointerEvents: 'none' },
  clipBadge: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  texts: { flex: 1, gap: spacing.xs },
  deleteButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.xs,
    borderRadius: radii.pill,
  },
});
