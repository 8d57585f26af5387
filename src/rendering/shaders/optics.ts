import {
  FILM_REFRACTIVE_INDEX,
  MAX_FILM_THICKNESS_NM,
  MAX_OXIDE_THICKNESS_NM,
  OXIDE_REFRACTIVE_INDEX,
  SPECTRAL_TABLE_SIZE,
} from '../spectralTable';

/** The optics that all looks share. The viewer looks along -z, so `normal.z` is the view cosine. */
export const OPTICS_SKSL = `
  float3 sampleSpectralRow(float row, float fraction) {
    float column = saturate(fraction) * float(${SPECTRAL_TABLE_SIZE.width - 1});
    return spectralMap.eval(float2(column, row) + 0.5).rgb;
  }

  // Snell's law: the cosine of the refracted ray, which scales the path difference in a film.
  float computeRefractedCosine(float viewCosine, float refractiveIndex) {
    return sqrt(1.0 - saturate(1.0 - viewCosine * viewCosine) / (refractiveIndex * refractiveIndex));
  }

  // A water film in air. Belcour and Barla, "A Practical Extension to Microfacet Theory for the
  // Modeling of Varying Iridescence" (2017), explain why RGB needs the spectral integral.
  float3 sampleThinFilm(float thicknessNm, float viewCosine) {
    float pathNm = thicknessNm * computeRefractedCosine(viewCosine, ${FILM_REFRACTIVE_INDEX});
    return sampleSpectralRow(0.0, pathNm / float(${MAX_FILM_THICKNESS_NM}));
  }

  float3 sampleMetalOxide(float thicknessNm, float viewCosine) {
    float pathNm = thicknessNm * computeRefractedCosine(viewCosine, ${OXIDE_REFRACTIVE_INDEX});
    return sampleSpectralRow(1.0, pathNm / float(${MAX_OXIDE_THICKNESS_NM}));
  }

  // The spectrum of a broad light source, closed into a cycle: red 0, green 1/3, blue 2/3.
  float3 sampleRainbow(float turns) {
    float3 ramp = abs(2.0 * fract(turns - float3(0.0, 0.345, 0.655)) - 1.0);
    // The overlapping responses add in linear light, which keeps the brightness even.
    return sqrt(0.04 + 0.96 * smoothstep(0.2, 0.9, ramp));
  }

  float3 computeHalfVector(float3 light) {
    return normalizeSafely(light + float3(0, 0, 1));
  }

  // The squared sine of the view angle: a wider rim than Fresnel's, for the shallow image normals.
  float computeGrazing(float3 normal) {
    return saturate(dot(normal.xy, normal.xy));
  }

  // GGX scaled to a peak of 1. Walter et al., "Microfacet Models for Refraction through Rough
  // Surfaces" (2007). The lower bound on roughness keeps the denominator positive.
  float computeSpecular(float3 normal, float3 light, float roughness) {
    float cosine = saturate(dot(normal, computeHalfVector(light)));
    float variance = max(roughness * roughness, 1e-4);
    float lobe = variance / mix(1.0, variance, cosine * cosine);
    return lobe * lobe;
  }

  // A highlight stretched across fibres that run along grain, with a peak of 1. Ward, "Measuring
  // and Modeling Anisotropic Reflection" (1992). roughness is (along, across) the grain.
  float computeAnisotropicSpecular(float3 normal, float3 light, float2 grain, float2 roughness) {
    float3 halfVector = computeHalfVector(light);
    float3 bitangent = normalizeSafely(cross(normal, float3(grain, 0)));
    float2 slope = float2(dot(halfVector, cross(bitangent, normal)), dot(halfVector, bitangent));
    slope /= max(roughness, 0.01);
    return exp(-2.0 * dot(slope, slope) / max(1.0 + dot(halfVector, normal), 0.01));
  }

  // Adds the slope of a pattern to a normal.
  float3 perturbNormal(float3 normal, float2 slope) {
    return normalizeSafely(float3(normal.xy + slope, normal.z));
  }

  float computeSoftbox(float2 offset, float2 halfSize, float softness) {
    return 1.0 - smoothstep(0.0, softness, length(max(abs(offset) - halfSize, 0.0)));
  }

  // What a mirror shows of a studio, from 0 to 1: a softbox in a lit dome, a dark horizon and a ring
  // of fill light. Blinn and Newell, "Texture and Reflection in Computer Generated Images" (1976).
  float sampleStudio(float3 normal, float3 light, float roughness) {
    float2 offset = normal.xy - 0.42 * light.xy;
    float radius = length(offset * float2(0.9, 1.05));
    // The dome is brightest just above the horizon, and that hard step is what reads as polished.
    float dome = mix(0.44, 1.0, smoothstep(0.2, 0.48, radius)) - 0.35 * offset.x - 0.25 * offset.y;
    float fill = 0.9 * smoothstep(0.52, 0.92, radius);
    float key = computeSoftbox(offset, float2(0.09, 0.06), 0.12 + 0.5 * roughness);
    return mix(mix(min(dome, 1.0), fill, smoothstep(0.47 - roughness, 0.56 + 0.5 * roughness, radius)), 1.0, key);
  }
`;
