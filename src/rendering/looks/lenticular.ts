import type { LookDefinition } from './lookDefinition';
import { SUBJECT_LIGHTING_SKSL } from '../shaders/subjectLighting';
import { SUBJECT_MODEL_SKSL } from '../shaders/subjectModel';

const VIEW_SKSL = `
  // One view, printed in three inks. Its neighbours leak into it as copies displaced toward direction.
  float3 printView(Surface surface, Subject subject, float direction, float3 shadowInk, float3 middleInk, float3 lightInk) {
    float2 parallax = float2(direction * (0.055 + 0.006 * drift.y) + 0.02 * tilt.x, 0);
    float nearTone = sampleSurface(surface.position - parallax).smoothTone;
    float farTone = sampleSurface(surface.position - 2.0 * parallax).smoothTone;
    float level = 0.3 * surface.tone + 0.42 * nearTone + 0.28 * farTone - 0.1 * surface.position.y;
    float3 ink = mix(mix(shadowInk, middleInk, smoothstep(0.3, 0.65, level)), lightInk, smoothstep(0.62, 0.95, level));
    return ink * smoothstep(-0.12, 0.8, subject.filledTone);
  }
`;

/** A flip card: cylindrical lenses over a warm and a cool view, interlaced in strips. */
export const lenticular: LookDefinition = {
  id: 'lenticular',
  name: 'Lenticular',
  baseSaturation: 1,
  shading: `
    ${SUBJECT_LIGHTING_SKSL}
    ${VIEW_SKSL}
    const float3 SHADOW_INK = float3(0.55, 0.02, 0.6);
    const float3 MIDDLE_INK = float3(1.0, 0.14, 0.48);
    const float3 LIGHT_INK = float3(1.0, 0.72, 0.4);

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      return mixMaterials(
        lightSubject(surface, subject, float3(1.0, 0.55, 0.5), float3(0.35, 0.85, 1.0)),
        paintSurface(surface, printView(surface, subject, -1.0, SHADOW_INK, MIDDLE_INK, LIGHT_INK), 0.85),
        max(subject.backdropWeight, 0.4 * subject.sceneWeight));
    }
  `,
  controls: `
    ${SUBJECT_MODEL_SKSL}
    ${VIEW_SKSL}
    const float3 SHADOW_INK = float3(0.16, 0.06, 0.7);
    const float3 MIDDLE_INK = float3(0.0, 0.5, 1.0);
    const float3 LIGHT_INK = float3(0.35, 1.0, 0.92);

    // The cool view in xyz, and the share of each lens that shows it in w, which is 0 only on the subject.
    float4 computeControls(Surface surface) {
      Subject subject = findSubject(surface);
      float viewAngle = huePhase + dot(surface.position, float2(0.72, 0.3)) + 0.03 * drift.x - 0.25;
      float share = smoothstep(0.05, 0.95, computeWave(viewAngle));
      return float4(printView(surface, subject, 1.0, SHADOW_INK, MIDDLE_INK, LIGHT_INK), mix(0.15, 1.0, share) * max(subject.backdropWeight, 0.4 * subject.sceneWeight));
    }
  `,
  detail: `
    const float LENSES_PER_UNIT = 50.0;

    float3 shadeDetail(Detail detail) {
      float visibility = saturate(2.0 - 4.0 * LENSES_PER_UNIT * pixelSize);
      float lens = LENSES_PER_UNIT * detail.position.x;
      float strip = saturate(3.6 * detail.controls.a - 0.5 - abs(5.0 * fract(lens) - 2.5));
      float3 color = mix(detail.color, detail.controls.rgb, mix(detail.controls.a, strip, visibility));
      // Each lens has a glint on its crest and darkens toward the groove.
      float crest = computeWave(lens - 0.3);
      float relief = visibility * min(0.1 + 6.0 * detail.controls.a, 1.0);
      return color * (1.0 + relief * (0.36 * crest - 0.3)) + relief * 0.16 * crest * crest * max(color.r, color.b);
    }
  `,
};
