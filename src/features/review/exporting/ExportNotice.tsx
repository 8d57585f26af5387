import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Capture } from '@/domain/capture';
import { getExportLockReasons } from '@/domain/exportPolicy';
import { fitTrimToFreeTier, fitTrimToStories } from '@/domain/trim';
import { describeLockReasons } from '@/features/effects/describeLockReasons';
import { selectEntitlementStatus } from '@/features/entitlement/entitlementSlice';
import { selectExportPolicy } from '@/features/entitlement/selectExportPolicy';
import {
  exportCancelled,
  exportRequested,
  selectExportJob,
  type ExportTarget,
} from '@/features/exportQueue/exportQueueSlice';
import { navigateToCamera } from '@/features/shell/navigation';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Notice } from '@/ui/Notice';
import { strings } from '@/ui/strings';
import { spacing } from '@/ui/tokens';

import { useEditCapture } from '../useEditCapture';

/** Stands for an export that failed in an earlier launch, or after its Review screen closed. */
const STORED_FAILURE = { status: 'failed', target: 'library', errorCode: 'unknown' } as const;

/** Scrolls once the picture has shrunk to its minimum height. */
function InlineNotice(props: ComponentProps<typeof Notice>) {
  return (
    <ScrollView style={styles.notice}>
      <Notice {...props} />
    </ScrollView>
  );
}

function NoticeButton(props: ComponentProps<typeof Button>) {
  return <Button isCompact style={styles.button} {...props} />;
}

function LockNotice({ capture }: { capture: Capture }) {
  const editCapture = useEditCapture(capture.id);
  const reasons = getExportLockReasons(capture, useAppSelector(selectExportPolicy));
  const isUnconfirmed = useAppSelector(selectEntitlementStatus) === 'unconfirmed';
  if (reasons.length === 0) return null;

  const { formatTitle, editHint, unlock, changeEffect, trim } = strings.exporting.locked;
  const isTooLong = reasons.some(({ kind }) => kind === 'duration');
  const effectHint = isTooLong ? undefined : editHint;
  return (
    <InlineNotice
      icon={Lock}
      title={formatTitle(describeLockReasons(reasons))}
      message={isUnconfirmed ? strings.paywall.unconfirmed.title : effectHint}
    >
      <NoticeButton variant="accent" label={unlock} onPress={() => router.navigate('/paywall')} />
      <NoticeButton label={changeEffect} onPress={navigateToCamera} />
      {isTooLong && (
        <NoticeButton label={trim} onPress={() => editCapture(fitTrimToFreeTier(capture))} />
      )}
    </InlineNotice>
  );
}

/** Explains why the last export did not complete, and offers the ways to continue. */
export function ExportNotice({ capture }: { capture: Capture }) {
  const dispatch = useAppDispatch();
  const { permissions } = useServices();
  const editCapture = useEditCapture(capture.id);
  const job =
    useAppSelector((state) => selectExportJob(state, capture.id)) ??
    (capture.exportState === 'failed' ? STORED_FAILURE : undefined);
  const { denied, failed, gestureRequired, tooLong } = strings.exporting;

  const requestExport = (target: ExportTarget) =>
    dispatch(exportRequested({ captureId: capture.id, target }));
  const dismissJob = () => dispatch(exportCancelled(capture.id));

  function trimForStories() {
    editCapture(fitTrimToStories(capture, capture.speed));
    requestExport('stories');
  }

  function openSettings() {
    dismissJob();
    permissions.openSystemSettings().catch(console.warn);
  }

  switch (job?.status) {
    case 'locked':
      return <LockNotice capture={capture} />;
    case 'failed':
      return (
        <InlineNotice
          isError
          icon={TriangleAlert}
          title={failed}
          message={strings.errors[job.errorCode].message}
        >
          <NoticeButton label={strings.common.retry} onPress={() => requestExport(job.target)} />
        </InlineNotice>
      );
    case 'too-long':
      return (
        <InlineNotice icon={Scissors} title={tooLong.title} message={tooLong.message}>
          <NoticeButton variant="primary" label={tooLong.trim} onPress={trimForStories} />
          <NoticeButton label={tooLong.share} onPress={() => requestExport('share')} />
        </InlineNotice>
      );
    case 'gesture-required':
      return (
        <InlineNotice icon={Share} title={gestureRequired.title}>
          <NoticeButton
            variant="primary"
            label={gestureRequired.share}
            onPress={() => requestExport('share')}
          />
        </InlineNotice>
      );
    case 'denied':
      return (
        <Dialog
          title={denied.title}
          message={denied.message}
          dismissLabel={denied.dismiss}
          onDismiss={dismissJob}
        >
          <Button variant="primary" label={strings.common.openSettings} onPress={openSettings} />
        </Dialog>
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  notice: { flexGrow: 0, marginTop: spacing.md, marginHorizontal: spacing.lg },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
