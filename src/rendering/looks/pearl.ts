import type { LookDefinition } from './lookDefinition';
import { SUBJECT_MODEL_SKSL } from '../shaders/subjectModel';

/** Translucent nacre: a soft lustre, with second-order interference colours at grazing angles. */
export const pearl: LookDefinition = {
  id: 'pearl',
  name: 'Pearl',
  baseSaturation: 1,
  shading: `
    ${SUBJECT_MODEL_SKSL}
    // A film is pink near the lower thickness and mint near the upper.
    const float PINK_THICKNESS_NM = 575.0;
    const float MINT_THICKNESS_NM = 685.0;
    const float3 SHELL_COLOR = float3(1.0, 0.97, 0.95);
    const float3 SHADE_COLOR = float3(0.74, 0.72, 0.82);
    const float3 BLUSH_COLOR = float3(1.0, 0.66, 0.78);

    // A dim picture gets less lustre, which would otherwise outshine the skin.
    float getLustreGain() {
      return min(1.2 - 0.1 * exposureGain, 1.0);
    }

    // The inside of a shell: rounded ribs fan out from a hinge below the picture, and a band of
    // lustre crosses them.
    float3 shadeShell(float2 position, float relief) {
      float2 ray = position - float2(0.05 * drift.x, halfExtent.y + 0.2);
      float radius = length(ray);
      float ribPhase = 4.2 * ray.x / (radius + 0.1) + 0.75 * computeWave(0.62 * radius + 0.25 * ray.x + 0.06 * drift.y);
      float ribOffset = 2.0 * fract(ribPhase) - 1.0;
      // A parabola, whose slope returns to 0 in the narrow groove between two ribs.
      float ribHeight = relief * (0.33 - ribOffset * ribOffset);
      float ribSlope = relief * ribOffset * (1.0 - smoothstep(0.72, 1.0, abs(ribOffset)));
      float sweep = 1.5 * radius - 0.4 * ribHeight + 0.45 * ray.x - 0.6 * (tilt.x + tilt.y);
      float crest = mix(0.45, computeBump((ribOffset - 0.5 * lightDirection.x) / 0.5), relief);
      float lustre = (0.25 + 0.75 * computeWave(sweep)) * crest;

      float layer = computeWave(huePhase + 0.8 * sweep + 0.14 * ribSlope);
      float3 film = mix(sampleThinFilm(PINK_THICKNESS_NM, 1.0), sampleThinFilm(MINT_THICKNESS_NM, 1.0), layer * layer);
      // Scattering between the many layers dilutes the interference colour to a pastel.
      float3 orient = 0.22 * (1.0 - lustre) * (film - computeLuminance(film));
      float diffuse = 0.62 + 0.42 * ribHeight + 0.6 * ribSlope * lightDirection.x;
      return mix(SHADE_COLOR, SHELL_COLOR, diffuse) + orient + 0.2 * lustre * lustre;
    }

    // Skin keeps its tone. It is softened, and wears the lustre as highlighter.
    Material shadeSkin(Surface surface, float2 slope) {
      float evenness = surface.faceWeight * computeBump((surface.tone - surface.smoothTone) / 0.18);
      float smoothing = mix(1.0, (surface.smoothTone + 0.02) / (surface.tone + 0.02), 0.55 * surface.tone * evenness);
      Material material = paintSurface(surface, smoothing * surface.color * float3(1.02, 0.97, 0.98), 1.0 - 0.5 * evenness);
      float reflectance = smoothstep(0.1, 0.75, surface.tone) * getLustreGain();
      float gleam = surface.faceWeight * computeSpecular(surface.normal, lightDirection, 0.27);
      float lustre = gleam * (0.42 + 0.4 * surface.highlight) + 0.3 * surface.highlight * surface.highlight;
      float3 rimColor = mix(BLUSH_COLOR, float3(0.82, 0.76, 1.0), computeWave(huePhase + 0.4 * slope.x + 0.75));
      material = addLight(material, 0.5 * reflectance * smoothstep(0.1, 0.5, slope.x * slope.x) * rimColor);
      return addLight(material, reflectance * lustre * mix(BLUSH_COLOR, SHELL_COLOR, saturate(0.3 + 1.3 * lustre)));
    }

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      float3 shell = shadeShell(surface.position + 0.02 * surface.normal.xy, 1.0 - 0.8 * (1.0 - subject.backdropWeight));
      float border = smoothstep(0.45, 1.3, computeFrameRadius(surface.position)) * (1.0 - 0.6 * (1.0 - subject.backdropWeight));

      // The backdrop turns to shell. The subject keeps its shading, and hands and fur their colour.
      float skinLikelihood = surfaceMap.eval(surface.position).a;
      float paleness = smoothstep(0.2, mix(0.7, 0.85, (1.0 - subject.backdropWeight)), surface.tone);
      float coverage = paleness * mix(0.96 - 0.25 * skinLikelihood, 0.8 - 0.65 * skinLikelihood, (1.0 - subject.backdropWeight));
      float brightness = smoothstep(-0.2, mix(0.8, 0.9, (1.0 - subject.backdropWeight)), surface.tone);
      float3 shadowTint = mix(float3(0.95, 0.8, 1.1), float3(1), brightness);
      Material painted = paintSurface(surface, getLustreGain() * brightness * shadowTint * shell, 0.8);
      Material material = mixMaterials(createMaterial(float3(1)), painted, coverage * (1.0 - 0.8 * subject.hairWeight));
      float veil = (1.0 - paleness) * (0.04 + 0.55 * border) * getLustreGain();
      material = addLight(material, (veil + 0.3 * surface.highlight * surface.tone) * shell * shell * shell * shadowTint);
      return mixMaterials(material, shadeSkin(surface, subject.slope), subject.skinWeight);
    }
  `,
};
