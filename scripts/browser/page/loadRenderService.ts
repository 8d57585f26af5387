import initializeCanvasKit, { type CanvasKit } from 'canvaskit-wasm/full';

import { createWebInferenceService } from '@/platform/web/inference/createWebInferenceService';
import { createWebRenderService } from '@/platform/web/render/createWebRenderService';
import type { InferenceService } from '@/services/InferenceService';

// The URLs are those that `launchBundledSite` serves.

export function loadCanvasKit(): Promise<CanvasKit> {
  return initializeCanvasKit({ locateFile: () => '/canvaskit.wasm' });
}

export function createInferenceService(): InferenceService {
  return createWebInferenceService({
    createWorker: () => new Worker('/inference.worker.js'),
    assetBaseUrl: '/public/vision/',
  });
}

export async function loadRenderService(): Promise<ReturnType<typeof createWebRenderService>> {
  const canvasKit = await loadCanvasKit();
  return createWebRenderService({ canvasKit, inference: createInferenceService() });
}
