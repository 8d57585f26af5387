import type { Services } from '@/services/Services';

import type { DevFakes } from './fakes/createDevFakes';

// The dev entry point sets these for browser tests and the developer console.
declare global {
  var devFakes: DevFakes;
  var devServices: Services;
}
