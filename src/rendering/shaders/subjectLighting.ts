import { SUBJECT_MODEL_SKSL } from './subjectModel';

/** `SUBJECT_MODEL_SKSL`, and how a material lights the subject. For `shading` only. */
export const SUBJECT_LIGHTING_SKSL = `
  ${SUBJECT_MODEL_SKSL}

  // The key light, held near the front, so that a steep tilt does not leave a material unlit.
  float3 computeFrontLight() {
    return normalizeSafely(lightDirection + float3(-0.16, -0.2, 0.6));
  }

  // 1 along the left and right outline. On a head, position and normal must agree: the normal alone
  // would put a patch of light in the middle of a turned cheek.
  float computeRimWeight(Subject subject) {
    float2 point = subject.head.point;
    float halfWidth = mix(0.42, 0.3, smoothstep(0.1, 0.55, point.y));
    // A turned face extends further on the side that it faces.
    halfWidth += 1.3 * max(-sign(point.x) * subject.head.neckOffset, 0.0);
    float side = mix(1.5 * subject.slope.x, clamp(point.x / halfWidth, -1.1, 1.1), computeHeadProximity(subject.head, 1.2, 2.0));
    return smoothstep(0.15, 0.62, (side - 0.1 * tilt.x) * subject.slope.x);
  }

  // The subject in its own colours, between keyColor on the left and rimColor on the right. Clothes
  // take the colours fully. Skin mostly gains light, since a tint that darkens it looks like a bruise.
  Material lightSubject(Surface surface, Subject subject, float3 keyColor, float3 rimColor) {
    float across = mix(subject.slope.x, surface.position.x + surface.normal.x, subject.clothingWeight);
    float3 light = mix(keyColor, rimColor, smoothstep(-0.35, 0.45, across));
    // A warm base keeps skin from turning grey under a cool rim.
    float3 gain = mix(float3(1.03, 0.98, 0.95), light, 0.08 + 0.62 * subject.clothingWeight + 0.2 * subject.sceneWeight);
    float rim = computeRimWeight(subject) * (1.0 - max(subject.backdropWeight, subject.clothingWeight));
    float gleam = surface.faceWeight * computeSpecular(surface.normal, lightDirection, 0.22);
    float sheen = 0.3 * surface.highlight * surface.highlight + gleam * (0.2 + 0.4 * surface.highlight);
    // Reflections scale with the picture's own brightness, so dark skin does not turn ashen.
    float reflectance = smoothstep(0.05, 0.7, surface.tone) * min(0.55 + surface.luminance, 1.0);
    float3 sheenColor = mix(light, float3(1.0, 0.86, 0.74), 0.6 * subject.skinWeight);
    // Weak blue light on skin adds up to grey, so a cool rim is narrow, saturated and opaque.
    float coolness = saturate(2.5 * (light.b - light.r));
    float3 rimLight = reflectance * rim * mix(0.55 * light, rim * rim * rim * light * light * float3(0.7, 0.7, 0.8), coolness);
    gain *= 1.0 - 0.6 * coolness * (rimLight.b - rimLight.r);
    return addLight(createMaterial(gain), rimLight + reflectance * sheen * sheenColor);
  }

  // About 1 on flat, pale cloth. It deepens the picture's folds, and a lustre crosses them with tilt.
  float computeSatinLight(Surface surface) {
    float folds = dot(surface.normal.xy, lightDirection.xy - 0.9) + 6.0 * surface.luminance * (surface.tone - surface.smoothTone);
    float lustre = computeWave(dot(surface.position, float2(1.1, 0.5)) - 0.5 * lightDirection.x + 2.0 * surface.smoothTone);
    return 0.48 + 0.3 * surface.luminance + 0.36 * lustre + clamp(folds, -0.45, 0.45);
  }

  // Makes clothes, and a subject without a face, from a satin of this color under the picture's own
  // shading. It spares skin colours, which may be an arm, vivid objects, which would turn muddy, and
  // dark or coloured clothes, which already stand out.
  Material coatSubject(Material material, Surface surface, Subject subject, float3 color) {
    // skinWeight is blurred, so alone it would spare a pale line along the collar.
    float skinLikelihood = smoothstep(0.06, 0.15, min(surface.skinWeight, 1.5 * exposureGain * (surface.color.r - surface.color.b)));
    float saturation = computeChroma(surface.color) / (getMaxChannel(surface.color) + 0.1);
    float paleness = smoothstep(0.2, 0.55, surface.tone) * saturate(2.4 - 7.0 * saturation);
    float opacity = subject.clothingWeight * paleness * (0.9 - 0.8 * skinLikelihood)
      + subject.sceneWeight * (1.0 - computeVividness(surface)) * (0.85 - 0.3 * skinLikelihood);
    float brightness = surface.tone * mix(0.3 + 0.85 * surface.tone, computeSatinLight(surface), subject.clothingWeight);
    float3 satin = brightness * mix(color, float3(1), 0.5 * surface.highlight * surface.tone * surface.tone);
    return mixMaterials(material, paintSurface(surface, satin, 0.95), opacity);
  }

  // The subject cast in polished metal, from 0 to about 1: a key light, a dark core shadow and a rim
  // light. Its own local contrast is raised, so that the likeness survives.
  float computeCastBrightness(Surface surface, Subject subject) {
    float3 light = computeFrontLight();
    float core = computeBump((length(surface.normal.xy - 0.3 * light.xy) - 0.56) / 0.24);
    float key = 0.2 * computeSpecular(surface.normal, light, 0.5);
    float gleam = 0.3 * surface.faceWeight * computeSpecular(surface.normal, light, 0.22);
    float contrast = (surface.tone + 0.02) / (surface.smoothTone + 0.02);
    // Luminance is not compressed like tone, so dark skin becomes dark metal.
    float skinExposure = min(0.2 * surface.tone + 1.35 * surface.luminance * sqrt(exposureGain), 1.05);
    float objectExposure = surface.tone * surface.tone * mix(1.2, 1.25 * computeSatinLight(surface), subject.clothingWeight);
    float exposure = mix(objectExposure, skinExposure, subject.skinWeight);
    exposure *= min(contrast * sqrt(contrast), 1.25);
    return exposure * (0.46 - 0.18 * core + key + 0.25 * subject.skinWeight * computeRimWeight(subject))
      + (gleam + 0.16 * surface.highlight) * surface.tone;
  }
`;
