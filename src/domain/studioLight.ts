export const STUDIO_LIGHT_COLOURS = ['white', 'warm', 'pink', 'violet', 'cyan', 'lime'] as const;
export type StudioLightColour = (typeof STUDIO_LIGHT_COLOURS)[number];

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
