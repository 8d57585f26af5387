import type { LookDefinition } from './lookDefinition';
import { SUBJECT_LIGHTING_SKSL } from '../shaders/subjectLighting';

/** Sunlight through a prism in a dim room, seen through a lens that disperses toward its edge. */
export const prism: LookDefinition = {
  id: 'prism',
  name: 'Prism',
  baseSaturation: 1,
  shading: `
    ${SUBJECT_LIGHTING_SKSL}
    const int WAVELENGTH_COUNT = 7;
    const float MAX_DISPERSION = 0.06;
    const float3 ROOM_COLOR = float3(0.14, 0.17, 0.3);

    // Red at -1 and violet at 1, fading to black just beyond both.
    float3 computeBeamColor(float offset) {
      float violet = computeBump((offset - 0.8) / 0.42);
      return float3(
        computeBump((offset + 0.55) / 0.7) + 0.34 * violet,
        0.9 * computeBump((offset + 0.06) / 0.76),
        computeBump((offset - 0.52) / 0.74));
    }

    // Lateral chromatic aberration: each wavelength has its own magnification.
    float3 sampleDispersed(float2 position, float dispersion) {
      float3 sum = float3(0);
      float3 weightSum = float3(0);
      for (int index = 0; index < WAVELENGTH_COUNT; index++) {
        float offset = (2.0 * float(index) + 1.0) / float(WAVELENGTH_COUNT) - 1.0;
        float3 weight = max(1.0 - 1.5 * abs(offset - float3(-0.75, 0, 0.75)), 0.0);
        sum += weight * sampleColor(position * (1.0 + dispersion * offset));
        weightSum += weight;
      }
      return sum / weightSum;
    }

    // Spectra that fan out along x from the origin.
    float3 computeFan(float2 point) {
      float angle = point.y / max(point.x, 0.01);
      float striation = 0.62 + 0.6 * computeNoise(float2(55.0 * angle, 1.5 * point.x + 0.5 * drift.x));
      float3 light = 1.7 * computeBeamColor((angle + 0.33) / 0.12)
        + 0.7 * computeBeamColor((angle + 0.72) / 0.07)
        + 1.3 * computeBeamColor((angle - 0.07) / 0.05)
        + 1.7 * computeBeamColor((angle - 0.38) / 0.11)
        + 0.1 * computeBump((abs(angle) - 0.36) / 0.32);
      // The wavelengths still overlap near the prism, where they add up to white.
      light += 4.0 * computeBump(length(point) / 0.45);
      return light * striation / (0.7 + 0.25 * dot(point, point));
    }

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      float backdrop = 1.0 - subject.skinWeight;
      float periphery = smoothstep(0.35, 1.15, computeFrameRadius(surface.position));
      float blur = periphery * backdrop * (1.0 - computeHeadProximity(subject.head, 0.6, 1.3));
      Material material = lightSubject(surface, subject, float3(1.0, 0.8, 0.55), float3(0.55, 0.78, 1.0));
      material.offset += material.gain * (sampleDispersed(surface.position, MAX_DISPERSION * blur) - (1.0 - blur) * surface.color);
      material.gain *= 1.0 - blur;
      float3 ambient = mix(float3(0.94), ROOM_COLOR, (subject.backdropWeight + 0.5 * subject.clothingWeight) * (0.25 + 0.7 * surface.smoothTone));
      material = Material(material.gain * ambient, material.offset * ambient);

      float2 point = surface.position + halfExtent + float2(0.1, 0.16);
      // The body is nearer than the wall, which displaces the beams on it.
      point.y += 0.05 * subject.clothingWeight;
      float sweepTurns = 0.03 * (tilt.x + 0.6 * tilt.y) + 0.005 * drift.y;
      float2 axis = rotatePoint(normalizeSafely(halfExtent) * float2(1, -1), computeDirection(sweepTurns));
      float3 light = computeFan(rotatePoint(point, axis));
      float haze = 0.7 * smoothstep(0.5, 1.1, computeFrameRadius(surface.position)) * subject.foregroundWeight;
      // The beams pass behind the head, because their green and blue would turn skin grey.
      float reflectance = mix(haze, 1.0, smoothstep(0.1, 0.8, surface.tone)) * (backdrop - 0.8 * subject.hairWeight);
      return addLight(material, reflectance * (1.0 - exp(-1.7 * light)));
    }
  `,
};
