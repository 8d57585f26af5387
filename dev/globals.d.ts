import type { Services } from '@/services/Services';

import type { DevFakes } from './fakes/createDevFakes';
import type { Signature } from './selfTest/signature';

// The dev entry point sets these for browser tests and the developer console.
declare global {
  var devFakes: DevFakes;
  var devServices: Services;
  /** What the shader steps of the self-test measured, by step name. */
  var devSignatures: Record<string, Signature>;
}
