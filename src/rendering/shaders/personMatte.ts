// The model's mask is too coarse for hair. Near its edge, each output pixel is classified by where
// its colour lies between the local colours of person and background. That is a linear function of
// the colour, so small passes compute its coefficients and the output pass reads one texture.

import { MATH_SKSL } from './math';
import { SUBJECT_SKSL } from './subject';
import { unrollDiscSamples } from '../graphics/discSamples';
import type { Program } from '../graphics/drawProgram';
import { SKIN_REGION_SKSL } from '../skinRegions';

const BAND_SAMPLE_COUNT = 12;
const COLOR_SAMPLE_COUNT = 20;

/** Writes the mask to r, and to g the share of person within `bandRadius`. */
export const TRIMAP_PROGRAM: Program = {
  key: 'person/trimap',
  sksl: `
    uniform shader mask;
    uniform shader unfilteredMask;
    uniform float bandRadius;

    float sampleSide(float2 position, float2 point) {
      return smoothstep(0.2, 0.8, unfilteredMask.eval(position + bandRadius * point).a);
    }

    float4 main(float2 position) {
      float sum = 0.0;
      ${unrollDiscSamples(BAND_SAMPLE_COUNT, (point) => `sum += sampleSide(position, ${point});`)}
      return float4(mask.eval(position).a, sum / ${BAND_SAMPLE_COUNT}.0, 0, 1);
    }`,
};

/** Writes the mean colour and its deviation for the person (`side` 1) or the background (0). */
export const LOCAL_COLOR_PROGRAM: Program = {
  key: 'person/local-color',
  sksl: `
    uniform shader trimap;
    uniform shader colorMap;
    uniform float side;
    uniform float searchRadius;

    void addSample(float2 center, float2 point, inout float4 sum, inout float squareSum) {
      float2 position = center + searchRadius * point;
      float certainty = 1.0 - abs(trimap.eval(position).g - side);
      // Uncertain samples count only where there is no other, as on a finger.
      float weight = smoothstep(0.7, 1.0, certainty) + 0.001 * certainty + 1e-6;
      weight *= 1.05 - dot(point, point);
      float3 color = colorMap.eval(position).rgb;
      sum += weight * float4(color, 1);
      squareSum += weight * dot(color, color);
    }

    float4 main(float2 position) {
      float4 sum = float4(0);
      float squareSum = 0.0;
      ${unrollDiscSamples(COLOR_SAMPLE_COUNT, (point) => `addSample(position, ${point}, sum, squareSum);`)}
      float3 mean = sum.rgb / sum.a;
      return float4(mean, sqrt(max(squareSum / sum.a - dot(mean, mean), 0.0)));
    }`,
};

/** Writes the coefficients that `decodePerson` reads. */
export const MATTE_PROGRAM: Program = {
  key: 'person/matte',
  sksl: `
    uniform shader trimap;
    uniform shader personColorMap;
    uniform shader backgroundColorMap;
    ${MATH_SKSL}
    ${SKIN_REGION_SKSL}
    ${SUBJECT_SKSL}
    // Limits how much sensor noise reaches the matte, and keeps the slope within its encoding.
    const float MIN_RAMP_LENGTH = 0.25;
    const float MASK_SHARPNESS = 1.5;

    float4 main(float2 position) {
      float2 signedTrimap = 2.0 * trimap.eval(position).rg - 1.0;
      float depth = signedTrimap.y;
      float4 person = personColorMap.eval(position);
      float4 background = backgroundColorMap.eval(position);
      float contrast = distance(person.rgb, background.rgb) + 0.001;
      float3 axis = (person.rgb - background.rgb) / contrast;

      // Colour decides inside the edge band, as far as it separates the two sides. Not on a face,
      // whose highlights can have the colour of the background.
      float separation = smoothstep(0.7, 1.7, contrast / (person.a + background.a + 0.05));
      float faceWeight = smoothstep(0.45, 0.75, computeSkinRegion(position));
      float colorWeight = separation * (1.0 - smoothstep(0.85, 1.0, abs(depth)))
        * (1.0 - faceWeight * smoothstep(0.2, 0.5, depth));

      // The ramp starts and ends one deviation inside the two means.
      float start = min(background.a, 0.3 * contrast) + 0.08 * contrast;
      float end = 0.96 * contrast - min(person.a, 0.3 * contrast);
      float3 middleColor = background.rgb + 0.5 * (start + end) * axis;
      float3 slope = colorWeight * axis / max(end - start, MIN_RAMP_LENGTH);
      // Rounding first lets the offset compensate for the 8-bit slope.
      slope = floor(slope * MATTE_LEVELS_PER_UNIT + 0.5) / MATTE_LEVELS_PER_UNIT;

      // The mask supplies the part of the range that the ramp does not span.
      float maskWeight = saturate(1.0 - colorWeight * contrast / MIN_RAMP_LENGTH);
      maskWeight = max(maskWeight, 1.0 - colorWeight);
      // The more varied a side is, the more of its pixels have the colour of the other.
      float deviation = depth > 0.0 ? person.a : background.a;
      float depthBias = (0.1 + 1.4 * min(deviation / contrast, 0.6)) * depth * abs(depth);
      float bias = mix(depthBias, MASK_SHARPNESS * signedTrimap.x, maskWeight * maskWeight);
      float offset = bias - dot(slope, middleColor - 0.5);
      return (float4(slope, offset) * MATTE_LEVELS_PER_UNIT + 128.0) / 255.0;
    }`,
};
