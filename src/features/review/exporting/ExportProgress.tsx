import { StyleSheet, View } from 'react-native';

import type { Capture } from '@/domain/capture';
import {
  exportCancelled,
  selectExportJob,
  selectExportProgressPercent,
} from '@/features/exportQueue/exportQueueSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { strings } from '@/ui/strings';
import { Text } from '@/ui/Text';
import { colors, radii, spacing } from '@/ui/tokens';

export function ExportProgress({ capture }: { capture: Capture }) {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => selectExportJob(state, capture.id)?.status);
  const isRendering = status === 'rendering' || status === 'cancelling';
  const percent = useAppSelector((state) => (isRendering ? selectExportProgressPercent(state) : 0));
  if (!isRendering && status !== 'queued') return null;

  return (
    <View style={styles.card}>
      <View style={styles.progress}>
        <View style={styles.texts}>
          <Text variant="label" style={styles.status}>
            {strings.exporting.statuses[status]}
          </Text>
          {capture.type === 'video' && isRendering && (
            <Text aria-hidden variant="label" color="textSecondary" style={styles.percent}>
              {strings.exporting.formatPercent(percent)}
            </Text>
          )}
        </View>
        <ProgressBar label={strings.exporting.progress} percent={percent} />
      </View>
      <Button
        isCompact
        label={strings.common.cancel}
        disabled={status === 'cancelling'}
        onPress={() => dispatch(exportCancelled(capture.id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  progress: { flex: 1, gap: spacing.sm },
  texts: { flexDirection: 'row' },
  status: { flex: 1 },
  percent: { fontVariant: ['tabular-nums'] },
});
