import type { LookDefinition } from './lookDefinition';
import { SUBJECT_LIGHTING_SKSL } from '../shaders/subjectLighting';
import { SUBJECT_MODEL_SKSL } from '../shaders/subjectModel';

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
        float corrugation = computeNoise(float2(34.0, 10.0) * point);
        float depth = 0.84 * computeNoise(float2(2.3, 3.6) * point + 11.0)
          + 0.145 * computeFractalNoise(7.0 * point) + 0.015 * corrugation;
        float layer = 17.0 * depth + 19.0 * point.y;
        float lamella = 0.6 * computeNoise(float2(4.0 * layer, 5.0 * point.x))
          + 0.4 * computeNoise(float2(5.0 * layer + 170.0 * point.y, 14.0 * point.x));
        // Dark protein separates the seasons of growth.
        float seamWidth = 0.16 * smoothstep(0.45, 1.0, computeNoise(5.0 * point + 7.0 * floor(layer + 0.5)));
        float seam = computeBump((fract(layer + 0.5) - 0.5) / (seamWidth + 0.06));
        float reflectance = (0.68 + 0.38 * lamella) * (1.0 - 0.2 * fract(layer))
          * (1.0 - seam * (0.36 + 3.6 * seamWidth));
        float hueShift = 0.3 * hashCell(float2(floor(layer), 3)).x + 0.3 * fract(layer) + 0.4 * lamella;
        return float4(depth, corrugation, hueShift, reflectance);
      }
    `,
  },
  shading: `
    ${SUBJECT_LIGHTING_SKSL}
    const float3 TEAL = float3(0.0, 0.66, 0.66);
    const float3 BLUE = float3(0.06, 0.42, 0.8);
    const float3 VIOLET = float3(0.5, 0.32, 0.88);
    const float3 SILVER = float3(0.9, 1.0, 0.98);
    const float3 ROSE = float3(0.92, 0.6, 0.76);

    float3 computeShellColor(float turns) {
      float fraction = computeWave(turns);
      float3 color = mix(TEAL, BLUE, smoothstep(0.3, 0.68, fraction));
      return mix(mix(color, VIOLET, smoothstep(0.62, 0.88, fraction)), ROSE, smoothstep(0.88, 1.0, fraction));
    }

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      surface.tone = subject.filledTone;
      float4 layers = samplePattern(surface.position);
      float3 swell = computeRipples(1.3 * surface.position + 0.6 * layers.r + 0.25 * surface.smoothTone, 0.2);
      // Corrugations cross the layers, and break the lustre into ripples.
      float2 slope = 0.36 * (swell.yz + layers.g - 0.7) - 0.5 * surface.normal.xy;
      float3 normal = perturbNormal(surface.normal, slope);
      float lustre = computeSpecular(normal, computeFrontLight(), 0.42);
      float angle = huePhase + 0.06 * drift.x + 0.4 * (normal.x + normal.y);
      float3 shell = computeShellColor(angle + 1.8 * layers.r + 0.5 * surface.smoothTone);
      shell *= 0.33 + 0.85 * lustre;
      shell = mix(shell, SILVER, min(0.6 * lustre * lustre * lustre + 0.3 * surface.highlight, 0.8));

      Material material = lightSubject(surface, subject, sqrt(ROSE), mix(TEAL, SILVER, 0.5));
      // Clothes are the shell's pale lining.
      float3 clothingColor = mix(0.2 + computeShellColor(angle + 1.2 * surface.smoothTone),
        0.6 + 0.45 * computeShellColor(huePhase + 0.7 * surface.position.x + 0.3 * surface.normal.x), subject.clothingWeight);
      return mixMaterials(
        coatSubject(material, surface, subject, clothingColor),
        paintSurface(surface, shell * smoothstep(-0.15, 0.85, surface.tone), 0.9),
        subject.coverage);
    }
  `,
  controlsScale: 0.5,
  controls: `
    ${SUBJECT_MODEL_SKSL}

    float4 computeControls(Surface surface) {
      return float4(findSubject(surface).coverage);
    }
  `,
  detail: `
    const float3 TEAL_TO_ROSE = float3(0.95, -0.6, 0.25);

    float3 shadeDetail(Detail detail) {
      float3 layer = detail.color + (detail.pattern.b - 0.5) * detail.color.b * TEAL_TO_ROSE;
      return mix(detail.color, layer * (1.36 * detail.pattern.a), detail.controls.r);
    }
  `,
};
