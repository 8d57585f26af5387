import type { LookDefinition } from './lookDefinition';

/** A projection in cyan light. Plain surfaces are transparent; faces, texture and outlines emit. */
export const hologram: LookDefinition = {
  id: 'hologram',
  name: 'Hologram',
  baseSaturation: 0,
  shading: `
    const float3 AMBIENT_COLOR = float3(0.0, 0.012, 0.06);
    const float3 GHOST_COLOR = float3(0.5, 0.16, 1.0);

    // Blue saturates first and red last, so brighter light turns from blue through cyan to white.
    float3 exposeEmission(float emission) {
      return float3(0.6 * smoothstep(0.45, 1.5, emission) * emission, 1.0 - exp(-emission * float2(1.0 + 1.3 * emission, 2.9)));
    }

    float computeOutline(float2 position) {
      return smoothstep(0.08, 0.55, abs(computeToneStep(position, float2(0.005, 0.002))));
    }

    Material shadeSurface(Surface surface) {
      float2 fromProjector = surface.position / halfExtent - float2(0, 1.2);
      float beamAngle = fromProjector.x / min(fromProjector.y, -0.1);
      float rays = computeNoise(float2(11.0 * beamAngle + 3.0 * tilt.x, drift.x)) * computeNoise(float2(31.0 * beamAngle, drift.y));
      float beam = computeBump(beamAngle / 1.25) * (0.55 + 0.9 * rays) / (1.0 + 2.0 * dot(fromProjector, fromProjector));
      float sweep = computeBump((fract(0.55 * surface.position.y + huePhase + driftPhase + 0.4) - 0.5) / 0.16);

      // Without a face, the bright middle of the picture is the subject.
      float center = computeBump(0.62 * length(surface.position / halfExtent));
      float subject = max(smoothstep(0.15, 0.9, surface.skinWeight), mix(0.8, 0.1, faceOpacities[0]) * center);
      float relief = 0.45 + 0.6 * saturate(dot(surface.normal, lightDirection));
      float body = subject * relief * surface.tone * (0.4 + 0.65 * surface.tone);
      float rim = 0.7 * surface.edge * (1.0 - 0.85 * surface.faceWeight) + 0.4 * surface.highlight
        + 0.45 * computeGrazing(surface.normal) * sqrt(surface.tone);
      float emission = (body + rim + 0.04 * surface.tone) * (0.92 + 0.3 * sweep) + 0.1 * sweep + 0.75 * beam * (1.0 - 0.8 * subject);

      float2 parallax = float2(0.035, 0) + 0.025 * tilt;
      float3 ghost = 0.55 * GHOST_COLOR * computeOutline(surface.position - parallax)
        + exposeEmission(0.2) * computeOutline(surface.position + parallax);
      Material material = paintSurface(surface, AMBIENT_COLOR + exposeEmission(min(emission, 1.5)), 0.8);
      return addLight(material, ghost * (1.0 - surface.skinWeight));
    }
  `,
  controls: `
    // Depth, which bends the scan lines over the subject.
    float4 computeControls(Surface surface) {
      return float4(0.55 * surface.smoothTone + 0.45 * surface.faceWeight * surface.normal.z);
    }
  `,
  detail: `
    const float LINES_PER_UNIT = 84.0;

    float3 shadeDetail(Detail detail) {
      float line = computeWave(LINES_PER_UNIT * detail.position.y + 2.2 * detail.controls.r);
      float contrast = (0.6 - 0.34 * detail.faceWeight) * saturate(2.5 - 5.0 * LINES_PER_UNIT * pixelSize);
      return detail.color * (1.0 + contrast * (line - 0.55));
    }
  `,
};
