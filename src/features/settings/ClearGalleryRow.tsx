import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { clearGallery } from '@/features/captures/captureThunks';
import { useAppDispatch } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { ListRow } from '@/ui/ListRow';
import { strings } from '@/ui/strings';

export function ClearGalleryRow() {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={Trash}
        label={strings.settings.clearGallery}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={strings.settings.clearGalleryTitle}
          message={strings.settings.clearGalleryMessage}
          onDismiss={() => setIsConfirming(false)}
        >
          <Button
            variant="destructive"
            label={strings.settings.clearGalleryConfirm}
            onPress={() => {
              setIsConfirming(false);
              void dispatch(clearGallery());
            }}
          />
        </Dialog>
      )}
    </>
  );
}
