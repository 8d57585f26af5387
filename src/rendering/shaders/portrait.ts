import { MAXIMUM_FACE_COUNT } from '@/domain/vision';

/** Estimates the parts of a person that the face mesh omits. A look prepends it to `shading`. */
export const PORTRAIT_SKSL = `
  struct Portrait {
    // Like Surface.skinWeight, but it also finds the neck under coloured light.
    float skinWeight;
    float hairWeight;
    // A soft guess at the head and torso, or the centre of a picture without a face.
    float subjectWeight;
    // The normal's xy: the face mesh, continued by a cylinder for the neck.
    float2 skinSlope;
  };

  float3 computeChromaticity(float3 color) {
    return (color + 0.02) / (color.r + color.g + color.b + 0.06);
  }

  Portrait estimatePortrait(Surface surface) {
    // The position relative to the nearest head, in face heights.
    float2 point = float2(9);
    float2 chin = float2(0);
    float opacity = 0.0;
    for (int index = 0; index < ${MAXIMUM_FACE_COUNT}; index++) {
      float2 candidate = (surface.position - headCenters[index]) / (length(faceAxes[index].zw) + 1e-4);
      if (faceOpacities[index] > 0.0 && dot(candidate, candidate) < dot(point, point)) {
        point = candidate;
        chin = faceAxes[index].xy + 0.92 * faceAxes[index].zw;
        opacity = faceOpacities[index];
      }
    }
    float colorDistance = distance(computeChromaticity(surface.color), computeChromaticity(sampleColor(chin)));
    float neckDistance = distance(point, float2(0, clamp(point.y, 0.1, 0.8)));
    float neck = opacity * (1.0 - smoothstep(0.3, 0.44, neckDistance + min(1.5 * colorDistance, 0.12)));
    neck *= 1.0 - smoothstep(0.1, 0.2, colorDistance);
    float skinWeight = max(smoothstep(0.14, 0.6, surface.skinWeight), neck);
    float hairWeight = opacity * (1.0 - skinWeight) * (1.0 - smoothstep(0.3, 0.7, surface.smoothTone))
      * (1.0 - smoothstep(0.7, 1.5, distance(point, float2(0, -0.3))));
    float2 cylinder = float2(1.9 * point.x * inversesqrt(1.0 + 7.0 * point.x * point.x), 0.05);
    float torso = smoothstep(0.35, 0.85, point.y - 0.3 * point.x * point.x);
    float center = 1.0 - smoothstep(0.45, 1.0, length(surface.position / halfExtent));
    float subjectWeight = max(skinWeight + hairWeight, mix(center, torso, opacity));
    return Portrait(skinWeight, hairWeight, subjectWeight, mix(cylinder, surface.normal.xy, 0.15 + 0.85 * surface.faceWeight));
  }
`;
