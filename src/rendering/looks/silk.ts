import { BACKDROP_SHADING_SKSL } from '../shaders/backdrop';
import type { LookDefinition } from './lookDefinition';

/** Draped shot silk: a ruby warp and an indigo weft, which each show on one side of a fold. */
export const silk: LookDefinition = {
  id: 'silk',
  name: 'Silk',
  baseSaturation: 1,
  pattern: {
    pixelsPerUnit: 720,
    filter: 'linear',
    sksl: `
      // Folds fan out from beyond the top right corner, sag, and lean over their valleys.
      float computeDrapeHeight(float2 position) {
        float2 point = rotatePoint(position, float2(0.8, -0.6));
        float across = point.x + 0.17 * sin(3.1 * point.y - 1.2) + 0.035 * sin(6.3 * point.y + 5.0 * point.x);
        across *= exp(-0.4 * point.y);
        float fold = 25.0 * across + 2.1 * sin(9.0 * across + 2.6 * point.y) + 1.1 * sin(15.0 * across - 3.7 * point.y);
        float crease = 58.0 * across + 7.0 * point.y + 2.0 * sin(13.0 * across + 4.0 * point.y);
        float creaseDepth = 0.3 * computeWave(1.9 * across + 0.8 * point.y);
        return sin(fold + 0.55 * cos(fold)) + creaseDepth * sin(crease + 0.5 * cos(crease));
      }

      // The slope in xy, the height in z and the weave in w.
      float4 bakePattern(float2 position) {
        const float2 STEP = float2(0.001, 0);
        float height = computeDrapeHeight(position);
        float2 slope = 26.0 * (height - float2(computeDrapeHeight(position + STEP), computeDrapeHeight(position + STEP.yx)));
        float2 thread = rotatePoint(position, float2(0.8, -0.6)) + float2(0, 0.014 * height);
        float weave = 0.7 * computeNoise(thread * float2(26, 330)) + 0.3 * computeNoise(thread * float2(340, 70));
        return float4(0.5 + 0.5 * normalizeSafely(float3(slope, 1)).xy, 0.5 + 0.38 * height, weave);
      }
    `,
  },
  shading: `
    ${BACKDROP_SHADING_SKSL}
    const float3 WARP_COLOR = float3(0.86, 0.05, 0.3);
    const float3 WEFT_COLOR = float3(0.24, 0.08, 0.66);
    const float3 WARP_SHEEN_COLOR = float3(1.0, 0.72, 0.58);
    const float3 WEFT_SHEEN_COLOR = float3(0.4, 0.42, 1.0);

    Material shadeSurface(Surface surface) {
      float billow = 0.025 * computeWave(driftPhase + 0.9 * surface.position.y - 0.6 * surface.position.x);
      // Tone shifts the folds, so they break at outlines.
      float4 drape = samplePattern(surface.position);
      float3 normal = perturbNormal(float3(0.45 * surface.normal.xy, 0.8), 2.0 * drape.xy - 1.0 + 6.0 * billow - 0.075);
      float facing = dot(normal.xy - 0.5 * lightDirection.xy, float2(-0.8, -0.6));
      float occlusion = mix(0.3, 1.0, smoothstep(0.05, 0.65, drape.z));

      float3 cloth = mix(WEFT_COLOR, WARP_COLOR, smoothstep(-0.95, -0.3, facing));
      cloth *= occlusion * (0.32 + 0.68 * computeGaussian(facing / 0.55));
      float band = 0.5 + 0.5 * computeWave(huePhase + dot(surface.position, float2(-0.6, 0.8)) + 0.15);
      float sheen = computeAnisotropicSpecular(normal, lightDirection, float2(0.8, 0.6), float2(0.17, 0.7));
      cloth = mix(cloth, WARP_SHEEN_COLOR, band * sheen * occlusion);
      cloth += 0.4 * WEFT_SHEEN_COLOR * occlusion * computeGaussian((facing + 0.98) / 0.13);

      return mixMaterials(
        applyCrossLight(surface, WARP_SHEEN_COLOR, float3(0.9, 0.2, 0.65)),
        paintSurface(surface, cloth * (0.06 + 1.12 * surface.tone), 0.75),
        computeBackdropWeight(surface));
    }
  `,
  detail: `
    float3 shadeDetail(Detail detail) {
      return detail.color * (1.0 + 0.2 * (detail.pattern.a - 0.5) * (1.0 - detail.faceWeight));
    }
  `,
};
