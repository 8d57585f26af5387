import type { LookDefinition } from './lookDefinition';

/** A clear laminate with an embossed grating, whose first order sweeps over the picture. */
export const rainbowSheen: LookDefinition = {
  id: 'rainbow-sheen',
  name: 'Rainbow Sheen',
  baseSaturation: 1,
  shading: `
    const float2 GRATING_DIRECTION = float2(0.72, -0.694);

    Material shadeSurface(Surface surface) {
      float2 point = rotatePoint(surface.position, GRATING_DIRECTION);
      float2 slope = rotatePoint(surface.normal.xy, GRATING_DIRECTION);
      // The sheet is slightly bowed, so the band curves and fans out.
      float bow = 0.11 * computeWave(0.55 * point.y + 0.3 * point.x + 0.1 * drift.x + 0.1);
      float sweep = 0.6 * point.x * (1.0 + 0.35 * point.y) + bow + 0.05 * drift.y;
      float angle = sweep + huePhase + 0.2 * slope.x;
      float offset = fract(angle + 0.5) - 0.5;
      float band = computeBump(offset / 0.5);

      // The embossing varies across the grating, which breaks the band into streaks.
      float streaks = computeWave(5.0 * sweep) * (0.55 + 0.45 * computeWave(17.0 * sweep + 0.4 * point.y));
      float3 spectrum = sampleRainbow(0.6 + 2.0 * angle + 0.1 * streaks + 0.1 * surface.highlight);
      spectrum = protectSkin(spectrum, 0.4 + 0.6 * surface.skinWeight);
      float glare = computeBump((offset + 0.11) / 0.05) + 0.6 * computeBump((offset - 0.17) / 0.022);

      float reflectance = smoothstep(0.02, 0.55, surface.tone);
      float sheet = reflectance * (1.0 - 0.88 * surface.skinWeight);
      float coverage = sheet * (0.25 + 0.75 * band);
      // Diffracted light replaces the picture's own colour, which would make the spectrum muddy.
      float3 diffracted = smoothstep(-0.1, 0.85, surface.tone) * mix(spectrum, float3(1), 0.24);
      Material material = mixMaterials(
        createMaterial(float3(1)), paintSurface(surface, diffracted, 0.9), coverage * (0.56 + 0.4 * streaks));
      float3 reflected = 0.2 * coverage * streaks * spectrum + 0.62 * sheet * glare;
      material = addLight(material, reflected * surface.tone);

      // On the subject, the spectrum rides on highlights and on slopes that face the light.
      float3 glint = protectSkin(sampleRainbow(0.7 + 2.0 * angle + 0.9 * slope.y + 0.3 * slope.x), surface.skinWeight);
      float gloss = 0.9 * surface.highlight
        + 0.62 * surface.faceWeight * computeSpecular(surface.normal, lightDirection, 0.26)
        + 0.45 * smoothstep(0.15, 0.6, computeGrazing(surface.normal));
      gloss = min(gloss, 1.0) * reflectance * (0.45 + 0.55 * band);
      material.gain *= 1.0 - 0.5 * gloss * (1.0 - glint);
      return addLight(material, 0.75 * gloss * glint * sqrt(surface.tone));
    }
  `,
};
