import { BACKDROP_SHADING_SKSL, BACKDROP_SKSL } from '../shaders/backdrop';
import type { LookDefinition } from './lookDefinition';

const SKY_SKSL = `
  // The upper part of the backdrop becomes the sky.
  float computeSkyWeight(Surface surface) {
    float altitude = 1.0 - smoothstep(0.15, 0.85, surface.position.y / halfExtent.y);
    return altitude * computeBackdropWeight(surface) * mix(0.4, 1.0, smoothstep(0.15, 0.65, surface.tone));
  }
`;

/** Northern lights: green oxygen emission at a curtain's lower edge, and violet nitrogen above it. */
export const aurora: LookDefinition = {
  id: 'aurora',
  name: 'Aurora',
  baseSaturation: 1,
  pattern: {
    pixelsPerUnit: 1080,
    period: 0.6,
    filter: 'nearest',
    sksl: `
      // Stars, most of them faint.
      float4 bakePattern(float2 position) {
        float2 point = 30.0 * position;
        float4 star = hashCell(floor(point));
        float magnitude = star.z * star.z * star.z * star.w;
        float radius = distance(fract(point), 0.2 + 0.6 * star.xy);
        return float4(min(4.0 * magnitude, 1.0) * computeGaussian(radius / (0.03 + 0.05 * magnitude)));
      }
    `,
  },
  shading: `
    ${BACKDROP_SHADING_SKSL}
    ${SKY_SKSL}
    const float3 OXYGEN_COLOR = float3(0.08, 1.0, 0.42);
    const float3 NITROGEN_COLOR = float3(0.62, 0.12, 0.95);
    const float3 NIGHT_COLOR = float3(0.0, 0.03, 0.15);
    const float3 MOONLIGHT_COLOR = float3(0.26, 0.42, 0.62);

    // The curtain's lower edge winds around the line y = intercept + slope * x.
    float3 computeCurtain(float2 position, float intercept, float slope, float height, float seed) {
      // Rays follow the magnetic field, and converge above the frame.
      float along = 2.0 * (position.x - 0.15) / max(position.y + 2.2, 0.5) + 0.22 * tilt.x;
      float fold = 7.0 * along + 9.0 * seed + 0.5 * drift.x;
      float edge = intercept + slope * along + 0.07 * sin(fold + 0.8 * sin(fold)) + 0.02 * sin(17.0 * along + seed + drift.y);
      float rayPosition = along + 0.06 * cos(fold) + 0.02 * drift.y;
      float rays = 0.6 * computeNoise(float2(22.0 * rayPosition, seed)) + 0.4 * computeNoise(float2(67.0 * rayPosition, seed));
      float rise = (edge + 0.1 * tilt.y - position.y + 0.02 * rays) / height;
      // A fold is brighter where it is seen edge-on.
      float density = (0.72 + 0.45 * cos(fold)) * smoothstep(-0.05, 0.07, rise);
      float altitude = max(rise, 0.0) / (0.35 + 1.1 * rays);
      float3 emission = (1.9 * OXYGEN_COLOR + float3(0.9, 0.8, 0.6) * exp(-7.0 * altitude)) * exp(-3.2 * altitude)
        + 0.6 * NITROGEN_COLOR * computeBump((altitude - 0.95) / 0.8);
      return density * (0.4 + 1.1 * rays) * emission + float3(0.0, 0.09, 0.09) * computeBump(rise / 0.7);
    }

    Material shadeSurface(Surface surface) {
      float3 emission = computeCurtain(surface.position, -0.52 * halfExtent.y, -0.42, 0.36, 1.0)
        + 0.85 * computeCurtain(surface.position, 0.0, -0.25, 0.27, 4.0);
      float skyWeight = computeSkyWeight(surface);
      float skinWeight = smoothstep(0.15, 0.75, surface.skinWeight);

      // Without a face the scene is the subject, so more of it shows through the sky.
      float3 moonlit = MOONLIGHT_COLOR * surface.tone * mix(float3(surface.tone), exposureGain * surface.color, 0.4);
      float3 night = mix(moonlit, NIGHT_COLOR, skyWeight * mix(0.6, 0.95, faceOpacities[0]));
      Material subject = applyCrossLight(surface, float3(0.45, 0.9, 1.0), NITROGEN_COLOR);
      subject.gain *= float3(0.86, 0.87, 0.98);
      Material material = mixMaterials(subject, paintSurface(surface, night, 1.0), computeBackdropWeight(surface));

      float3 rimColor = mix(OXYGEN_COLOR, NITROGEN_COLOR, smoothstep(-0.3, 0.5, surface.position.x + surface.normal.x));
      material = addLight(material, 0.4 * (1.0 - skinWeight) * surface.highlight * rimColor);
      Material sky = paintSurface(surface, skyWeight * (1.0 - exp(-1.3 * emission)) * (1.0 - night), 0.6);
      return Material(material.gain + sky.gain, material.offset + sky.offset);
    }
  `,
  controls: `
    ${BACKDROP_SKSL}
    ${SKY_SKSL}

    float4 computeControls(Surface surface) {
      float twinkle = computeWave(4.0 * driftPhase + dot(surface.position, float2(7, 11)));
      return float4(smoothstep(0.3, 1.0, computeSkyWeight(surface)) * (0.6 + 0.4 * twinkle));
    }
  `,
  detail: `
    float3 shadeDetail(Detail detail) {
      return detail.color + detail.pattern.r * detail.controls.r;
    }
  `,
};
