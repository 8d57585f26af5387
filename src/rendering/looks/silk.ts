import type { LookDefinition } from './lookDefinition';
import { SUBJECT_LIGHTING_SKSL } from '../shaders/subjectLighting';

/** Draped shot silk: a ruby warp and an indigo weft, which each show on one side of a fold. */
export const silk: LookDefinition = {
  id: 'silk',
  name: 'Silk',
  baseSaturation: 1,
  pattern: {
    pixelsPerUnit: 720,
    filter: 'linear',
    sksl: `
      // Folds fan out from beyond the top right corner and sag. They have round crests and narrow valleys.
      float computeDrapeHeight(float2 position) {
        float2 point = rotatePoint(position, float2(0.8, -0.6));
        float across = point.x + 0.16 * sin(2.7 * point.y - 1.2) + 0.02 * sin(6.3 * point.y + 5.0 * point.x);
        across *= exp(-0.27 * point.y);
        float fold = 23.0 * across + 1.5 * sin(8.0 * across + 2.6 * point.y) + 0.6 * sin(13.0 * across - 3.7 * point.y);
        float depth = 0.45 + 0.55 * computeWave(1.3 * across - 0.75 * point.y + 0.3);
        float crease = 52.0 * across + 9.0 * point.y + 2.0 * sin(11.0 * across + 4.0 * point.y);
        return depth * (2.05 * sqrt(1.1 + sin(fold + 0.45 * sin(fold))) - 1.95) + 0.3 * (1.0 - depth) * sin(crease);
      }

      // The normal in xy, the unshadowed share of light in z and the weave in w.
      float4 bakePattern(float2 position) {
        const float2 STEP = float2(0.001, 0);
        float height = computeDrapeHeight(position);
        float2 slope = 30.0 * (height - float2(computeDrapeHeight(position + STEP), computeDrapeHeight(position + STEP.yx)));
        float shadow = smoothstep(0.0, 1.3, computeDrapeHeight(position - 0.03) - height);
        float2 thread = rotatePoint(position, float2(0.8, -0.6)) + float2(0, 0.014 * height);
        float weave = 0.7 * computeNoise(thread * float2(22, 330)) + 0.3 * computeNoise(thread * float2(340, 70));
        return float4(0.5 + 0.5 * normalizeSafely(float3(slope, 1)).xy, smoothstep(-1.8, 0.4, height) * (1.0 - 0.5 * shadow), weave);
      }
    `,
  },
  shading: `
    ${SUBJECT_LIGHTING_SKSL}
    const float3 WARP_COLOR = float3(0.86, 0.0, 0.24);
    const float3 WEFT_COLOR = float3(0.06, 0.08, 0.56);
    const float3 SHEEN_COLOR = float3(1.12, 0.9, 0.78);
    const float3 SHEEN_EDGE_COLOR = float3(1.08, 0.36, 0.42);
    const float3 CLOTHING_COLOR = float3(0.22, 0.2, 0.82);
    const float2 WEFT_DIRECTION = float2(0.8, 0.6);

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      float4 drape = samplePattern(surface.position);
      float billow = 0.2 * computeWave(driftPhase + dot(surface.position, float2(-0.6, 0.9))) - 0.1;
      float2 slope = 2.0 * drape.xy - 1.0;
      float3 normal = perturbNormal(float3(0.45 * surface.normal.xy, 0.85), slope + billow);
      float facing = dot(normal.xy - 0.5 * lightDirection.xy, -WEFT_DIRECTION);
      float band = 0.6 + 0.4 * computeWave(huePhase + dot(surface.position, float2(-0.6, 0.8)) + 0.15);
      float sheen = computeAnisotropicSpecular(normal, lightDirection, WEFT_DIRECTION, float2(0.24, 0.7));

      float3 cloth = WARP_COLOR * (0.12 + 0.88 * computeGaussian(facing / 0.5))
        + WEFT_COLOR * computeGaussian((abs(facing) - 0.85) / 0.3);
      cloth = mix(cloth, mix(SHEEN_EDGE_COLOR, SHEEN_COLOR, sheen * sheen), band * sheen * smoothstep(0.2, 0.8, drape.z));
      cloth *= mix(drape.z, 1.0, 0.1);

      float3 objectColor = mix(SHEEN_EDGE_COLOR, SHEEN_COLOR, surface.tone * surface.tone);
      Material material = lightSubject(surface, subject, float3(1.0, 0.7, 0.55), float3(1.0, 0.55, 0.5));
      return mixMaterials(
        coatSubject(material, surface, subject, mix(CLOTHING_COLOR, objectColor, subject.sceneWeight)),
        paintSurface(surface, cloth * (0.04 + 1.14 * subject.filledTone), 0.6),
        subject.backdropWeight);
    }
  `,
  faceDetailFade: 0.5,
  detail: `
    float3 shadeDetail(Detail detail) {
      return detail.color * (1.0 + 0.14 * (detail.pattern.a - 0.5));
    }
  `,
};
