import { isGlowFree, type GlowEffect } from '@/domain/effects';

import { bokeh } from './bokeh';
import { bubbles } from './bubbles';
import { dust } from './dust';
import { flakes } from './flakes';
import { glint } from './glint';
import type { GlowDefinition } from './glowDefinition';
import { sparkles } from './sparkles';
import { stars } from './stars';
import { streaks } from './streaks';

/** In display order. */
// prettier-ignore
const GLOW_DEFINITIONS: readonly GlowDefinition[] = [
  sparkles,
  bokeh,
  stars,
  streaks,
  bubbles,
  glint,
  flakes,
  dust,
];

export const GLOWS: readonly GlowEffect[] = GLOW_DEFINITIONS.map(({ id, name }) => ({
  id,
  name,
  isFree: isGlowFree(id),
}));

export function findGlow(glowId: string | null): GlowEffect | undefined {
  return GLOWS.find((glow) => glow.id === glowId);
}

export function getGlowDefinition(glowId: string): GlowDefinition {
  'worklet';
  const definition = GLOW_DEFINITIONS.find((glow) => glow.id === glowId);
  if (definition) return definition;
  const glowIds = GLOW_DEFINITIONS.map((glow) => glow.id).join(', ');
  throw new Error(`glowId (${glowId}) must be one of: ${glowIds}`);
}
