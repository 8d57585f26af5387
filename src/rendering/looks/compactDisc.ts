import type { LookDefinition } from './lookDefinition';
import { SUBJECT_LIGHTING_SKSL } from '../shaders/subjectLighting';
import { SUBJECT_MODEL_SKSL } from '../shaders/subjectModel';

const DISC_SKSL = `
  const float HUB_RADIUS = 0.2;

  // The rim is at radius 1. It crosses the long sides of the frame and stays inside the short ones.
  float2 computeDiscPoint(float2 position) {
    float radius = 0.2 + 0.62 * max(halfExtent.x, halfExtent.y);
    return (position + float2(0, 0.16 * (halfExtent.y - 0.5))) / radius;
  }
`;

/** The data side of a disc: its circular tracks diffract the light into radial spectra. */
export const compactDisc: LookDefinition = {
  id: 'compact-disc',
  name: 'Compact Disc',
  baseSaturation: 1,
  shading: `
    ${SUBJECT_LIGHTING_SKSL}

    Material shadeSurface(Surface surface) {
      return lightSubject(surface, findSubject(surface), float3(1.05, 0.88, 0.86), float3(0.62, 0.86, 1.0));
    }
  `,
  pattern: {
    pixelsPerUnit: 1080,
    filter: 'nearest',
    sksl: `
      ${DISC_SKSL}

      float computeRing(float radius, float innerRadius, float outerRadius) {
        return smoothstep(-0.002, 0.002, min(radius - innerRadius, outerRadius - radius));
      }

      // Track reflectance in r, metal coverage in g, moulded edges in b, and transmittance in a.
      float4 bakePattern(float2 position) {
        float2 point = computeDiscPoint(position);
        float radius = length(point);
        float tracks = 0.74 + 0.17 * computeNoise(float2(260.0 * radius, 0)) + 0.09 * computeNoise(float2(31.0 * radius, 5));
        tracks *= 1.0 - 0.45 * computeRing(radius, HUB_RADIUS, HUB_RADIUS + 0.045);
        float edges = computeRing(radius, 0.994, 1.0) + 0.6 * computeRing(radius, 0.966, 0.97)
          + computeRing(radius, HUB_RADIUS - 0.005, HUB_RADIUS)
          + 0.6 * computeRing(radius, HUB_RADIUS + 0.045, HUB_RADIUS + 0.049)
          + 0.7 * computeRing(radius, 0.09, 0.096);
        float plastic = 0.25 * computeRing(radius, 0.97, 1.0) + 0.12 * computeRing(radius, 0.09, HUB_RADIUS);
        float gleam = 0.35 + 0.55 * abs(dot(normalizeSafely(point), float2(0.6, 0.8)));
        float transmittance = mix(0.14 + 0.3 * smoothstep(1.0, 1.4, radius), 1.0, computeRing(radius, -1.0, 0.97));
        return float4(tracks, computeRing(radius, HUB_RADIUS, 0.97), (edges + plastic) * gleam, transmittance);
      }
    `,
  },
  controlsScale: 0.5,
  controls: `
    ${SUBJECT_MODEL_SKSL}
    ${DISC_SKSL}
    const float TRACK_PITCH_NM = 1600.0;
    const float3 ALUMINUM_COLOR = float3(0.86, 0.91, 1.0);
    const float3 WAVELENGTHS_NM = float3(630, 535, 450);

    // The grating equation: a wavelength is bright where pathNm is a whole multiple of it.
    float3 computeOrders(float pathNm) {
      float3 order = pathNm / WAVELENGTHS_NM;
      float3 first = (order - 1.0) / 0.19;
      float3 second = (order - 2.0) / 0.33;
      float3 third = (order - 3.0) / 0.4;
      return 1.15 * exp(-first * first) + 1.05 * exp(-second * second) + 0.7 * exp(-third * third);
    }

    // The light that the disc reflects in rgb, and coverage in a.
    float4 computeControls(Surface surface) {
      Subject subject = findSubject(surface);
      float2 point = computeDiscPoint(surface.position);
      float lightTurns = 0.14 + 0.11 * tilt.x + 0.07 * tilt.y + 0.02 * drift.y;
      float2 radial = rotatePoint(normalizeSafely(point + 0.03 * surface.normal.xy), computeDirection(lightTurns));
      // The lamp is near, so its angle of incidence changes along each spoke.
      float3 spectrum = computeOrders(TRACK_PITCH_NM * abs(radial.x) * (0.99 - 0.17 * length(point)));
      // The lamp is small, so the spectra fade between the spokes and leave dark mirror.
      float envelope = smoothstep(0.05, 0.4, abs(radial.y));
      float mirror = 0.12 + 0.85 * computeBump(radial.x / 0.2) + 0.75 * computeBump(radial.y / 0.42);
      // The spectra are bright enough to show over shadows, and the plain mirror is not.
      mirror *= 0.3 + 0.7 * smoothstep(0.0, 0.7, surface.smoothTone);
      float3 metal = 1.0 - (1.0 - mirror * ALUMINUM_COLOR) * (1.0 - saturate(envelope * spectrum));
      float rim = 0.9 * smoothstep(0.62, 0.97, length(point)) * (1.0 - computeHeadProximity(subject.head, 0.58, 0.82));
      return float4(metal, max(subject.backdropWeight, rim * subject.foregroundWeight * (1.0 - 0.75 * subject.clothingWeight)));
    }
  `,
  detail: `
    float3 shadeDetail(Detail detail) {
      float exposed = exposureGain * computeLuminance(detail.source);
      float reflectance = 0.3 + 1.35 * exposed / (exposed + 0.35);
      float3 metal = detail.controls.rgb * (detail.pattern.r * reflectance);
      float3 disc = mix(detail.color * detail.pattern.a, metal, detail.pattern.g) + detail.pattern.b;
      return mix(detail.color, disc, detail.controls.a);
    }
  `,
};
