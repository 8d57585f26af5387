import type { Size } from '@/domain/geometry';

import type { Rect } from '../graphics/pictureSpace';

/** A static texture, rendered once from SkSL. */
export interface LookPattern {
  /** Defines `float4 bakePattern(float2 position)`. Each channel stores 0 to 1 in 8 bits. */
  sksl: string;
  /** Texels per unit of picture space. */
  pixelsPerUnit: number;
  /** If set, the pattern is a centred square of this side that repeats. Else it covers the picture. */
  period?: number;
  /** `nearest` is faster, and does not blend identifiers across cell borders. */
  filter: 'nearest' | 'linear';
}

/** A material. docs/looks.md describes the inputs and functions that its SkSL can use. */
export interface LookDefinition {
  id: string;
  name: string;
  /** The saturation of the picture beneath the material: 1 keeps its colours, 0 makes it grey. */
  baseSaturation: number;
  /** Defines `Material shadeSurface(Surface surface)`, which runs at low resolution. */
  shading: string;
  pattern?: LookPattern;
  /** Defines `float4 computeControls(Surface surface)`: smooth terms that `detail` reads. */
  controls?: string;
  /** The resolution of `controls` relative to that of `shading`, on each axis. Tiles always use 1. */
  controlsScale?: number;
  /**
   * Defines `float4 computeSceneControls(float2 position)`, which `controls` can call and must equal
   * in a picture without a face. There it replaces the controls pass and its read.
   */
  sceneControls?: string;
  /** Defines `float3 shadeDetail(Detail detail)`, which runs for every output pixel. */
  detail?: string;
  /** The share of `detail` that is removed from a tracked face, from 0 (the default) to 1. */
  faceDetailFade?: number;
  /** Lets `detail` call `sampleSource`. */
  hasRefraction?: boolean;
  /** A worklet. Returns rows, adjoining from top to bottom, that `detail` would leave unchanged. */
  listClearRects?(extent: Size): Rect[];
}
