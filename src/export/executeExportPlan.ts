import { deleteOnFailure } from '@/storage/deleteOnFailure';

import type { ExportPlan } from './createExportPlan';
import { encodeVideo, type ExportOptions } from './encodeVideo';
import type { ExportServices } from './exportServices';
import { encodeStillImage } from './stillImages';

export type ExportOutcome = 'completed' | 'cancelled';

/** Writes the file that `plan` describes. A failure or a cancellation leaves no file. */
export async function executeExportPlan(
  services: ExportServices,
  plan: ExportPlan,
  options: ExportOptions,
): Promise<ExportOutcome> {
  const { outputPath, signal, onProgress } = options;
  try {
    await deleteOnFailure(services.files, outputPath, async () => {
      signal?.throwIfAborted();
      if (plan.type === 'video') {
        await encodeVideo(services, plan, options);
      } else {
        await services.files.writeFile(outputPath, await encodeStillImage(services, plan));
      }
      signal?.throwIfAborted();
    });
  } catch (error) {
    if (signal?.aborted) return 'cancelled';
    throw error;
  }
  onProgress?.(1);
  return 'completed';
}
