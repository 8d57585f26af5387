import { isLookFree, type Look } from '@/domain/effects';

import { anodisedMetal } from './anodisedMetal';
import { aurora } from './aurora';
import { beetleShell } from './beetleShell';
import { bismuth } from './bismuth';
import { chrome } from './chrome';
import { compactDisc } from './compactDisc';
import { crystal } from './crystal';
import { dichroicGlass } from './dichroicGlass';
import { foil } from './foil';
import { frost } from './frost';
import { glitter } from './glitter';
import { hologram } from './hologram';
import { lenticular } from './lenticular';
import { liquidGold } from './liquidGold';
import type { LookDefinition } from './lookDefinition';
import { morpho } from './morpho';
import { nacre } from './nacre';
import { oilSlick } from './oilSlick';
import { opal } from './opal';
import { pearl } from './pearl';
import { prism } from './prism';
import { rainbowSheen } from './rainbowSheen';
import { sequins } from './sequins';
import { silk } from './silk';
import { soapFilm } from './soapFilm';

/** In display order. */
// prettier-ignore
const LOOK_DEFINITIONS: readonly LookDefinition[] = [
  rainbowSheen,
  chrome,
  pearl,
  oilSlick,
  foil,
  prism,
  frost,
  nacre,
  anodisedMetal,
  silk,
  opal,
  soapFilm,
  compactDisc,
  hologram,
  liquidGold,
  bismuth,
  aurora,
  beetleShell,
  morpho,
  dichroicGlass,
  glitter,
  sequins,
  crystal,
  lenticular,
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
