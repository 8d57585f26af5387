import type { LookDefinition } from './lookDefinition';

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
        float2 point = 5.0 * position + 20.0;
        return float4(0.5 + 0.45 * (advectPoint(point, 1.1).y - point.y));
      }
    `,
  },
  shading: `
    float3 computeFilmColor(float level) {
      return mix(sampleThinFilm(mix(225.0, 600.0, abs(2.0 * fract(level) - 1.0)), 1.0), float3(1.1), 0.22);
    }

    // A sphere mirrors a window twice: in its near wall, and inverted in its far wall.
    float computeWindow(float2 point) {
      float2 offset = rotatePoint(point, computeDirection(0.31 - 0.12 * tilt.x + 0.01 * drift.y));
      float2 polar = float2(length(offset) - 0.83, abs(offset.y) - 0.1);
      return computeSoftbox(polar, float2(0.035, 0.07), 0.025) * (0.75 + 0.25 * offset.x);
    }

    Material addBubble(Material material, Surface surface, float2 center, float radius) {
      float2 point = (surface.position - center) / radius;
      float sine = length(point);
      float wallDistance = (1.0 - sine) * radius;
      float cosine = sqrt(saturate(1.0 - sine * sine));
      // Stereographic coordinates crowd the swirls toward the rim.
      float2 wall = point / (1.0 + 0.7 * cosine);
      float swirl = samplePattern(0.56 * sqrt(radius) * wall + 0.025 * drift).r;
      float level = 0.9 * wall.y - 0.35 * cosine + 0.62 * swirl + 0.12 * surface.smoothTone + huePhase - driftPhase;
      float3 film = protectSkin(computeFilmColor(level), 0.5);

      float visibility = smoothstep(0.0, 0.008, wallDistance) * (1.0 - surface.skinWeight);
      float fresnel = smoothstep(0.3, 0.95, sine);
      float backlight = mix(smoothstep(0.1, 0.75, surface.tone), 1.0, 0.6 * fresnel * fresnel * fresnel);
      Material reflection = paintSurface(surface, film * (0.8 + 0.28 * surface.tone), 0.6 * surface.tone);
      material = mixMaterials(material, reflection, visibility * backlight * (0.25 + 0.67 * fresnel));
      float glare = 0.9 * computeWindow(point) * backlight + 0.8 * computeBump(wallDistance / 0.018);
      return addLight(material, float3(visibility * glare));
    }

    Material shadeSurface(Surface surface) {
      float skinAngle = computeWave(huePhase + 0.9 * surface.normal.y);
      float3 sheenColor = sqrt(sampleThinFilm(mix(350.0, 440.0, skinAngle), 1.0));
      Material material = createClearCoat(surface, sheenColor, sheenColor, 0.14);
      float daylight = (1.0 - surface.skinWeight) * smoothstep(0.35, 0.9, surface.tone);
      material = addLight(material, daylight * float3(0.36, 0.46, 0.56));

      float cornerDistance = length(halfExtent);
      material = addBubble(material, surface, 0.008 * drift, 0.78 * cornerDistance);
      material = addBubble(material, surface, float2(-0.72, 0.8) * halfExtent + 0.015 * drift.yx, 0.25 * cornerDistance);
      return addBubble(material, surface, float2(0.78, -0.82) * halfExtent - 0.015 * drift, 0.18 * cornerDistance);
    }
  `,
};
