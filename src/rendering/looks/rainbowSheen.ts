import type { LookDefinition } from './lookDefinition';
import { SUBJECT_MODEL_SKSL } from '../shaders/subjectModel';

const GRATING_SKSL = 'const float2 GRATING_DIRECTION = float2(0.72, -0.694);';

/** A clear, draped laminate with an embossed grating, whose first order sweeps over the picture. */
export const rainbowSheen: LookDefinition = {
  id: 'rainbow-sheen',
  name: 'Rainbow Sheen',
  baseSaturation: 1,
  pattern: {
    pixelsPerUnit: 240,
    filter: 'linear',
    sksl: `
      ${GRATING_SKSL}

      // The slope across a rounded crease, which lies where the noise crosses its mean.
      float computeCrease(float2 point, float roundness) {
        float3 noise = computeNoiseWithGradient(point);
        float offset = noise.x - 0.5;
        return noise.y * offset * inversesqrt(offset * offset + roundness * roundness);
      }

      float computeSlope(float2 point) {
        return 0.62 * computeCrease(rotatePoint(point * float2(4.2, 0.9), float2(0.94, 0.342)) + 11.0, 0.08)
          + 0.3 * computeCrease(rotatePoint(point * float2(7.5, 1.7), float2(0.91, -0.415)) + 3.0, 0.16);
      }

      // The slope of the sheet in r, a slow variation along its creases in g, and its curvature in b.
      float4 bakePattern(float2 position) {
        float2 point = rotatePoint(position, GRATING_DIRECTION);
        float bow = computeNoise(1.7 * position + 4.0);
        point.x += 0.2 * bow + 0.1 * point.y * point.y;
        float curvature = computeSlope(point + float2(0.015, 0)) - computeSlope(point - float2(0.015, 0));
        return float4(0.5 + 0.4 * computeSlope(point), bow, smoothstep(0.0, 0.4, abs(curvature)), 1);
      }
    `,
  },
  shading: `
    ${SUBJECT_MODEL_SKSL}
    ${GRATING_SKSL}

    Material shadeSheet(Surface surface, float sweep, Subject subject) {
      float opacity = (1.0 - subject.skinWeight) * (1.0 - 0.85 * subject.hairWeight);
      float4 pattern = samplePattern(0.94 * surface.position + 0.012 * drift + 0.03 * (surface.smoothTone - 0.5));
      float slope = 2.5 * (pattern.r - 0.5);
      float angle = sweep + 0.17 * slope;
      float offset = fract(angle + 0.5) - 0.5;
      float band = smoothstep(0.0, 0.7, computeBump(offset / 0.5));
      float3 spectrum = protectSkin(sampleRainbow(0.6 + 3.0 * angle), 0.6);

      // Diffracted light replaces the picture's own colour, which would make the spectrum muddy.
      float facing = slope - 0.13 * (lightDirection.x + lightDirection.y) + 0.7 * (pattern.g - 0.56);
      float relief = 0.74 + 0.34 * smoothstep(-0.7, 0.1, facing);
      float3 diffracted = relief * smoothstep(-0.1, 0.8, surface.tone) * mix(float3(0.9, 0.92, 1.0), spectrum, 0.36 + 0.4 * band);
      float coverage = opacity * smoothstep(0.02, 0.6, surface.tone) * (0.68 + 0.27 * band) * (1.0 - 0.55 * (1.0 - subject.backdropWeight));
      Material material = mixMaterials(createMaterial(float3(1)), paintSurface(surface, diffracted, 0.9), coverage);

      // The clear top coat reflects the lamp, over shadows too.
      float glare = smoothstep(0.14, 0.22, facing) * computeBump((facing - 0.18) / 0.26);
      float bloom = computeBump((facing - 0.2) / 0.45);
      float3 reflected = 0.95 * glare * mix(spectrum, float3(1), 0.3 + 0.7 * surface.tone) + 0.35 * bloom * spectrum;
      // Dim yellow and green look muddy, so the light turns violet over shadows.
      reflected = mix(reflected.ggg * float3(0.15, 0.1, 0.6) + 0.6 * reflected, reflected, surface.tone);
      return addLight(material, opacity * mix(0.08 + 0.55 * pattern.b, 1.0, surface.tone * surface.tone) * (0.75 + 0.25 * band) * (1.0 - 0.4 * (1.0 - subject.backdropWeight)) * reflected);
    }

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      float2 slope = rotatePoint(surface.normal.xy, GRATING_DIRECTION);
      float sweep = 0.52 * rotatePoint(surface.position, GRATING_DIRECTION).x + huePhase + 0.04 * drift.y;
      Material material = shadeSheet(surface, sweep + 0.05 * slope.x, subject);

      // On the subject, the spectrum rides on highlights and on the outline of the face.
      float gleam = surface.faceWeight * computeSpecular(surface.normal, lightDirection, 0.3);
      float rim = surface.faceWeight * smoothstep(0.14, 0.45, surface.normal.x * surface.normal.x);
      float gloss = min(0.45 * surface.highlight + 0.6 * gleam + 0.55 * rim, 0.8) * smoothstep(0.15, 0.8, surface.tone);
      // Colour along a jaw would read as stubble.
      gloss *= 1.0 - 0.85 * surface.faceWeight * smoothstep(0.1, 0.35, surface.normal.y);
      float3 glint = protectSkin(sampleRainbow(0.8 + 3.0 * sweep + 0.75 * slope.x), subject.skinWeight);
      // Aqua over light skin adds up to grey, so it becomes lavender there.
      glint.rg += subject.skinWeight * max(0.8 - glint.r, 0.0) * float2(1.25, -0.35) * surface.luminance;
      float brightness = min(0.4 + 0.6 * getMaxChannel(surface.color) + 0.3 * gloss, 1.05);
      return mixMaterials(material, paintSurface(surface, brightness * mix(glint, float3(1), 0.34), 1.0), gloss);
    }
  `,
};
