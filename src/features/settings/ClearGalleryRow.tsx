import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { ListRow } from '@/ui/ListRow';
import { strings } from '@/ui/strings';

import { clearGallery } from './clearGallery';

export function ClearGalleryRow() {
  const dispatch = useAppDispatch();
  const [isConfirming, setConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={Trash}
        label={strings.settings.clearGallery}
        isDestructive
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={strings.settings.clearGalleryTitle}
          message={strings.settings.clearGalleryMessage}
          onDismiss={() => setConfirming(false)}
        >
          <Button
            variant="destructive"
            label={strings.settings.clearGalleryConfirm}
            onPress={() => {
              setConfirming(false);
              void dispatch(clearGallery());
            }}
          />
        </Dialog>
      )}
    </>
  );
}
