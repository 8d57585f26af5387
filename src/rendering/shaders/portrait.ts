import { MAXIMUM_FACE_COUNT } from '@/domain/vision';

/** Estimates the parts of a person that the face mesh omits. A look prepends it to `shading`. */
export const PORTRAIT_SKSL = `
  struct Portrait {
    // Like Surface.skinWeight, but it also finds the neck and ears under coloured light.
    float skinWeight;
    float hairWeight;
    // A soft guess at the head and torso, or the centre of a picture without a face.
    float subjectWeight;
    // The normal's xy. On a person, a cylinder for the neck continues the face mesh.
    float2 slope;
  };

  float3 computeChromaticity(float3 color) {
    return (color + 0.02) / (color.r + color.g + color.b + 0.06);
  }

  // The skin colour test fails under blue or green light. There, skin is whatever lies where a neck
  // or an ear would, and has the colour of a cheek. point is relative to the head, in face heights.
  float findTintedSkin(float3 color, float2 point, float4 cheeks) {
    float3 chromaticity = computeChromaticity(color);
    float3 left = computeChromaticity(sampleColor(cheeks.xy));
    float3 right = computeChromaticity(sampleColor(cheeks.zw));
    float coolness = max(left.g, left.b) - left.r + max(right.g, right.b) - right.r;
    float colorDistance = min(distance(chromaticity, left), distance(chromaticity, right));
    float neckDistance = distance(point, float2(0, clamp(point.y, 0.1, 0.8)));
    float earDistance = length(point * float2(1.0, 1.5)) - 0.13;
    return smoothstep(0.05, 0.2, coolness) * (1.0 - smoothstep(0.18, 0.32, colorDistance))
      * (1.0 - smoothstep(0.3, 0.44, min(neckDistance, earDistance) + 0.5 * colorDistance));
  }

  Portrait estimatePortrait(Surface surface) {
    // The position relative to the nearest head, in face heights.
    float2 point = float2(9);
    float4 cheeks = float4(0);
    float opacity = 0.0;
    for (int index = 0; index < ${MAXIMUM_FACE_COUNT}; index++) {
      float faceHeight = length(faceAxes[index].zw) + 1e-4;
      float2 candidate = (surface.position - headCenters[index]) / faceHeight;
      if (faceOpacities[index] > 0.0 && dot(candidate, candidate) < dot(point, point)) {
        point = candidate;
        cheeks = headCenters[index].xyxy + faceHeight * float4(-0.25, 0.12, 0.25, 0.12);
        opacity = faceOpacities[index];
      }
    }
    float tintedSkin = opacity * findTintedSkin(surface.color, point, cheeks);
    float skinWeight = max(smoothstep(0.14, 0.6, surface.skinWeight), tintedSkin);
    float hairWeight = opacity * (1.0 - skinWeight) * (1.0 - smoothstep(0.3, 0.7, surface.smoothTone))
      * (1.0 - smoothstep(0.7, 1.5, distance(point, float2(0, -0.3))));
    float2 cylinder = float2(1.9 * point.x * inversesqrt(1.0 + 7.0 * point.x * point.x), 0.05);
    float torso = smoothstep(0.35, 0.85, point.y - 0.3 * point.x * point.x);
    float center = 1.0 - smoothstep(0.45, 1.0, length(surface.position / halfExtent));
    float subjectWeight = max(skinWeight + hairWeight, mix(center, torso, opacity));
    float2 slope = mix(surface.normal.xy, cylinder, 0.85 * opacity * (1.0 - surface.faceWeight));
    return Portrait(skinWeight, hairWeight, subjectWeight, slope);
  }
`;
