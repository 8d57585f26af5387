import type { EffectSettings } from '@/domain/effects';
import type { RenderOutput } from '@/services/RenderService';

/** The props of the controls that the camera and Review share. */
export interface EffectControlProps {
  /** The picture that tiles show. */
  output: RenderOutput;
  effect: EffectSettings;
  /** A stable function keeps the tiles from rendering during a slider drag. */
  onChange: (changes: Partial<EffectSettings>) => void;
  disabled?: boolean;
}
