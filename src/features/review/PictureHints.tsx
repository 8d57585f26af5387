import Eye from 'lucide-react-native/icons/eye';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Move from 'lucide-react-native/icons/move';
import { StyleSheet, View } from 'react-native';

import { getCaptureEffect, type Capture } from '@/domain/capture';
import { getExportLockReasons } from '@/domain/exportPolicy';
import { BackgroundOnlyHint } from '@/features/effects/BackgroundOnlyHint';
import { selectExportPolicy } from '@/features/entitlement/selectExportPolicy';
import { selectExportJob } from '@/features/exportQueue/exportQueueSlice';
import type { RenderOutput } from '@/services/RenderService';
import { useAppSelector } from '@/store/hooks';
import { Hint } from '@/ui/Hint';
import { strings } from '@/ui/strings';

export type CompareTrigger = 'hold' | 'button';

interface PictureHintsProps {
  capture: Capture;
  output: RenderOutput;
  compareTrigger: CompareTrigger | null;
  isLightPanelOpen: boolean;
}

/** At the top of the picture, clear of the watermark. An export's progress or notice replaces them. */
export function PictureHints(props: PictureHintsProps) {
  const { capture, output, compareTrigger, isLightPanelOpen } = props;
  const policy = useAppSelector(selectExportPolicy);
  const hasExportJob = useAppSelector((state) => selectExportJob(state, capture.id) !== undefined);
  const isLocked = getExportLockReasons(capture, policy).length > 0;
  const effect = getCaptureEffect(capture);
  const { hints } = strings.review;
  if (hasExportJob) return null;

  return (
    <View style={styles.hints}>
      {compareTrigger ? (
        <Hint icon={Eye} message={hints.original[compareTrigger]} />
      ) : (
        <>
          {isLightPanelOpen && <Hint icon={Move} message={hints.moveLight} />}
          {isLocked && <Hint icon={Lock} message={hints.locked} />}
          {policy.isBackgroundOnlyEnabled ? (
            <BackgroundOnlyHint output={output} effect={effect} />
          ) : (
            effect.backgroundOnly && <Hint icon={Info} message={hints.wholeFrame} />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ hints: { flex: 1, pointerEvents: 'none' } });
