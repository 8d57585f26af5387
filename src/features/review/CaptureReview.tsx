import Palette from 'lucide-react-native/icons/palette';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { getCaptureEffect, type Capture } from '@/domain/capture';
import { DEFAULT_EFFECT_SETTINGS, type EffectSettings } from '@/domain/effects';
import { getErrorCode, type ErrorCode } from '@/domain/errors';
import { useFileUri } from '@/features/captures/useFileUri';
import { getLookName } from '@/features/effects/effectNames';
import { findGlow } from '@/rendering/glows';
import { findLook } from '@/rendering/looks';
import { Button } from '@/ui/Button';
import { StatusMessage } from '@/ui/StatusMessage';
import { strings } from '@/ui/strings';

import { CaptureEditor } from './CaptureEditor';
import { ReviewHeader } from './ReviewHeader';
import { useEditCapture } from './useEditCapture';

function isEffectKnown({ lookId, glowId }: EffectSettings): boolean {
  return findLook(lookId) !== undefined && (glowId === null || findGlow(glowId) !== undefined);
}

/** Shows the editor, or the reason why this capture cannot be rendered. */
export function CaptureReview({ capture, onDiscard }: { capture: Capture; onDiscard: () => void }) {
  const editCapture = useEditCapture(capture.id);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  const sourceUri = useFileUri(errorCode ? null : capture.sourceUri, () =>
    setErrorCode('media-undecodable'),
  );
  const header = <ReviewHeader capture={capture} onDiscard={onDiscard} />;

  if (errorCode) {
    return (
      <>
        {header}
        <StatusMessage icon={TriangleAlert} {...strings.errors[errorCode]}>
          <Button
            variant="primary"
            label={strings.common.retry}
            onPress={() => setErrorCode(null)}
          />
        </StatusMessage>
      </>
    );
  }
  if (!isEffectKnown(getCaptureEffect(capture))) {
    const { title, message, formatAction } = strings.review.unknownEffect;
    return (
      <>
        {header}
        <StatusMessage icon={Palette} title={title} message={message}>
          <Button
            variant="primary"
            label={formatAction(getLookName(DEFAULT_EFFECT_SETTINGS.lookId))}
            onPress={() => editCapture({ editedEffect: DEFAULT_EFFECT_SETTINGS })}
          />
        </StatusMessage>
      </>
    );
  }
  if (sourceUri === null) return header;
  return (
    <CaptureEditor
      capture={capture}
      sourceUri={sourceUri}
      header={header}
      onError={(error) => {
        console.warn(`Playback of captureId (${capture.id}) failed`, error);
        setErrorCode(getErrorCode(error));
      }}
    />
  );
}
