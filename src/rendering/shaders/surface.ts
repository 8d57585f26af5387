import { SKIN_REGION_SKSL } from '../skinRegions';

/** Turns the frame analysis into the `Surface` that a look shades. */
export const SURFACE_SKSL = `
  uniform shader colorMap;
  uniform shader surfaceMap;
  ${SKIN_REGION_SKSL}

  struct Surface {
    float2 position;
    float3 color;
    float luminance;
    float tone;
    float smoothTone;
    float highlight;
    float3 normal;
    float2 gradient;
    float edge;
    float skinWeight;
    float faceWeight;
    float featureWeight;
  };

  const float IMAGE_RELIEF = 1.1;
  // Slopes below this are mostly noise and rounding, so a plain wall stays perfectly flat.
  const float NOISE_SLOPE = 0.3;

  // Normalises exposure, then compresses so that dark and light subjects are shaded alike.
  // Reinhard et al., "Photographic Tone Reproduction for Digital Images" (2002).
  float computeTone(float luminance) {
    float exposed = luminance * exposureGain;
    return min(1.5 * exposed / (exposed + 0.55), 1.0);
  }

  float3 sampleColor(float2 position) {
    return colorMap.eval(position).rgb;
  }

  float computeToneStep(float2 position, float2 offset) {
    return computeTone(computeLuminance(sampleColor(position + offset)))
      - computeTone(computeLuminance(sampleColor(position - offset)));
  }

  // The GPU compiler removes the work for each field that a look does not read.
  Surface sampleSurface(float2 position) {
    float4 texel = surfaceMap.eval(position);
    Face face = sampleFace(position);
    // Brighter is taken as nearer, so the normal points down the luminance slope.
    float2 slope = 2.0 * (128.0 / 255.0 - texel.rg);
    slope *= IMAGE_RELIEF * dot(slope, slope) / (dot(slope, slope) + NOISE_SLOPE * NOISE_SLOPE);
    float3 imageNormal = normalize(float3(slope, 1));
    float2 normal = mix(imageNormal.xy, face.normal + 0.12 * imageNormal.xy, face.faceWeight);

    Surface surface;
    surface.position = position;
    surface.color = sampleColor(position);
    surface.luminance = computeLuminance(surface.color);
    surface.tone = computeTone(surface.luminance);
    surface.smoothTone = computeTone(texel.b * texel.b);
    surface.highlight = smoothstep(-0.02, 0.17, surface.tone - surface.smoothTone);
    surface.normal = normalize(float3(normal, sqrt(max(1.0 - dot(normal, normal), 0.01))));
    surface.gradient = float2(
      computeToneStep(position, float2(texelSize.x, 0)),
      computeToneStep(position, float2(0, texelSize.y)));
    surface.edge = smoothstep(0.04, 0.4, length(surface.gradient));
    surface.skinWeight = max(texel.a * computeSkinRegion(position), face.faceWeight);
    surface.faceWeight = face.faceWeight;
    surface.featureWeight = face.featureWeight;
    return surface;
  }
`;
