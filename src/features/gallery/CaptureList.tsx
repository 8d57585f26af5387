import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { deleteCapture } from '@/features/captures/captureThunks';
import type { CaptureSummary } from '@/storage/createCaptureRepository';
import { useAppDispatch } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { strings } from '@/ui/strings';

import { CaptureRow, ROW_HEIGHT } from './CaptureRow';

interface CaptureListProps {
  captures: CaptureSummary[];
  onEndReached?: () => void;
}

const getItemLayout = (_captures: unknown, index: number) => ({
  index,
  length: ROW_HEIGHT,
  offset: ROW_HEIGHT * index,
});

export function CaptureList({ captures, onEndReached }: CaptureListProps) {
  const dispatch = useAppDispatch();
  const [revealedId, setRevealedId] = useState<string | null>(null);
  const [captureToDelete, setCaptureToDelete] = useState<CaptureSummary | null>(null);

  return (
    <>
      <FlatList
        testID="gallery-list"
        data={captures}
        getItemLayout={getItemLayout}
        initialNumToRender={8}
        windowSize={7}
        onEndReached={() => onEndReached?.()}
        onScrollBeginDrag={() => setRevealedId(null)}
        renderItem={({ item }) => (
          <CaptureRow
            capture={item}
            isDeleteRevealed={item.id === revealedId}
            onRevealedIdChange={setRevealedId}
            onRequestDelete={setCaptureToDelete}
          />
        )}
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

const styles = StyleSheet.create({ list: { flex: 1 } });
