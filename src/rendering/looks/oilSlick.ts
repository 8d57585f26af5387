import type { LookDefinition } from './lookDefinition';
import { SUBJECT_LIGHTING_SKSL } from '../shaders/subjectLighting';

/** Folds of wet black oil. Each interference colour is a contour of the film's thickness. */
export const oilSlick: LookDefinition = {
  id: 'oil-slick',
  name: 'Oil Slick',
  baseSaturation: 1,
  pattern: {
    pixelsPerUnit: 256,
    filter: 'linear',
    sksl: `
      float computeFoldPhase(float2 position) {
        float2 point = advectPoint(3.3 * position + float2(14.0, 3.5), 0.6);
        return dot(point, float2(0.4, 0.56));
      }

      // The phase of the folds as a vector, which can be filtered, and its compressed gradient.
      float4 bakePattern(float2 position) {
        const float2 STEP = float2(0.004, 0);
        float phase = computeFoldPhase(position);
        float2 rise = float2(computeFoldPhase(position + STEP), computeFoldPhase(position + STEP.yx)) - phase;
        return 0.5 + 0.5 * float4(computeDirection(phase), rise / (length(rise) + 0.01));
      }
    `,
  },
  shading: `
    ${SUBJECT_LIGHTING_SKSL}
    const float3 GOLD = float3(1.0, 0.62, 0.35);
    const float3 TEAL = float3(0.3, 0.8, 1.0);
    const float3 SKY_COLOR = float3(0.8, 0.88, 1.0);
    const float3 CLOTHING_COLOR = float3(0.04, 0.1, 0.3);
    const float3 MEAN_FILM_COLOR = float3(0.35, 0.55, 0.7);

    float3 computeOilColor(Surface surface, float3 swell) {
      float4 flow = 2.0 * samplePattern(0.92 * surface.position + 0.014 * swell.yz) - 1.0;
      // Tone counts as height, so the folds break at outlines and wrap around forms.
      float foldShift = 0.45 * surface.smoothTone + 0.2 * (tilt.x + tilt.y);
      float2 fold = rotatePoint(flow.xy, computeDirection(foldShift));
      float2 slope = 0.9 * fold.y * flow.zw + 0.14 * swell.yz + 0.3 * surface.normal.xy;
      float facing = dot(slope, normalizeSafely(lightDirection.xy + float2(0, -1.1)));

      float thicknessNm = 235.0 + dot(fold, float2(165, 75)) + 85.0 * swell.x
        + 110.0 * computeWave(huePhase + 0.25 + 0.15 * swell.y);
      // Where the folds crowd together, their contours are narrower than a texel and would alias.
      float crowding = smoothstep(0.6, 0.86, length(flow.zw));
      float3 film = mix(sampleThinFilm(thicknessNm, 1.0), MEAN_FILM_COLOR, 0.8 * crowding);
      film = mix(film * film, film, 0.6) * float3(0.95, 0.76, 0.84) + float3(0.03, 0.1, 0.17);
      film *= smoothstep(-1.0, -0.45, fold.x) * smoothstep(90.0, 175.0, thicknessNm);

      // Oil is black, and shows its film only where it mirrors the sky.
      float skylight = smoothstep(-0.95, 0.4, facing) * (0.88 + 0.28 * swell.z);
      float glint = computeBump((facing - 0.44 - 0.08 * lightDirection.y) / (0.09 + 0.25 * crowding));
      float gloss = (0.8 - 0.35 * crowding) * glint * smoothstep(0.0, 0.7, fold.x)
        + 0.14 * computeBump((facing + 0.5) / 0.2) * smoothstep(-0.6, 0.4, -fold.x)
        + 0.2 * surface.highlight * surface.highlight;
      return (film * skylight + gloss * SKY_COLOR) * smoothstep(-0.1, 0.72, surface.tone);
    }

    Material shadeSubject(Surface surface, Subject subject, float3 swell) {
      Material skin = lightSubject(surface, subject, GOLD, TEAL);
      float wetness = surface.faceWeight * surface.highlight * computeSpecular(surface.normal, lightDirection, 0.3);

      float filmPhase = huePhase + 0.2 * swell.x + 0.5 * surface.position.x
        + (1.0 - 0.7 * subject.clothingWeight) * (1.3 * surface.smoothTone + dot(surface.normal.xy, float2(0.8)));
      float3 film = sampleThinFilm(mix(345.0, 470.0, abs(2.0 * fract(filmPhase) - 1.0)), 1.0);
      film = mix(surface.tone * film, 0.5 * film * MEAN_FILM_COLOR + CLOTHING_COLOR, subject.clothingWeight);
      return coatSubject(addLight(skin, 0.5 * wetness * wetness * SKY_COLOR), surface, subject, film);
    }

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      surface.tone = subject.filledTone;
      float3 swell = computeRipples(1.1 * surface.position + 2.0, driftPhase);
      Material oil = paintSurface(surface, computeOilColor(surface, swell), 0.85 * sqrt(surface.tone));
      return mixMaterials(shadeSubject(surface, subject, swell), oil, subject.coverage);
    }
  `,
};
