import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Capture } from '@/domain/capture';
import { selectExportPolicy } from '@/features/entitlement/selectExportPolicy';
import { selectIsExporting } from '@/features/exportQueue/exportQueueSlice';
import { selectAppState } from '@/features/shell/lifecycleSlice';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@/ui/tokens';

import { ExportButtons } from './exporting/ExportButtons';
import { ExportNotice } from './exporting/ExportNotice';
import { ExportProgress } from './exporting/ExportProgress';
import { PictureHints, type CompareTrigger } from './PictureHints';
import { ClipSound } from './player/ClipSound';
import { useCapturePlayer } from './player/useCapturePlayer';
import { ReviewPicture } from './ReviewPicture';
import { CompareTool } from './tools/CompareTool';
import { EffectPanel } from './tools/EffectPanel';
import { LightPanel } from './tools/LightPanel';
import { MainTools } from './tools/MainTools';
import { PanelHeader, type PanelName } from './tools/PanelHeader';
import { Timeline } from './trim/Timeline';

interface CaptureEditorProps {
  capture: Capture;
  sourceUri: string;
  /** Shown while no panel is open. */
  header: ReactNode;
  onError: (error: unknown) => void;
}

export function CaptureEditor({ capture, sourceUri, header, onError }: CaptureEditorProps) {
  const insets = useSafeAreaInsets();
  const policy = useAppSelector(selectExportPolicy);
  const isExporting = useAppSelector((state) => selectIsExporting(state, capture.id));
  const isForeground = useAppSelector(selectAppState) === 'active';
  const isVisible = useIsFocused() && isForeground;

  const [panel, setPanel] = useState<{ name: PanelName; isOpen: boolean } | null>(null);
  const [isPaused, setIsPaused] = useState(false);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [compareTrigger, setCompareTrigger] = useState<CompareTrigger | null>(null);
  const openPanelName = panel?.isOpen ? panel.name : null;
  const isClip = capture.type === 'video';
  const isPlaying = isClip && isVisible && !isPaused && !isScrubbing && !isExporting;

  const { player, positionMs, videoRef } = useCapturePlayer(
    sourceUri,
    { capture, policy, isPlaying, isVisible, showsOriginal: compareTrigger !== null },
    onError,
  );

  function scrubTo(scrubPositionMs: number | null) {
    setIsScrubbing(scrubPositionMs !== null);
    if (scrubPositionMs !== null) player?.seekTo(scrubPositionMs);
  }

  const showEffect = () => setCompareTrigger(null);
  const compareTool = (
    <CompareTool
      isOn={compareTrigger !== null}
      onChange={(isOn) => setCompareTrigger(isOn ? 'button' : null)}
    />
  );

  return (
    <>
      {capture.sourceType === 'video' && (
        <ClipSound
          capture={capture}
          uri={sourceUri}
          isPlaying={isPlaying}
          player={player}
          videoRef={videoRef}
          onPlayRefused={() => setIsPaused(true)}
          onError={onError}
        />
      )}
      {openPanelName ? (
        <PanelHeader
          capture={capture}
          panelName={openPanelName}
          onDone={() => setPanel({ name: openPanelName, isOpen: false })}
        />
      ) : (
        header
      )}

      <ReviewPicture
        capture={capture}
        player={player}
        canMoveLight={!isClip && !isExporting}
        onHoldChange={(isHeld) => setCompareTrigger(isHeld ? 'hold' : null)}
      >
        {player && (
          <PictureHints
            capture={capture}
            output={player.output}
            compareTrigger={compareTrigger}
            isLightPanelOpen={openPanelName === 'light'}
          />
        )}
        <ExportProgress capture={capture} />
      </ReviewPicture>

      {!openPanelName && <ExportNotice capture={capture} />}
      <View style={[styles.controls, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
        {openPanelName === 'effect' && player && (
          <EffectPanel capture={capture} output={player.output} onEdit={showEffect}>
            {compareTool}
          </EffectPanel>
        )}
        {openPanelName === 'light' && <LightPanel capture={capture} />}
        {!openPanelName && (
          <>
            {isClip && (
              <Timeline
                capture={capture}
                output={player?.output ?? null}
                positionMs={positionMs}
                isPaused={isPaused}
                disabled={isExporting}
                onPausedChange={setIsPaused}
                onScrub={scrubTo}
              />
            )}
            <MainTools
              capture={capture}
              disabled={isExporting}
              closedPanelName={panel?.name}
              onOpenPanel={(name) => {
                showEffect();
                setPanel({ name, isOpen: true });
              }}
            >
              {compareTool}
            </MainTools>
            <ExportButtons capture={capture} onRequest={showEffect} />
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
