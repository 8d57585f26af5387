import type { Capture } from '@/domain/capture';
import type { Dependencies } from '@/store/types';

/** Returns the whole record of every capture in the Gallery, newest first. */
export async function listStoredCaptures({ captureRepository }: Dependencies): Promise<Capture[]> {
  const summaries = await captureRepository.listCaptures(1000);
  return Promise.all(summaries.map(async ({ id }) => (await captureRepository.getCapture(id))!));
}
