import type { LookDefinition } from './lookDefinition';
import { SUBJECT_LIGHTING_SKSL } from '../shaders/subjectLighting';

/** Brushed titanium under an oxide that thickens from bronze through purple to blue. */
export const anodisedMetal: LookDefinition = {
  id: 'anodised-metal',
  name: 'Anodised Metal',
  baseSaturation: 0,
  pattern: {
    pixelsPerUnit: 1080,
    filter: 'nearest',
    sksl: `
      // Half the reflectance of the grooves, whose walls lean toward bronze or blue.
      float4 bakePattern(float2 position) {
        float2 point = rotatePoint(position, float2(0.94, -0.342));
        float groove = 0.16 * computeNoise(float2(1.5, 130.0) * point)
          + 0.34 * computeNoise(float2(4.0, 340.0) * point)
          + 0.5 * computeNoise(float2(11.0, 720.0) * point);
        return float4(0.5 + (groove - 0.5) * float3(0.32, 0.32, 0.25), 1);
      }
    `,
  },
  shading: `
    ${SUBJECT_LIGHTING_SKSL}
    const float2 GRAIN = float2(0.94, 0.342);
    const float BRONZE_THICKNESS_NM = 27.0;
    const float BLUE_THICKNESS_NM = 55.0;
    const float3 SKIN_COLOR = float3(1.0, 0.63, 0.38);
    const float3 SKIN_RIM_COLOR = float3(0.6, 0.95, 1.4);

    // sheetPoint has x along the grain and y across it.
    float3 computeOxideColor(Surface surface, Subject subject, float2 sheetPoint) {
      float sheetPhase = dot(sheetPoint, float2(-0.12, 0.5)) + 0.16 * surface.smoothTone
        + 0.15 * surface.normal.y + 0.2 * tilt.y + 0.17;
      // Clothes are a separate part, which is bluest where the sheet is bronze.
      float fraction = abs(2.0 * fract(sheetPhase) - 1.0);
      fraction = mix(fraction, 1.0 - 0.4 * fraction, subject.clothingWeight);
      float thicknessNm = mix(BRONZE_THICKNESS_NM, BLUE_THICKNESS_NM, fraction);
      float3 oxide = sampleMetalOxide(thicknessNm + 2.0 * computeWave(huePhase + 0.5), 1.0);
      oxide /= getMaxChannel(oxide) + 0.01;
      // Skin skips the purple of the sequence, which would look like a bruise.
      float3 skin = mix(SKIN_COLOR, SKIN_RIM_COLOR, 0.8 * computeRimWeight(subject) * step(0.0, subject.slope.x));
      // Light bounces twice in a groove, which deepens the colour.
      return mix(oxide * oxide, skin, subject.skinWeight);
    }

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      float castBrightness = computeCastBrightness(surface, subject);
      surface.tone = subject.filledTone;
      float sheetWeight = subject.coverage;
      float2 sheetPoint = rotatePoint(surface.position, GRAIN * float2(1, -1));
      float3 oxide = computeOxideColor(surface, subject, sheetPoint);

      // The sheet undulates along the grain, and the grooves stretch each highlight across it.
      float bendPhase = 1.35 * sheetPoint.x + 0.2 * surface.smoothTone + 0.1
        + dot(0.15 * surface.normal.xy - 0.5 * lightDirection.xy, GRAIN);
      float crestOffset = fract(bendPhase + 0.5) - 0.5;
      float sheetGleam = 0.9 / (1.0 + 260.0 * crestOffset * crestOffset);
      float faceGleam = computeAnisotropicSpecular(surface.normal, computeFrontLight(), GRAIN, float2(0.1, 0.6));
      float gleam = mix(0.32 * faceGleam * surface.faceWeight, sheetGleam, sheetWeight);
      float sheetBrightness = (0.26 + 0.7 * computeWave(bendPhase)) * smoothstep(0.0, 0.9, surface.tone);
      float brightness = mix(1.5 * castBrightness, sheetBrightness, 0.85 * sheetWeight);

      Material material = paintSurface(surface, min(brightness, 1.0) * (0.03 + oxide), 0.9);
      float glare = gleam * smoothstep(0.05, 0.8, surface.tone) + 0.7 * smoothstep(0.7, 1.5, brightness);
      return addLight(material, glare * mix(oxide, float3(1), 0.8));
    }
  `,
  faceDetailFade: 0.6,
  detail: `
    float3 shadeDetail(Detail detail) {
      return detail.color * 2.0 * detail.pattern.rgb;
    }
  `,
};
