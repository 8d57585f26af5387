import type { LookDefinition } from './lookDefinition';

/** Translucent nacre: a soft lustre, with second-order interference colours at grazing angles. */
export const pearl: LookDefinition = {
  id: 'pearl',
  name: 'Pearl',
  baseSaturation: 1,
  shading: `
    // A film is pink near the lower thickness and mint near the upper.
    const float PINK_THICKNESS_NM = 370.0;
    const float MINT_THICKNESS_NM = 478.0;
    const float3 SHELL_COLOR = float3(1.0, 0.975, 0.96);
    const float3 SHADE_COLOR = float3(0.68, 0.66, 0.76);

    Material shadeSurface(Surface surface) {
      float backdrop = 1.0 - surface.skinWeight;
      float2 point = float2(1.5, 0.8) * rotatePoint(surface.position, float2(0.8, -0.6));
      float3 swell = computeRipples(point + 0.12 * surface.smoothTone + 3.0, driftPhase);
      float3 normal = perturbNormal(surface.normal, backdrop * (0.58 * swell.yz - 0.4 * surface.normal.xy));
      float lustre = sampleStudio(normal, lightDirection, 0.2);
      float gleam = computeSpecular(normal, lightDirection, 0.17);
      float grazing = smoothstep(0.12, 0.6, computeGrazing(normal));

      // Skin stays at the pink end of the range, because mint on skin looks ill.
      float layer = computeWave(huePhase + 0.8 * normal.x + 0.5 * normal.y + 0.2 * swell.x);
      float thicknessNm = mix(PINK_THICKNESS_NM, MINT_THICKNESS_NM, layer * (0.7 + 0.3 * backdrop));
      // Scattering between the many layers dilutes the interference colour to a pastel.
      float3 orient = float3(0.77, 0.72, 0.8) + float3(0.27, 0.33, 0.22) * sampleThinFilm(thicknessNm, 1.0);

      // Skin keeps its tone and is softened. Everything else that is not dark turns to milky shell.
      float3 shell = mix(orient * mix(SHADE_COLOR, float3(1.14), lustre), SHELL_COLOR, smoothstep(0.5, 1.0, lustre));
      Material material = mixMaterials(
        paintSurface(surface, surface.color * float3(0.96, 0.94, 0.97), 1.0 - 0.3 * surface.tone * surface.faceWeight),
        paintSurface(surface, shell * smoothstep(-0.15, 0.92, surface.tone), 0.75),
        0.96 * backdrop * smoothstep(0.2, 0.75, surface.tone));

      float reflectance = smoothstep(0.03, mix(0.6, 0.95, backdrop), surface.tone);
      float sheen = 0.5 * surface.highlight + 0.36 * surface.skinWeight * grazing
        + 0.36 * surface.faceWeight * sqrt(gleam);
      material = addLight(material, reflectance * sheen * orient * orient * orient);
      return addLight(material, 0.45 * reflectance * gleam * surface.faceWeight * SHELL_COLOR);
    }
  `,
};
