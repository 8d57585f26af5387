import Check from 'lucide-react-native/icons/check';
import CircleFadingPlus from 'lucide-react-native/icons/circle-fading-plus';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Capture } from '@/domain/capture';
import type { CaptureType } from '@/domain/captureSettings';
import {
  exportRequested,
  isJobActive,
  selectExportJob,
  selectIsSaveConfirmed,
  type ExportTarget,
} from '@/features/exportQueue/exportQueueSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { strings } from '@/ui/strings';
import { spacing } from '@/ui/tokens';

const TARGETS: Record<CaptureType, ExportTarget[]> = {
  photo: ['share', 'library'],
  video: ['stories', 'share', 'library'],
};
const TARGET_ICONS = { library: Download, share: Share, stories: CircleFadingPlus };

/** It ignores presses, because a reused file is saved before the second press of a double tap. */
const SAVE_CONFIRMATION_PROPS = {
  icon: Check,
  label: strings.exporting.savedLabel,
  onPress: undefined,
};

/** The window width that one full-size button needs at the default text size. */
const WIDTH_PER_BUTTON = 124;

export function ExportButtons({ capture, onRequest }: { capture: Capture; onRequest: () => void }) {
  const dispatch = useAppDispatch();
  const job = useAppSelector((state) => selectExportJob(state, capture.id));
  const activeTarget = isJobActive(job) ? job?.target : undefined;
  // A spinner redraws the screen at its refresh rate, on the GPU that renders the clip.
  const isProgressAdvancing = capture.type === 'video' && job?.status === 'rendering';
  const targets = TARGETS[capture.type];
  const { width, fontScale } = useWindowDimensions();
  const isSaveConfirmed = useAppSelector((state) => selectIsSaveConfirmed(state, capture.id));

  function requestExport(target: ExportTarget) {
    onRequest();
    dispatch(exportRequested({ captureId: capture.id, target }));
  }

  return (
    <View style={styles.row}>
      {targets.map((target) => (
        <Button
          key={target}
          variant={target === 'library' ? 'primary' : 'secondary'}
          icon={TARGET_ICONS[target]}
          label={strings.exporting.targets[target]}
          isCompact={width < targets.length * WIDTH_PER_BUTTON * fontScale}
          isBusy={target === activeTarget}
          hasSpinner={target === activeTarget && !isProgressAdvancing}
          disabled={activeTarget !== undefined && target !== activeTarget}
          onPress={() => requestExport(target)}
          style={styles.button}
          {...(target === 'library' && isSaveConfirmed && SAVE_CONFIRMATION_PROPS)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
