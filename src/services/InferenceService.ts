import type { VisionInput, VisionResult } from '@/domain/vision';

/** Tracks one stream of frames. A caller has at most one call in flight. */
export interface InferenceSession {
  /** Takes ownership of `input.pixels`. Rejects if a model that the input needs cannot be loaded. */
  analyzeFrame(input: VisionInput): Promise<VisionResult>;
  close(): void;
}

/** Runs the models off the render thread. Each model loads on first use. */
export interface InferenceService {
  openSession(): InferenceSession;
}
