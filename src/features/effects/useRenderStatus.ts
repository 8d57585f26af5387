import { useSyncExternalStore } from 'react';

import type { RenderOutput, RenderStatus } from '@/services/RenderService';

export function useRenderStatus(output: RenderOutput): RenderStatus {
  return useSyncExternalStore(output.subscribeToStatus, output.getStatus);
}
