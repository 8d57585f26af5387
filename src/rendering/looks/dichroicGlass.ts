import type { LookDefinition } from './lookDefinition';
import { SUBJECT_LIGHTING_SKSL } from '../shaders/subjectLighting';
import { SUBJECT_MODEL_SKSL } from '../shaders/subjectModel';

/** Overlapping coated panes. Each transmits one colour and reflects its complement. */
export const dichroicGlass: LookDefinition = {
  id: 'dichroic-glass',
  name: 'Dichroic Glass',
  baseSaturation: 1,
  shading: `
    ${SUBJECT_LIGHTING_SKSL}
    // The light that the panes cast on the room.
    const float3 COOL_CAST_COLOR = float3(0.05, 0.26, 0.6);
    const float3 WARM_CAST_COLOR = float3(0.4, 0.1, 0.52);

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      Material material = lightSubject(surface, subject, float3(1.0, 0.7, 0.45), float3(0.35, 0.82, 1.0));
      float3 castColor = mix(COOL_CAST_COLOR, WARM_CAST_COLOR, computeWave(huePhase + surface.position.x + 0.3));
      Material room = paintSurface(surface, castColor * surface.tone * surface.tone, 0.9);
      return mixMaterials(material, room, 0.85 * subject.backdropWeight);
    }
  `,
  pattern: {
    pixelsPerUnit: 900,
    filter: 'linear',
    sksl: `
      const int PANE_COUNT = 9;
      const float2 THICKNESS_OFFSET = float2(0.008, 0.009);
      const float2 REFLECTION_OFFSET = float2(0.07, 0.1);

      // The signed distance to a rectangle that recedes in perspective along axis.
      float computePaneDistance(float2 point, float2 axis, float2 halfSize) {
        float2 local = rotatePoint(point, axis);
        float2 outset = abs(local + float2(0.22 * local.y, 0)) - halfSize - float2(0, 0.11 * local.x);
        return max(outset.x, outset.y);
      }

      // Each of rgb is one coating: above 1/3 on its panes, and below in the light that they
      // reflect. Polished edges and glare are in a.
      float4 bakePattern(float2 position) {
        float3 density = float3(0);
        float3 coating = float3(1, 0, 0);
        float edges = 0.0;
        for (int index = 0; index < PANE_COUNT; index++) {
          float4 random = hashCell(float2(index, 4));
          float turns = float(index) / float(PANE_COUNT) + 0.02;
          float2 point = position - halfExtent * computeDirection(turns) * (0.92 + 0.18 * random.x);
          float2 axis = computeDirection(0.15 - turns + 0.06 * random.y);
          float2 halfSize = float2(0.32, 0.13) + float2(0.1, 0.05) * random.zw;
          float front = computePaneDistance(point, axis, halfSize);
          float back = computePaneDistance(point - THICKNESS_OFFSET, axis, halfSize);
          float reflection = 1.0 - smoothstep(-0.03, 0.04, computePaneDistance(point - REFLECTION_OFFSET, axis, halfSize));
          float face = saturate(0.5 - front / 0.002);
          float side = abs(saturate(0.5 - back / 0.002) - face);
          float along = dot(rotatePoint(point, axis), float2(1, 0.9)) / halfSize.x;
          density += coating * mix(-0.4 * reflection, max(0.9 + 0.1 * along, side), max(face, side));
          // Each pane mirrors the two halves of a window.
          float glare = 0.4 * saturate(1.0 - 2.0 * along) * smoothstep(0.0, 0.015, along)
            + 0.22 * (1.0 - smoothstep(0.025, 0.04, abs(along + 0.1)));
          float polish = computeBump(front / 0.003) + 0.4 * computeBump(back / 0.0025) + 0.25 * exp(-70.0 * abs(front));
          edges = max(edges * (1.0 - 0.5 * face), face * glare * random.z + polish * (0.25 + 0.75 * computeWave(0.7 * along)));
          coating = coating.brg;
        }
        return float4((density + 0.5) / 1.5, edges);
      }
    `,
  },
  sceneControls: `
    // How far the view angle shifts the band of each coating in rgb, and coverage in a.
    float4 computeSceneControls(float2 position) {
      float angle = huePhase + 0.06 * drift.y + dot(position, float2(1.15, 0.95));
      return float4(computeWave(angle), computeWave(angle + 0.3), computeWave(angle + 0.6), 1);
    }
  `,
  controls: `
    ${SUBJECT_MODEL_SKSL}

    float4 computeControls(Surface surface) {
      return float4(computeSceneControls(surface.position).rgb, findSubject(surface).foregroundWeight);
    }
  `,
  detail: `
    float3 shadeDetail(Detail detail) {
      float3 density = (1.5 * detail.pattern.rgb - 0.5) * detail.controls.a;
      float3 shift = detail.controls.rgb;
      // The coatings transmit cyan to violet, magenta to gold, and blue to pink. A negative density
      // adds the rejected band instead, which is the complementary reflection.
      float3 transmittance = (1.0 - density.r * mix(float3(0.92, 0.08, 0), float3(0.45, 0.85, 0), shift.r))
        * (1.0 - density.g * mix(float3(0, 0.95, 0.25), float3(0, 0.3, 0.9), shift.g))
        * (1.0 - density.b * mix(float3(0.9, 0.55, 0), float3(0, 0.7, 0.3), shift.b));
      // The panes are lit from behind, so they are brighter than the room.
      float backlight = saturate(1.6 * getMaxChannel(density) - 0.3);
      float brightness = min(0.42 + 1.2 * exposureGain * detail.source.g, 1.1);
      float3 light = mix(detail.color, float3(brightness / (0.15 + 0.85 * getMaxChannel(transmittance))), backlight);
      return mix(light * transmittance, float3(1), detail.pattern.a * detail.controls.a);
    }
  `,
};
