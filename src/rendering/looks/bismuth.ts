import type { LookDefinition } from './lookDefinition';
import { BACKDROP_SHADING_SKSL, BACKDROP_SKSL } from '../shaders/backdrop';

/** Intergrown hopper crystals: square stairwells whose terraces each have their own oxide colour. */
export const bismuth: LookDefinition = {
  id: 'bismuth',
  name: 'Bismuth',
  baseSaturation: 1,
  shading: `
    ${BACKDROP_SHADING_SKSL}

    Material shadeSurface(Surface surface) {
      float shiftNm = 22.0 * computeWave(huePhase + 0.5 + 0.4 * surface.normal.y);
      Material subject = applyCrossLight(
        surface, sampleMetalOxide(128.0 + shiftNm, 1.0), sampleMetalOxide(180.0 - shiftNm, 1.0));
      return paintBackdrop(subject, surface, 0.2);
    }
  `,
  pattern: {
    pixelsPerUnit: 1080,
    filter: 'linear',
    sksl: `
      const float CELLS_PER_UNIT = 3.6;
      const float TERRACE_WIDTH = 0.095;
      const float RISER_FRACTION = 0.42;

      struct Hopper {
        float height;
        // Counts terraces inward from the rim. It is negative outside the crystal.
        float level;
        float2 inward;
        float oxidePhase;
      };

      Hopper measureHopper(float2 point, float2 cell) {
        float4 random = hashCell(cell);
        float4 shape = hashCell(cell + 31.0);
        float2 axis = normalizeSafely(float2(1, 0.35 + 0.45 * shape.z));
        float2 local = rotatePoint(point - cell - 0.2 - 0.6 * random.xy, axis);
        // The stairwell is seen obliquely, so its terraces are wider on two sides.
        float2 halfSize = 0.48 + 0.36 * shape.xy;
        float2 nearInset = (halfSize - local) * 0.8;
        float2 farInset = (halfSize + local) * 1.3;
        float2 inset = min(nearInset, farInset);
        float2 side = sign(nearInset - farInset) * (inset.x < inset.y ? float2(1, 0) : float2(0, 1));
        float level = min(inset.x, inset.y) / TERRACE_WIDTH;
        // Outside its rim, a crystal steps down far below the others and fills the gaps.
        float height = level < 0.0 ? floor(level) - 9.0 + random.z : 7.0 * random.z - floor(level);
        return Hopper(height, level, rotatePoint(side, axis * float2(1, -1)), random.w);
      }

      Hopper findTopHopper(float2 point) {
        Hopper top = Hopper(-99.0, 0.0, float2(0), 0.0);
        for (int y = -1; y <= 1; y++) {
          for (int x = -1; x <= 1; x++) {
            Hopper hopper = measureHopper(point, floor(point) + float2(x, y));
            if (hopper.height > top.height) top = hopper;
          }
        }
        return top;
      }

      // Oxide phase in r, the side that the terrace faces in g, bevels in b, and occlusion in a.
      float4 bakePattern(float2 position) {
        float2 point = CELLS_PER_UNIT * position;
        Hopper hopper = findTopHopper(point);
        float across = fract(hopper.level);
        float riser = smoothstep(-0.06, 0.06, across - 1.0 + RISER_FRACTION);
        float facing = dot(hopper.inward, float2(-0.4, -0.9));
        float shadow = smoothstep(1.0, 2.5, findTopHopper(point - float2(0.04, 0.07)).height - hopper.height);
        float occlusion = mix(0.85 + 0.15 * facing, 0.42 + 0.3 * facing, riser) * (1.0 - 0.6 * shadow)
          * mix(0.2, 1.0, smoothstep(-7.0, 3.0, hopper.height));
        float bevel = computeBump((across - 0.95 + RISER_FRACTION) / 0.11);
        float oxidePhase = 0.45 * hopper.oxidePhase + 0.035 * abs(floor(hopper.level)) + 0.3 * computeNoise(1.3 * point);
        return float4(oxidePhase, 0.5 + 0.4 * hopper.inward.x, bevel * occlusion, occlusion);
      }
    `,
  },
  controls: `
    ${BACKDROP_SKSL}

    // The side that mirrors the light in r, and coverage in a.
    float4 computeControls(Surface surface) {
      float mirrorSide = computeWave(dot(surface.position - lightDirection.xy, float2(0.9, 0.6)));
      return float4(mirrorSide, 0, 0, computeBackdropWeight(surface));
    }
  `,
  detail: `
    // The second order of the oxide: gold, pink, violet, blue and teal.
    const float MIN_THICKNESS_NM = 120.0;
    const float MAX_THICKNESS_NM = 200.0;

    float3 shadeDetail(Detail detail) {
      float growth = abs(2.0 * fract(1.4 * detail.pattern.r + huePhase) - 1.0);
      float3 oxide = sampleMetalOxide(mix(MIN_THICKNESS_NM, MAX_THICKNESS_NM, growth), 1.0);
      float gleam = computeBump(3.0 * (detail.pattern.g - detail.controls.r));
      float3 metal = oxide * (detail.pattern.a * (0.95 + 0.55 * gleam)) + detail.pattern.b * (0.2 + 0.6 * gleam);
      return detail.color * mix(float3(1), metal, detail.controls.a);
    }
  `,
};
