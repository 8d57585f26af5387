export const STUDIO_LIGHT_COLOURS = ['white', 'warm', 'pink', 'violet', 'cyan', 'lime'] as const;
type StudioLightColour = (typeof STUDIO_LIGHT_COLOURS)[number];

export const STUDIO_LIGHT_POWERS = ['low', 'medium', 'high'] as const;
export type StudioLightPower = (typeof STUDIO_LIGHT_POWERS)[number];

export interface StudioLightState {
  on: boolean;
  colour: StudioLightColour;
  power: StudioLightPower;
}

export const BRIGHTNESS_BY_POWER: Record<StudioLightPower, number> = {
  low: 0.6,
  medium: 0.8,
  high: 1,
};

const LIT_SCREEN_FRACTION_BY_POWER: Record<StudioLightPower, number> = {
  low: 0.35,
  medium: 0.45,
  high: 0.55,
};

/** Returns the factor for both sides of the preview, so that its crop is unchanged. */
export function computePreviewScale({ on, power }: StudioLightState): number {
  return on ? Math.sqrt(1 - LIT_SCREEN_FRACTION_BY_POWER[power]) : 1;
}
