import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { Capture } from '@/domain/capture';
import { describeEffect, describeMedia } from '@/features/captures/describeCapture';
import { navigateBack } from '@/features/shell/navigation';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { IconButton } from '@/ui/IconButton';
import { ScreenHeader } from '@/ui/Screen';
import { strings } from '@/ui/strings';

export function ReviewHeader({ capture, onDiscard }: { capture: Capture; onDiscard: () => void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { discard, discardTitles } = strings.review;
  return (
    <>
      <ScreenHeader
        title={describeEffect(capture)}
        subtitle={describeMedia(capture)}
        onBack={navigateBack}
        accessory={
          <IconButton
            icon={Trash}
            variant="surface"
            label={discard}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <Dialog
          title={discardTitles[capture.type]}
          message={strings.captures.deleteMessage}
          onDismiss={() => setIsConfirming(false)}
        >
          <Button variant="destructive" label={discard} onPress={onDiscard} />
        </Dialog>
      )}
    </>
  );
}
