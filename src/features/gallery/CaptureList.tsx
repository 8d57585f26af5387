import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { deleteCapture } from '@/features/captures/captureThunks';
import type { CaptureSummary } from '@/storage/createCaptureRepository';
import { useAppDispatch } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { strings } from '@/ui/strings';
import { sizes, spacing } from '@/ui/tokens';

import { CaptureTile, COLUMN_COUNT } from './CaptureTile';

interface CaptureListProps {
  captures: CaptureSummary[];
  /** The height at the bottom of the list that other views cover. */
  bottomInset: number;
  onEndReached?: () => void;
}

const TILE_ASPECT_RATIO = 3 / 4;

export function CaptureList({ captures, bottomInset, onEndReached }: CaptureListProps) {
  const dispatch = useAppDispatch();
  const listWidth = Math.min(useWindowDimensions().width, sizes.contentWidth) - 2 * spacing.md;
  const rowHeight = Math.round(listWidth / COLUMN_COUNT / TILE_ASPECT_RATIO);
  const [revealedId, setRevealedId] = useState<string | null>(null);
  const [captureToDelete, setCaptureToDelete] = useState<CaptureSummary | null>(null);

  return (
    <>
      <FlatList
        testID="gallery-list"
        data={captures}
        numColumns={COLUMN_COUNT}
        getItemLayout={(_captures, index) => ({
          index,
          length: rowHeight,
          offset: rowHeight * index,
        })}
        initialNumToRender={4}
        windowSize={7}
        onEndReached={() => onEndReached?.()}
        onScrollBeginDrag={() => setRevealedId(null)}
        renderItem={({ item }) => (
          <CaptureTile
            capture={item}
            height={rowHeight}
            isDeleteRevealed={item.id === revealedId}
            onRevealedIdChange={setRevealedId}
            onRequestDelete={setCaptureToDelete}
          />
        )}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
        style={styles.list}
      />
      {captureToDelete && (
        <Dialog
          title={strings.gallery.deleteTitles[captureToDelete.type]}
          message={strings.captures.deleteMessage}
          onDismiss={() => setCaptureToDelete(null)}
        >
          <Button
            variant="destructive"
            label={strings.gallery.delete}
            onPress={() => {
              setCaptureToDelete(null);
              void dispatch(deleteCapture(captureToDelete.id));
            }}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, content: { paddingHorizontal: spacing.md } });
