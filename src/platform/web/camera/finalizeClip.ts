import type { RecordedClip } from './startClipRecorder';

/**
 * Cuts a recording to its duration and applies its zoom. The camera track is recorded directly,
 * because frames that pass through a canvas are dropped whenever the main thread is busy.
 * If a step fails, the result of the previous step is the clip.
 */
export async function finalizeClip(
  pendingClip: Promise<RecordedClip>,
): Promise<Uint8Array<ArrayBuffer>> {
  let bytes: Uint8Array<ArrayBuffer> | undefined;
  try {
    // Loads while the recorder runs.
    const { cutRecording } = await import('../media/cutRecording');
    const clip = await pendingClip;
    bytes = await cutRecording(clip.blob, clip.durationMs);
    if (clip.zoomSamples.some(({ zoomFactor }) => zoomFactor > 1)) {
      const { applyZoomToClip } = await import('./applyZoomToClip');
      bytes = await applyZoomToClip(bytes, clip.zoomSamples);
    }
  } catch (error) {
    console.warn('Cannot cut or zoom the recording', error);
  }
  return bytes ?? new Uint8Array(await (await pendingClip).blob.arrayBuffer());
}
