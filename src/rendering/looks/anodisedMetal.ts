import type { LookDefinition } from './lookDefinition';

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
        float groove = 0.22 * computeNoise(float2(1.5, 110.0) * point)
          + 0.36 * computeNoise(float2(4.0, 290.0) * point)
          + 0.42 * computeNoise(float2(11.0, 610.0) * point);
        return float4(0.5 + (groove - 0.5) * float3(0.52, 0.5, 0.36), 1);
      }
    `,
  },
  shading: `
    const float2 GRAIN = float2(0.94, 0.342);
    const float BRONZE_THICKNESS_NM = 24.0;
    const float BLUE_THICKNESS_NM = 60.0;

    Material shadeSurface(Surface surface) {
      float bodyWeight = max(surface.faceWeight, 0.9 * surface.skinWeight);
      float2 point = rotatePoint(surface.position, GRAIN * float2(1, -1));
      // The sheet is rolled along the grain, and the grooves stretch each highlight across it.
      float roll = 1.35 * point.x + 0.3 * dot(surface.normal.xy, GRAIN) + 0.2 * surface.smoothTone
        - 0.5 * dot(lightDirection.xy, GRAIN) + 0.1;
      float offset = fract(roll + 0.5) - 0.5;
      float sheetGleam = 1.0 / (1.0 + 260.0 * offset * offset);
      float faceGleam = computeAnisotropicSpecular(surface.normal, lightDirection, GRAIN, float2(0.13, 0.6));
      float gleam = mix(sheetGleam, 0.7 * faceGleam * surface.faceWeight, bodyWeight);
      float lit = mix(computeWave(roll), computeSpecular(surface.normal, lightDirection, 0.65), bodyWeight);

      // A face stays bronze where it meets the light, and runs through the sequence as it turns away.
      float sheetHeat = computeWave(0.62 * point.y + 0.2 * point.x + 0.3 * surface.smoothTone + 0.12 * surface.normal.y + 0.2 * tilt.y + 0.1);
      float faceHeat = smoothstep(0.12, 0.85, length(surface.normal.xy - 0.4 * lightDirection.xy));
      float thicknessNm = mix(BRONZE_THICKNESS_NM, BLUE_THICKNESS_NM, mix(sheetHeat, faceHeat, bodyWeight));
      float3 oxide = sampleMetalOxide(thicknessNm + 3.0 * computeWave(huePhase + 0.5), 1.0);
      oxide /= 0.25 + 0.75 * getMaxChannel(oxide);

      float cavity = smoothstep(0.4, 1.0, surface.tone / (surface.smoothTone + 0.01));
      float occlusion = smoothstep(0.0, mix(0.9, 0.75, bodyWeight), surface.tone) * (0.35 + 0.65 * cavity);
      Material material = paintSurface(surface, occlusion * (0.08 + oxide) * (0.42 + 0.5 * lit), 0.9);
      return addLight(material, occlusion * (0.85 * gleam + 0.4 * surface.highlight) * mix(oxide, float3(1), 0.75));
    }
  `,
  detail: `
    float3 shadeDetail(Detail detail) {
      return detail.color * mix(2.0 * detail.pattern.rgb, float3(1), 0.8 * detail.faceWeight);
    }
  `,
};
