import type { RecordedClip } from './startClipRecorder';
import { loadClipCodecs } from '../media/loadClipCodecs';

/** Cuts a recording to its duration. If that fails, the uncut recording is the clip. */
export async function finalizeClip(
  pendingClip: Promise<RecordedClip>,
): Promise<Uint8Array<ArrayBuffer>> {
  try {
    // Loads while the recorder runs.
    const { cutRecording } = await loadClipCodecs();
    const { blob, durationMs } = await pendingClip;
    return await cutRecording(blob, durationMs);
  } catch (error) {
    console.warn('Cannot cut the recording', error);
    return new Uint8Array(await (await pendingClip).blob.arrayBuffer());
  }
}
