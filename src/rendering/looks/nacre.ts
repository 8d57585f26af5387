import type { LookDefinition } from './lookDefinition';

/** Polished abalone, in which the cut exposes the shell's growth layers as wavy contours. */
export const nacre: LookDefinition = {
  id: 'nacre',
  name: 'Nacre',
  baseSaturation: 1,
  pattern: {
    pixelsPerUnit: 1080,
    filter: 'nearest',
    sksl: `
      // Smooth depth and corrugation, then each layer's hue shift and reflectance.
      float4 bakePattern(float2 position) {
        float2 point = rotatePoint(position, float2(0.87, 0.5));
        point += 0.035 * computeNoiseWithGradient(4.0 * position + 5.0).yz;
        float corrugation = computeNoise(float2(26.0, 11.0) * point);
        float depth = 0.78 * computeNoise(float2(2.3, 3.6) * point + 11.0)
          + 0.2 * computeFractalNoise(7.0 * point) + 0.02 * corrugation;
        float layer = 15.0 * depth + 9.0 * point.y;
        float lamella = computeNoise(float2(6.0 * layer, 5.0 * point.x));
        // Dark protein separates the seasons of growth.
        float seamWidth = 0.3 * smoothstep(0.3, 1.0, computeNoise(7.0 * point + 7.0 * floor(layer + 0.5)));
        float seam = computeBump((fract(layer + 0.5) - 0.5) / (seamWidth + 0.04));
        float reflectance = (0.72 + 0.28 * lamella) * (1.0 - 0.25 * fract(layer)) * (1.0 - seam * min(0.45 + 4.0 * seamWidth, 0.92));
        float hueShift = 0.45 * hashCell(float2(floor(layer), 3)).x + 0.35 * fract(layer) + 0.2 * lamella;
        return float4(depth, corrugation, hueShift, reflectance);
      }
    `,
  },
  shading: `
    const float3 TEAL = float3(0.02, 0.72, 0.64);
    const float3 BLUE = float3(0.06, 0.42, 0.8);
    const float3 VIOLET = float3(0.5, 0.32, 0.88);
    const float3 ROSE = float3(1.0, 0.56, 0.72);

    float3 computeShellColor(float turns) {
      float fraction = computeWave(turns);
      float3 color = mix(TEAL, BLUE, smoothstep(0.2, 0.55, fraction));
      return mix(mix(color, VIOLET, smoothstep(0.5, 0.8, fraction)), ROSE, smoothstep(0.78, 1.0, fraction));
    }

    Material shadeSurface(Surface surface) {
      float4 layers = samplePattern(surface.position);
      float3 swell = computeRipples(1.3 * surface.position + 0.6 * layers.r + 0.25 * surface.smoothTone, 0.2);
      float3 normal = perturbNormal(surface.normal, 0.36 * swell.yz + 0.4 * (layers.g - 0.5));
      float lustre = computeSpecular(normal, lightDirection, 0.42);
      float angle = huePhase + 0.06 * drift.x + 0.4 * (normal.x + normal.y);
      float3 shell = computeShellColor(angle + 1.6 * layers.r + 0.5 * surface.smoothTone) * (0.55 + 0.65 * lustre);
      shell = mix(shell, float3(0.9, 1.0, 0.98), min(0.6 * lustre * lustre + 0.4 * surface.highlight, 0.8));

      float skinAngle = computeWave(huePhase + 0.6 * surface.normal.x + 0.25);
      return mixMaterials(
        createClearCoat(surface, mix(ROSE, sqrt(VIOLET), skinAngle), mix(VIOLET, BLUE, skinAngle), 0.18),
        paintSurface(surface, shell * smoothstep(-0.05, 0.9, surface.tone), 0.9),
        (1.0 - surface.skinWeight) * smoothstep(0.12, 0.5, surface.tone));
    }
  `,
  controls: `
    float4 computeControls(Surface surface) {
      return float4((1.0 - smoothstep(0.15, 0.7, surface.skinWeight)) * smoothstep(0.15, 0.55, surface.tone));
    }
  `,
  detail: `
    const float3 TEAL_TO_ROSE = float3(1.1, -0.55, 0.15);

    float3 shadeDetail(Detail detail) {
      float3 layer = detail.color + (detail.pattern.b - 0.5) * detail.color.b * TEAL_TO_ROSE;
      return mix(detail.color, layer * (1.36 * detail.pattern.a), detail.controls.r);
    }
  `,
};
