import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { getCaptureEffect, type Capture } from '@/domain/capture';
import { describeMedia } from '@/features/captures/describeCapture';
import { getGlowName, getLookName } from '@/features/effects/effectNames';
import { navigateBack } from '@/features/shell/navigation';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { IconButton } from '@/ui/IconButton';
import { ScreenHeader } from '@/ui/Screen';
import { strings } from '@/ui/strings';

export function ReviewHeader({ capture, onDiscard }: { capture: Capture; onDiscard: () => void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { discard, discardTitles } = strings.review;
  const { lookId, glowId } = getCaptureEffect(capture);
  const details = [describeMedia(capture), ...(glowId ? [getGlowName(glowId)] : [])];
  return (
    <>
      <ScreenHeader
        title={getLookName(lookId)}
        subtitle={strings.review.formatDetails(details)}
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
