import type { VisionInput, VisionResult } from '@/domain/vision';

export type WorkerRequest =
  | { type: 'analyze'; sessionId: number; input: VisionInput; assetBaseUrl: string }
  | { type: 'close'; sessionId: number };

/** Answers the one `analyze` request that `sessionId` has in flight. */
export type WorkerResponse =
  { sessionId: number; result: VisionResult } | { sessionId: number; errorMessage: string };
