import { loadPlatformServices } from '@/platform/loadPlatformServices';
import type { Services } from '@/services/Services';

import type { DevFakes } from './fakes/createDevFakes';
import { overrideServices } from './fakes/overrideServices';

/** A phone keeps its real camera, brightness, photo library and share targets. */
export async function loadDevServices(fakes: DevFakes): Promise<Services> {
  return overrideServices(await loadPlatformServices(), fakes);
}
