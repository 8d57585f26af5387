export interface Look {
  id: string;
  name: string;
  index: number;
  isFree: boolean;
  tiltResponsive: boolean;
  shaderKey: string;
}

export const GLOW_IDS = [
  'sparkles',
  'bokeh',
  'stars',
  'streaks',
  'bubbles',
  'glint',
  'flakes',
  'dust',
] as const;
export type GlowId = (typeof GLOW_IDS)[number];

export interface GlowEffect {
  id: GlowId;
  name: string;
  isFree: boolean;
}

/** The settings that determine how a picture is rendered. */
export interface EffectSettings {
  lookId: string;
  /** An integer from 0 to `MAX_INTENSITY`. It scales the look and not the glow. */
  intensity: number;
  glowId: GlowId | null;
  backgroundOnly: boolean;
}

export const MAX_INTENSITY = 100;

export const DEFAULT_EFFECT_SETTINGS: EffectSettings = {
  lookId: 'rainbow-sheen',
  intensity: 70,
  glowId: null,
  backgroundOnly: false,
};

const FREE_LOOK_IDS = ['rainbow-sheen', 'chrome', 'pearl'];

export function isLookFree(lookId: string): boolean {
  return FREE_LOOK_IDS.includes(lookId);
}

export function isGlowFree(glowId: GlowId): boolean {
  return glowId === 'sparkles';
}

/** Drops every field of `settings` that does not affect rendering. */
export function pickEffectSettings(settings: EffectSettings): EffectSettings {
  const { lookId, intensity, glowId, backgroundOnly } = settings;
  return { lookId, intensity, glowId, backgroundOnly };
}
