'worklet';

import type { Size } from '@/domain/geometry';

import {
  disableFiltering,
  renderProgram,
  type Program,
  type Texture,
} from './graphics/drawProgram';
import type { GraphicsContext } from './graphics/graphicsContext';
import { scaleSize } from './graphics/pictureSpace';
import { MATH_SKSL } from './shaders/math';
import { resampleSource, type Source } from './source';

/** The analysis has this area at every aspect ratio and source size. */
const ANALYSIS_PIXEL_COUNT = 216 * 384;
const MAX_ANALYSIS_DIMENSION_PX = 1024;
/** The tap spacing of each smoothing pass, in texels of the surface map. */
const SMOOTHING_STEPS = [1, 3];

export interface FrameAnalysis {
  /** The size of `colorMap`. Both sides are even. */
  size: Size;
  /** The denoised picture. */
  colorMap: Texture;
  /** At half of `size`: slope in rg, root of local luminance in b, skin likelihood in a. */
  surfaceMap: Texture;
}

const SLOPE_PROGRAM: Program = {
  key: 'analysis/slope',
  sksl: `
    uniform shader colorMap;
    uniform float2 texelSize;
    ${MATH_SKSL}
    // Keeps noise in the shadows from becoming relief.
    const float NOISE_FLOOR = 0.07;
    // The relative contrast above which a step is an object boundary rather than shading.
    const float BOUNDARY_CONTRAST = 0.18;
    const float TAP_DISTANCE_TEXELS = 4.0;

    float estimateSkin(float3 color) {
      float3 chromaticity = color / (color.r + color.g + color.b + 0.06);
      float warmth = chromaticity.r - chromaticity.b;
      float redness = chromaticity.r - chromaticity.g;
      return smoothstep(0.02, 0.12, warmth) * smoothstep(0.02, 0.085, redness)
        * (1.0 - smoothstep(0.35, 0.55, redness));
    }

    // Beside a boundary, one of the two differences is 0, and so is their harmonic mean: no halo
    // starts there. Van Leer, "Towards the Ultimate Conservative Difference Scheme II" (1974).
    float2 limitSlope(float2 backward, float2 forward) {
      return (backward * abs(forward) + abs(backward) * forward) / (abs(backward) + abs(forward) + 1e-4);
    }

    float2 sampleLuminancePair(float2 position, float2 offset) {
      return float2(
        computeLuminance(colorMap.eval(position + float2(offset.x, 0)).rgb),
        computeLuminance(colorMap.eval(position + float2(0, offset.y)).rgb));
    }

    float4 main(float2 position) {
      float3 color = colorMap.eval(position).rgb;
      float luminance = computeLuminance(color);
      float2 difference = limitSlope(
        luminance - sampleLuminancePair(position, -TAP_DISTANCE_TEXELS * texelSize),
        sampleLuminancePair(position, TAP_DISTANCE_TEXELS * texelSize) - luminance);
      // Relative contrast is the same at every exposure and on every skin tone.
      float2 contrast = difference / (BOUNDARY_CONTRAST * (luminance + NOISE_FLOOR));
      // The Lorentzian influence function also discounts blurred boundaries. Black et al., "Robust
      // Anisotropic Diffusion" (1998).
      float2 slope = 2.0 * contrast / (1.0 + dot(contrast, contrast));
      return float4(0.5 * slope + 128.0 / 255.0, sqrt(luminance), estimateSkin(color));
    }`,
};

// Dammertz et al., "Edge-Avoiding A-Trous Wavelet Transform for fast Global Illumination
// Filtering" (2010).
const SMOOTHING_PROGRAM: Program = {
  key: 'analysis/smoothing',
  sksl: `
    uniform shader surfaceMap;
    uniform float2 tapSpacing;
    ${MATH_SKSL}
    const float LUMINANCE_RANGE = 0.24;

    float4 main(float2 position) {
      float4 center = surfaceMap.eval(position);
      float4 sum = center;
      float weightSum = 1.0;
      for (int y = -1; y <= 1; y++) {
        for (int x = -1; x <= 1; x++) {
          if (x != 0 || y != 0) {
            float4 texel = surfaceMap.eval(position + float2(x, y) * tapSpacing);
            float weight = computeBump((texel.b - center.b) / LUMINANCE_RANGE)
              * (x * y == 0 ? 0.9 : 0.7);
            sum += weight * texel;
            weightSum += weight;
          }
        }
      }
      return sum / weightSum;
    }`,
};

function computeSurfaceMapSize(extent: Size): Size {
  const pixelsPerUnit = Math.min(
    Math.sqrt(ANALYSIS_PIXEL_COUNT / (extent.width * extent.height)),
    MAX_ANALYSIS_DIMENSION_PX / Math.max(extent.width, extent.height),
  );
  return scaleSize(extent, pixelsPerUnit / 2);
}

/** Returns the size in picture space of one texel of an image that covers the picture. */
export function computeTexelSize(extent: Size, size: Size): number[] {
  return [extent.width / size.width, extent.height / size.height];
}

/** Runs on the GPU without a readback. The result is valid until the next call on `graphics`. */
export function analyzeFrame(graphics: GraphicsContext, source: Source): FrameAnalysis {
  const { extent } = source;
  const surfaceMapSize = computeSurfaceMapSize(extent);
  const size = scaleSize(surfaceMapSize, 2);
  const colorMap = resampleSource(graphics, source, { name: 'color', size, shouldSubmit: true });
  const slopeMap = renderProgram(
    graphics,
    { name: 'slope', size: surfaceMapSize },
    {
      program: SLOPE_PROGRAM,
      extent,
      uniforms: computeTexelSize(extent, size),
      textures: [colorMap],
    },
  );
  const surfaceMap = SMOOTHING_STEPS.reduce(
    (input, step) =>
      renderProgram(
        graphics,
        { name: `surface/${step}`, size: surfaceMapSize },
        {
          program: SMOOTHING_PROGRAM,
          extent,
          uniforms: computeTexelSize(extent, surfaceMapSize).map((length) => length * step),
          textures: [disableFiltering(input)],
        },
      ),
    slopeMap,
  );
  return { size, colorMap, surfaceMap };
}
