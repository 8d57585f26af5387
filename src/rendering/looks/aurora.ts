import type { Size } from '@/domain/geometry';

import type { LookDefinition } from './lookDefinition';
import type { Rect } from '../graphics/pictureSpace';
import { SUBJECT_LIGHTING_SKSL } from '../shaders/subjectLighting';
import { SUBJECT_MODEL_SKSL } from '../shaders/subjectModel';

const SKY_SKSL = `
  // The upper part of the backdrop becomes the sky, and dark objects stand in front of it.
  float computeSkyWeight(float2 position, Subject subject) {
    float altitude = 1.0 - smoothstep(0.2, 0.8, position.y / halfExtent.y);
    return altitude * subject.backdropWeight * mix(0.3, 1.0, smoothstep(0.15, 0.6, subject.filledTone));
  }
`;

/** In the lowest fifth of the picture, `computeSkyWeight` is below the threshold for stars. */
function listClearRects({ width, height }: Size): Rect[] {
  'worklet';
  return [{ x: -width / 2, y: 0.3 * height, width, height: 0.2 * height }];
}

/** Northern lights: green oxygen emission at a curtain's lower edge, and violet nitrogen above it. */
export const aurora: LookDefinition = {
  id: 'aurora',
  name: 'Aurora',
  baseSaturation: 1,
  pattern: {
    pixelsPerUnit: 128,
    filter: 'linear',
    sksl: `
      const int STEP_COUNT = 40;
      const float HORIZON = 0.62;

      // A thin sheet that meanders from the horizon to overhead. elevation is that of its lower edge.
      float computeSheetDensity(float azimuth, float elevation, float phase, float center) {
        float meander = 8.6 * sqrt(elevation) + phase;
        float path = center + 0.72 * sin(meander) + 0.13 * sin(3.7 * meander) + 0.04 * sin(9.0 * meander);
        return computeBump((azimuth - path) / 0.15);
      }

      // Integrates the emission of oxygen (x) and nitrogen (y) along the line of sight.
      float4 bakePattern(float2 position) {
        float2 point = position / halfExtent;
        float azimuth = point.x / (1.0 + 0.16 * point.y);
        float elevation = max(HORIZON - point.y - 0.22 * point.x, 0.0);
        float2 emission = float2(0);
        for (int index = 0; index < STEP_COUNT; index++) {
          float fraction = (float(index) + 0.5) / float(STEP_COUNT);
          float altitude = fraction * fraction;
          float edgeElevation = max((elevation + 0.25) / (1.0 + 0.62 * altitude) - 0.25, 0.0);
          float density = computeSheetDensity(azimuth, edgeElevation, 2.7, -0.35)
            + 0.8 * computeSheetDensity(azimuth, edgeElevation, 3.2, 0.75);
          emission += fraction * density * float2(13.0 * exp(-5.5 * altitude), 3.0 * computeBump((altitude - 0.55) / 0.45));
        }
        return float4(sqrt(emission / float(STEP_COUNT)), 0, 1);
      }
    `,
  },
  shading: `
    ${SUBJECT_LIGHTING_SKSL}
    ${SKY_SKSL}
    const float3 OXYGEN_COLOR = float3(0.15, 1.0, 0.42);
    const float3 NITROGEN_COLOR = float3(0.56, 0.06, 1.0);
    const float3 ZENITH_COLOR = float3(0.0, 0.005, 0.17);
    const float3 HORIZON_COLOR = float3(0.0, 0.17, 0.33);
    const float3 MOONLIGHT_COLOR = float3(0.1, 0.36, 0.7);

    float3 computeEmission(float2 position) {
      // Rays follow the magnetic field, and converge above the frame.
      float azimuth = position.x / (1.0 + 0.16 * position.y / halfExtent.y) + 0.1 * tilt.x;
      float rays = 0.55 * computeNoise(float2(24.0 * azimuth, 1.5 * position.y) + drift)
        + 0.45 * computeNoise(float2(75.0 * azimuth, 2.0 * position.y) - 1.5 * drift);
      float ripple = 0.035 * computeWave(driftPhase + 1.6 * azimuth) + 0.035 * rays;
      float2 curtain = samplePattern(0.92 * position + 0.1 * tilt + float2(0, ripple - 0.035)).xy;
      float activity = 0.7 + 0.5 * computeWave(huePhase + 0.8 * azimuth + 0.3);
      curtain *= curtain * activity * (float2(1.7, 0.9) + 15.0 * rays * rays * rays);
      return 1.0 - exp(-curtain.x * OXYGEN_COLOR - curtain.y * NITROGEN_COLOR);
    }

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      float skyWeight = computeSkyWeight(surface.position, subject);
      float3 sky = mix(ZENITH_COLOR, HORIZON_COLOR, smoothstep(-0.6, 0.5, surface.position.y / halfExtent.y));
      float3 moonlit = MOONLIGHT_COLOR * surface.tone * mix(float3(surface.tone), exposureGain * surface.color, 0.4);
      moonlit *= 1.0 - 0.45 * saturate(surface.position.y / halfExtent.y);
      // Without a face the scene is the subject, so more of it shows through the sky.
      float3 night = mix(moonlit, sky, skyWeight * (0.95 - 0.15 * subject.sceneWeight));
      // Green over brown adds up to olive, so the curtains fade before they reach hair.
      night += skyWeight * saturate(1.0 - 2.5 * subject.hairWeight) * computeEmission(surface.position) * (1.0 - night);

      Material material = lightSubject(surface, subject, float3(0.5, 0.9, 1.0), float3(0.55, 0.78, 1.0));
      material.gain *= mix(float3(0.97, 0.93, 0.96), float3(0.6, 0.78, 1.15), subject.sceneWeight + 0.8 * subject.hairWeight);
      float across = surface.normal.x + subject.clothingWeight * surface.position.x;
      float3 skylight = mix(float3(0.35, 1.0, 0.85), float3(0.55, 0.45, 1.0), smoothstep(-0.5, 0.5, across));
      material = coatSubject(material, surface, subject, skylight - 0.28 * subject.clothingWeight);
      float objectWeight = max(smoothstep(0.55, 0.9, surface.tone), 0.8 * computeVividness(surface));
      return mixMaterials(material, paintSurface(surface, night, 0.85), max(subject.backdropWeight, subject.sceneWeight * (1.0 - objectWeight)));
    }
  `,
  controls: `
    ${SUBJECT_MODEL_SKSL}
    ${SKY_SKSL}
    const float STARS_PER_UNIT = 20.0;

    // The offset from this cell's star in xy, which interpolates exactly, and its brightness in z.
    float4 computeControls(Surface surface) {
      float2 point = STARS_PER_UNIT * rotatePoint(surface.position, float2(0.8, 0.6));
      float4 star = hashCell(floor(point));
      float2 offset = fract(point) - 0.25 - 0.5 * star.xy;
      float brightness = star.z * star.z * star.z * (0.6 + 0.4 * computeWave(4.0 * driftPhase + star.w));
      float skyWeight = smoothstep(0.3, 0.9, computeSkyWeight(surface.position, findSubject(surface)));
      return float4(0.5 + offset, brightness * skyWeight * step(length(offset), 0.2), 1);
    }
  `,
  listClearRects,
  detail: `
    float3 shadeDetail(Detail detail) {
      float2 offset = detail.controls.xy - 0.5;
      return detail.color + detail.controls.z * saturate(1.2 - 420.0 * dot(offset, offset));
    }
  `,
};
