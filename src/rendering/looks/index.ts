import { isLookFree, type Look } from '@/domain/effects';

import { chrome } from './chrome';
import type { LookDefinition } from './lookDefinition';
import { pearl } from './pearl';
import { rainbowSheen } from './rainbowSheen';

/** In display order. */
// prettier-ignore
const LOOK_DEFINITIONS: readonly LookDefinition[] = [
  rainbowSheen,
  chrome,
  pearl,
];

export const LOOKS: readonly Look[] = LOOK_DEFINITIONS.map(({ id, name }, index) => ({
  id,
  name,
  index,
  isFree: isLookFree(id),
  tiltResponsive: true,
  shaderKey: id,
}));

export function findLook(lookId: string): Look | undefined {
  return LOOKS.find((look) => look.id === lookId);
}

export function getLookDefinition(lookId: string): LookDefinition {
  'worklet';
  const definition = LOOK_DEFINITIONS.find((look) => look.id === lookId);
  if (definition) return definition;
  const lookIds = LOOK_DEFINITIONS.map((look) => look.id).join(', ');
  throw new Error(`lookId (${lookId}) must be one of: ${lookIds}`);
}
