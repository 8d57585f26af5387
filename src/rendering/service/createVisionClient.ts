import type { VisionInput, VisionResult } from '@/domain/vision';
import type { InferenceService, InferenceSession } from '@/services/InferenceService';

/** An inference session that opens on first use, and stops asking for a model that has failed. */
export interface VisionClient {
  /** False once the face models have failed. */
  isAvailable(): boolean;
  /** Resolves with null if a model fails. */
  analyzeFrame(input: VisionInput): Promise<VisionResult | null>;
  /** Ends tracking. A later frame starts anew. */
  close(): void;
}

export function createVisionClient(
  inference: InferenceService,
  onMaskUnavailable: (cause: unknown) => void,
): VisionClient {
  let session: InferenceSession | null = null;
  let isAvailable = true;
  let isMaskAvailable = true;

  return {
    isAvailable: () => isAvailable,
    async analyzeFrame(input) {
      const needsPersonMask = input.needsPersonMask && isMaskAvailable;
      try {
        session ??= inference.openSession();
        return await session.analyzeFrame({ ...input, needsPersonMask });
      } catch (error) {
        // The mask depends on face detection, but faces do not depend on the mask.
        isAvailable = needsPersonMask;
        isMaskAvailable = false;
        onMaskUnavailable(error);
        return null;
      }
    },
    close() {
      session?.close();
      session = null;
    },
  };
}
