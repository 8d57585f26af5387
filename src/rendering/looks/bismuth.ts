import type { LookDefinition } from './lookDefinition';
import {
  METAL_BACKDROP_SKSL,
  METAL_CONTROLS_SKSL,
  METAL_LAYERS_SKSL,
} from '../shaders/metalLayers';

/** Intergrown hopper crystals: square stairwells whose terraces each have their own oxide colour. */
export const bismuth: LookDefinition = {
  id: 'bismuth',
  name: 'Bismuth',
  baseSaturation: 1,
  shading: `
    ${METAL_BACKDROP_SKSL}
    const float3 GOLD = float3(1.0, 0.72, 0.36);
    const float3 BLUE = float3(0.36, 0.72, 1.0);

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      return paintBackdrop(lightSubject(surface, subject, GOLD, BLUE), surface, subject);
    }
  `,
  pattern: {
    pixelsPerUnit: 1080,
    filter: 'linear',
    sksl: `
      const float CELLS_PER_UNIT = 3.0;
      const float TERRACE_WIDTH = 0.105;
      const float RISER_FRACTION = 0.42;
      // The crystals along the frame stand this many terraces above the rest.
      const float FRONT_HEIGHT = 40.0;

      struct Hopper {
        float height;
        // Counts terraces inward from the rim. It is negative on the outer walls.
        float level;
        float2 downhill;
        float oxidePhase;
      };

      Hopper measureHopper(float2 point, float2 cell) {
        float4 random = hashCell(cell);
        float3 shape = fract(17.0 * random.wzy);
        float2 center = cell + 0.25 + 0.5 * random.xy;
        float2 axis = normalizeSafely(float2(1, 0.35 + 0.45 * shape.z));
        float2 local = rotatePoint(point - center, axis);
        // The stairwell is seen obliquely, so its terraces are wider on two sides.
        float2 halfSize = 0.36 + 0.3 * shape.xy;
        float2 nearInset = (halfSize - local) * 0.8;
        float2 farInset = (halfSize + local) * 1.25;
        float2 inset = min(nearInset, farInset);
        float level = min(inset.x, inset.y) / TERRACE_WIDTH;
        float2 side = sign(level) * sign(nearInset - farInset) * step(inset, inset.yx);
        float2 outline = center / (CELLS_PER_UNIT * halfExtent);
        bool isFront = level > -1.0 && length(outline) - 0.15 * outline.x * outline.y > 1.13;
        float height = 5.0 * random.z - floor(abs(level)) * (level < 0.0 ? 2.5 : 0.7) + (isFront ? FRONT_HEIGHT : 0.0);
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

      // Oxide phase in r, the side that the terrace faces in g, brightness in b, and layer in a.
      float4 bakePattern(float2 position) {
        float2 point = CELLS_PER_UNIT * position;
        Hopper hopper = findTopHopper(point);
        float front = step(0.5 * FRONT_HEIGHT, hopper.height);
        float riserOffset = fract(abs(hopper.level)) - 1.0 + RISER_FRACTION;
        float riser = smoothstep(-0.08, 0.08, riserOffset) * smoothstep(0.0, 0.14, RISER_FRACTION - riserOffset);
        float facing = dot(hopper.downhill, float2(-0.4, -0.9));
        float shadow = smoothstep(1.0, 4.0, findTopHopper(point - float2(0.05, 0.09)).height - hopper.height);
        float exposure = mix(0.1, 0.82, smoothstep(-5.5, 3.0, hopper.height)) + 0.18 * front;
        float brightness = mix(0.68 + 0.08 * facing, 0.3 + 0.2 * facing, riser) + 0.3 * computeBump((riserOffset + 0.08) / 0.17);
        float oxidePhase = 0.45 * hopper.oxidePhase + 0.04 * floor(abs(hopper.level)) + 0.3 * computeNoise(1.5 * point);
        return float4(
          oxidePhase, 0.5 + 0.4 * hopper.downhill.x, brightness * exposure * (1.0 - 0.5 * shadow), 0.5 + 0.5 * front);
      }
    `,
  },
  controlsScale: 0.5,
  controls: `
    ${METAL_CONTROLS_SKSL}

    // The side that mirrors the light in r.
    float4 computeControls(Surface surface) {
      Subject subject = findSubject(surface);
      float mirrorSide = computeWave(dot(surface.position - lightDirection.xy, float2(1.7, 1.2)));
      return float4(mirrorSide, 0, computeLayerWeights(subject));
    }
  `,
  detail: `
    ${METAL_LAYERS_SKSL}

    // The second order of the oxide: gold, pink, violet, blue and teal. It fits one interference
    // minimum per channel to sampleMetalOxide from 131 to 200 nm, which would be a fifth read.
    float3 computeOxideColor(float growth) {
      float3 offset = growth - float3(0.75, 0.41, 0.03);
      float3 cancellation = float3(0.0608, 0.0539, 0.0334) / (float3(0.0476, 0.0833, 0.0455) + offset * offset);
      return max(float3(1.187, 0.969, 1.078) - cancellation, 0.0);
    }

    float3 shadeDetail(Detail detail) {
      float growth = abs(2.0 * fract(1.4 * detail.pattern.r + huePhase) - 1.0);
      float3 oxide = computeOxideColor(growth);
      float gleam = computeBump(3.0 * (detail.pattern.g - detail.controls.r));
      float brightness = detail.pattern.b * (1.2 + 0.6 * gleam);
      // Only the bevels and the terraces that mirror the light exceed 1 and turn white.
      return blendMetalLayers(detail, oxide * brightness + max(brightness - 1.1, 0.0));
    }
  `,
};
