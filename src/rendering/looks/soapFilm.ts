import type { LookDefinition } from './lookDefinition';
import { SUBJECT_LIGHTING_SKSL } from '../shaders/subjectLighting';

/** The picture inside a soap bubble, whose wall drains into bands that convection curls. */
export const soapFilm: LookDefinition = {
  id: 'soap-film',
  name: 'Soap Film',
  baseSaturation: 1,
  pattern: {
    pixelsPerUnit: 256,
    filter: 'linear',
    sksl: `
      // The height by which convection has moved the film.
      float4 bakePattern(float2 position) {
        float2 point = 9.0 * position + 20.0;
        return float4(0.5 + 0.42 * (advectPoint(point, 1.0).y - point.y));
      }
    `,
  },
  shading: `
    ${SUBJECT_LIGHTING_SKSL}
    const float3 SKY_COLOR = float3(0.62, 0.82, 1.0);
    const float3 PINK = float3(1.0, 0.74, 0.76);

    float3 computeFilmColor(float level) {
      return mix(sampleThinFilm(mix(225.0, 600.0, abs(2.0 * fract(level) - 1.0)), 1.0), float3(1.1), 0.22);
    }

    // A sphere mirrors a window twice: in its near wall, and inverted in its far wall.
    float computeWindow(float2 point) {
      float2 offset = rotatePoint(point, computeDirection(0.31 - 0.12 * tilt.x + 0.01 * drift.y));
      float2 polar = float2(length(offset) - 0.83, abs(offset.y) - 0.1);
      return computeSoftbox(polar, float2(0.035, 0.07), 0.025) * (0.75 + 0.25 * offset.x);
    }

    Material addBubble(Material material, Surface surface, Subject subject, float backdrop, float2 center, float radius) {
      float2 point = (surface.position - center) / radius;
      float sine = length(point);
      if (sine >= 1.0) return material;
      float wallDistance = (1.0 - sine) * radius;
      float cosine = sqrt(saturate(1.0 - sine * sine));
      // Stereographic coordinates crowd the swirls toward the rim.
      float2 wall = point / (1.0 + 0.7 * cosine);
      float swirl = samplePattern((0.1 + 0.44 * radius) * wall + 0.025 * drift).r;
      float level = (0.4 + 1.5 * radius) * wall.y - 0.25 * cosine + 0.55 * swirl
        + 0.12 * surface.smoothTone + huePhase - driftPhase;
      float3 film = protectSkin(computeFilmColor(level), 0.5);

      // The wall is clear where it faces the viewer. Toward its rim it shows even against black.
      float visibility = smoothstep(0.0, 0.008, wallDistance) * subject.foregroundWeight;
      float fresnel = smoothstep(0.4, 0.97, max(sine, 0.85 * abs(surface.position.x) / halfExtent.x));
      float backlight = mix(backdrop, 1.0, 0.6 * smoothstep(0.72, 1.0, sine) * (1.0 - 0.4 * subject.clothingWeight));
      film *= mix(film, float3(1), backdrop) * (0.9 + 0.12 * surface.tone);
      Material reflection = paintSurface(surface, film, 0.6 * surface.tone);
      material = mixMaterials(material, reflection, visibility * backlight * (0.25 + 0.7 * fresnel));
      float glare = 0.9 * computeWindow(point) * backlight + 0.8 * computeBump(wallDistance / 0.018);
      return addLight(material, float3(visibility * glare));
    }

    Material shadeSurface(Surface surface) {
      Subject subject = findSubject(surface);
      surface.tone = subject.filledTone;
      float backdrop = subject.coverage * smoothstep(0.1, 0.7, surface.tone);
      Material material = mixMaterials(
        lightSubject(surface, subject, PINK, SKY_COLOR),
        paintSurface(surface, SKY_COLOR * (0.25 + 0.85 * surface.tone), 0.9),
        0.75 * backdrop * surface.tone);

      float cornerDistance = length(halfExtent);
      float2 lowerCenter = float2(-0.72, 0.8) * halfExtent + 0.015 * drift.yx;
      float2 upperCenter = float2(0.78, -0.82) * halfExtent - 0.015 * drift;
      material = addBubble(material, surface, subject, backdrop, 0.008 * drift, 0.22 + 0.5 * cornerDistance);
      material = addBubble(material, surface, subject, backdrop, lowerCenter, 0.25 * cornerDistance);
      return addBubble(material, surface, subject, backdrop, upperCenter, 0.18 * cornerDistance);
    }
  `,
};
