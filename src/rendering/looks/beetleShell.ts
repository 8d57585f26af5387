import type { LookDefinition } from './lookDefinition';

const SHELL_SKSL = `
  // Counts ribs from the central seam. They are meridians, which converge above and below the picture.
  float computeRibCoordinate(float2 position) {
    float latitude = (position.y + 0.2) / (halfExtent.y + 0.42);
    return 3.3 * position.x / (halfExtent.x * sqrt(1.0 - latitude * latitude));
  }
`;

/** A jewel beetle's wing cases: ribbed, pitted emerald multilayers under hard lacquer. */
export const beetleShell: LookDefinition = {
  id: 'beetle-shell',
  name: 'Beetle Shell',
  baseSaturation: 1,
  pattern: {
    pixelsPerUnit: 1080,
    filter: 'nearest',
    sksl: `
      ${SHELL_SKSL}
      const float3 PIT_WALL_COLOR = float3(0.7, 0.42, 0.2);

      // Half the reflectance. Each pit has one wall in shadow and one that catches the light.
      float4 bakePattern(float2 position) {
        float2 point = 62.0 * position;
        VoronoiCell pit = findVoronoiCell(point);
        float2 offset = (point - pit.center) / (0.26 + 0.2 * hashCell(pit.cell).z);
        float wall = computeBump(length(offset)) * (1.7 * (offset.x + offset.y) - 0.35);
        float groove = computeBump((fract(computeRibCoordinate(position) + 0.5) - 0.5) / 0.035);
        return float4((0.5 + wall * PIT_WALL_COLOR) * (1.0 - 0.85 * groove), 1);
      }
    `,
  },
  shading: `
    ${SHELL_SKSL}
    const float3 LIME = float3(0.4, 0.95, 0.2);
    const float3 EMERALD = float3(0.0, 0.62, 0.3);
    const float3 COPPER = float3(1.0, 0.45, 0.12);
    const float3 VIOLET = float3(0.45, 0.1, 0.85);

    float3 computeCuticleColor(float slope) {
      float3 color = mix(LIME, EMERALD, smoothstep(0.0, 0.3, slope)) * (1.0 - 0.55 * smoothstep(0.2, 0.5, slope));
      color = mix(color, 0.8 * COPPER, smoothstep(0.52, 0.72, slope));
      return mix(color, 0.6 * VIOLET, smoothstep(0.7, 0.9, slope));
    }

    Material shadeSurface(Surface surface) {
      float across = 2.0 * fract(computeRibCoordinate(surface.position)) - 1.0;
      float crest = 1.0 - smoothstep(0.8, 1.0, abs(across));
      float2 dome = float2(0.3, 0.42) * surface.position / halfExtent;
      float3 normal = perturbNormal(surface.normal, dome + float2(0.5 * across * crest, 0));
      float2 offset = normal.xy - 0.3 * lightDirection.xy;
      float gloss = computeSoftbox(normal.xy - 0.55 * lightDirection.xy, float2(0.02, 0.1), 0.08);
      float3 shell = computeCuticleColor(length(offset)) * (0.5 + 0.5 * crest);
      shell = mix(shell, float3(0.9, 1.0, 0.9), min(0.85 * gloss + 0.3 * surface.highlight, 1.0));

      // Skin takes only the copper and violet of the sequence.
      float skinAngle = computeWave(huePhase + 0.6 * surface.normal.x - 0.25);
      return mixMaterials(
        createClearCoat(surface, sqrt(COPPER), mix(COPPER, VIOLET, skinAngle), 0.11),
        paintSurface(surface, shell * smoothstep(-0.05, 0.8, surface.tone), 0.9),
        (1.0 - surface.skinWeight) * smoothstep(0.12, 0.5, surface.tone));
    }
  `,
  controls: `
    float4 computeControls(Surface surface) {
      return float4((1.0 - smoothstep(0.15, 0.7, surface.skinWeight)) * smoothstep(0.15, 0.55, surface.tone));
    }
  `,
  detail: `
    float3 shadeDetail(Detail detail) {
      return detail.color * mix(float3(1), 2.0 * detail.pattern.rgb, detail.controls.r);
    }
  `,
};
