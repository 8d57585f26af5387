import type { LookDefinition } from './lookDefinition';
import { SUBJECT_LIGHTING_SKSL } from '../shaders/subjectLighting';

/** A projection in cyan light. Plain surfaces are transparent; faces, texture and outlines emit. */
export const hologram: LookDefinition = {
  id: 'hologram',
  name: 'Hologram',
  baseSaturation: 0,
  shading: `
    ${SUBJECT_LIGHTING_SKSL}
    const float3 AMBIENT_COLOR = float3(0.0, 0.0, 0.09);
    const float3 GHOST_COLOR = float3(0.5, 0.16, 1.0);

    // Blue saturates first and red last, so brighter light turns from blue through cyan to white.
    float3 exposeEmission(float emission) {
      return float3(0.85 * smoothstep(0.45, 1.6, emission), 1.0 - exp(-emission * float2(1.15 + 1.3 * emission, 2.6 + emission)));
    }

    float computeOutline(float2 position) {
      return smoothstep(0.08, 0.55, abs(computeToneStep(position, float2(0.005, 0.002))));
    }

    // A fan of rays from the projector's lens, which is at the bottom of the frame.
    float computeBeam(float2 position) {
      float2 fromLens = position - float2(0, halfExtent.y + 0.06);
      float angle = fromLens.x / min(fromLens.y, -0.01);
      float rays = computeNoise(float2(9.0 * angle + 3.0 * tilt.x, drift.x)) * computeNoise(float2(29.0 * angle, drift.y));
      float squaredRadius = dot(fromLens, fromLens);
      return computeBump(angle / 1.1) * (0.07 + 0.6 * rays) / (1.0 + 3.5 * squaredRadius) + 1.3 / (1.0 + 110.0 * squaredRadius);
    }

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      float sweepOffset = fract(0.55 * surface.position.y + huePhase + driftPhase + 0.4) - 0.5;
      float sweep = 0.45 * computeBump(sweepOffset / 0.14) + computeBump(sweepOffset / 0.012);

      // Without a face, the middle of the picture is the subject.
      float center = computeBump(0.8 * computeFrameRadius(surface.position)) * (1.0 - faceOpacities[0]);
      float density = max(subject.skinWeight + 0.6 * subject.clothingWeight + 0.5 * subject.hairWeight, 0.85 * center);
      float diffuse = saturate(dot(surface.normal, lightDirection));
      // Dividing by smoothTone gives dark and light skin a similar brightness, and keeps their contrast.
      float reflectance = surface.tone / (0.5 + 0.45 * surface.smoothTone);
      float body = density * (0.25 + 0.5 * diffuse * diffuse) * reflectance * reflectance;
      body += center * (0.3 * computeVividness(surface) + 0.5 * smoothstep(0.7, 1.0, surface.tone));
      float outline = mix(1.2, 1.7, faceOpacities[0]) * min(length(surface.gradient) + 0.1, 0.55) * surface.edge * (1.0 - 0.9 * surface.faceWeight);
      float fresnel = 0.6 * computeRimWeight(subject) * subject.skinWeight * surface.tone;
      float gloss = 0.38 * surface.highlight
        + 0.3 * surface.faceWeight * surface.tone * computeSpecular(surface.normal, lightDirection, 0.45);
      float emission = (body + outline + fresnel + gloss) * (0.95 + 0.2 * sweep)
        + 0.07 * sweep + computeBeam(surface.position) * (1.0 - 0.7 * density);

      // The ghost image tears into horizontal slices.
      float tear = computeNoise(float2(26.0 * surface.position.y, 2.0 * drift.x));
      float2 parallax = float2(0.035 + 0.035 * smoothstep(0.7, 0.8, tear), 0) + 0.025 * tilt;
      float3 ghost = 0.7 * GHOST_COLOR * computeOutline(surface.position - parallax)
        + exposeEmission(0.2) * computeOutline(surface.position + parallax);
      Material material = paintSurface(surface, AMBIENT_COLOR + exposeEmission(min(emission, 1.5)), 1.0);
      return addLight(material, ghost * (1.0 - subject.skinWeight));
    }
  `,
  controlsScale: 0.5,
  controls: `
    // Depth, which bends the scan lines over the subject.
    float4 computeControls(Surface surface) {
      return float4(0.55 * surface.smoothTone + 0.45 * surface.faceWeight * surface.normal.z);
    }
  `,
  faceDetailFade: 0.55,
  detail: `
    const float LINES_PER_UNIT = 76.0;

    float3 shadeDetail(Detail detail) {
      float line = computeWave(LINES_PER_UNIT * detail.position.y + 1.8 * detail.controls.r);
      float contrast = 0.6 * saturate(2.5 - 5.0 * LINES_PER_UNIT * pixelSize);
      return detail.color * (1.0 + contrast * (line - 0.55));
    }
  `,
};
