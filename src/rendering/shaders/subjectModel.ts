const HEAD_SKSL = `
  struct Head {
    // The midpoint of the ears, and a vector of one face height that points down the body.
    float2 center;
    float2 axis;
    // The shaded position relative to center, in face heights.
    float2 point;
    // The x of the neck, which is behind a turned face.
    float neckOffset;
    float opacity;
    // Falls to 0 midway between two heads, where the other fields are discontinuous.
    float dominance;
    // The signed distance into the nearest outline of average shoulders, in face heights.
    float torsoDepth;
  };

  float2 convertToHeadSpace(float2 offset, float2 axis) {
    return rotatePoint(offset, axis.yx) / (dot(axis, axis) + 1e-6);
  }

  Head findNearestHead(float2 position) {
    Head head = Head(float2(0), float2(0), float2(9), 0.0, 0.0, 1.0, -9.0);
    float nearestRadius = 99.0;
    for (int index = 0; index < FACE_SLOT_COUNT; index++) {
      if (faceOpacities[index] > 0.0) {
        float4 face = faceAxes[index];
        // Shoulders follow only part of a head's roll.
        float2 axis = length(face.zw) * normalizeSafely(face.zw + float2(0, 1.1 * length(face.zw)));
        float2 point = convertToHeadSpace(position - headCenters[index], axis);
        float neckOffset = 0.7 * convertToHeadSpace(headCenters[index] - face.xy - 0.5 * face.zw, axis).x;
        float lateral = abs(point.x - neckOffset);
        float depth = min(point.y - 0.38 - 0.47 * lateral, 1.2 + 0.16 * min(point.y, 2.5) - lateral);
        float radius = length(point);
        head.torsoDepth = max(head.torsoDepth, depth);
        head.dominance = min(head.dominance, 2.0 * abs(radius - nearestRadius));
        if (radius < nearestRadius) {
          nearestRadius = radius;
          head = Head(headCenters[index], axis, point, neckOffset, faceOpacities[index], head.dominance, head.torsoDepth);
        }
      }
    }
    return head;
  }

  // 1 within innerRadius of the middle of the skull, and 0 beyond outerRadius, in face heights.
  float computeHeadProximity(Head head, float innerRadius, float outerRadius) {
    return head.opacity * (1.0 - smoothstep(innerRadius, outerRadius, length(head.point + float2(0, 0.15))));
  }
`;

/** The program of the body map, which holds the weights of skin, torso and hair. */
export const BODY_SKSL = `
  ${HEAD_SKSL}

  float3 sampleNearHead(Head head, float2 point) {
    float2 position = head.center + rotatePoint(point, float2(head.axis.y, -head.axis.x));
    return sampleColor(clamp(position, 0.02 - halfExtent, halfExtent - 0.02));
  }

  float3 computeChromaticity(float3 color) {
    return (color + 0.02) / (color.r + color.g + color.b + 0.06);
  }

  // The skin colour test fails in shade, so the throat always counts. It also fails under blue or
  // green light, where the neck and ears are found by the colour of the nose.
  float estimateSkin(Surface surface, Head head) {
    float neckDistance = distance(head.point, float2(head.neckOffset, clamp(head.point.y, 0.1, 0.72)));
    float throat = 1.0 - smoothstep(0.17, 0.3, neckDistance + 0.6 * abs(head.neckOffset));
    float3 nose = computeChromaticity(sampleNearHead(head, float2(-head.neckOffset, 0.05)));
    float mismatch = distance(computeChromaticity(surface.color), nose);
    float outlineDistance = min(neckDistance, length(head.point * float2(1.0, 1.5)) - 0.13);
    float tinted = smoothstep(0.025, 0.1, max(nose.g, nose.b) - nose.r)
      * (1.0 - smoothstep(0.3, 0.44, outlineDistance + 0.3 * mismatch));
    // The colour test is blurred, and would leave a line of a white collar uncoated.
    float whiteness = smoothstep(0.34, 0.56, surface.luminance) * saturate(1.15 - 7.0 * (surface.color.r - surface.color.b));
    float skin = max(surface.skinWeight * (1.0 - whiteness), surface.faceWeight);
    return max(smoothstep(0.15, 0.65, skin), head.opacity * max(throat, tinted));
  }

  float measureColorDistance(float3 color, Head head, float2 firstPoint, float2 secondPoint) {
    // Shading changes luminance within one surface, so chroma counts for more.
    float3 first = adjustSaturation(color - sampleNearHead(head, firstPoint), 3.0);
    float3 second = adjustSaturation(color - sampleNearHead(head, secondPoint), 3.0);
    return exposureGain * sqrt(min(dot(first, first), dot(second, second)));
  }

  // Moves the outline of average shoulders onto the picture's own, by comparing each colour with
  // samples from beside the head and from the chest. Where they are alike, the outline stays soft.
  float estimateTorso(Surface surface, Head head) {
    // No colour moves the outline this far, so the reads are skipped.
    if (head.torsoDepth < -0.45) return 0.0;
    float lateral = head.point.x - head.neckOffset;
    float2 mirror = float2(sign(lateral), 1);
    float2 chest = float2(1.8 * head.neckOffset, 1.25);
    // The texture of a knit would fray the outline.
    float3 color = surface.color + clamp(surface.smoothTone - surface.tone, -0.12, 0.12) / exposureGain;
    float margin = measureColorDistance(color, head, mirror * float2(0.8, 0.3), mirror * float2(1.25, 0.6))
      - measureColorDistance(color, head, chest - float2(0.42, 0), chest + float2(0.42, 0));
    // The average outline is least reliable at the arms, below the chest, and under a turned or rolled head.
    float outlineError = 4.0 * abs(head.neckOffset) + 3.5 * abs(normalizeSafely(head.axis).x)
      + 0.6 * saturate(head.point.y - 1.4);
    // The backdrop samples change sides at the neck.
    float neckClearance = min(3.0 * (abs(lateral) + max(head.point.y - 1.3, 0.0)), 1.0);
    float confidence = smoothstep(0.06, 0.62, abs(margin) * (1.0 + outlineError)) * head.dominance * neckClearance;
    float maxInwardShift = 0.85 * lateral * lateral + outlineError;
    float shift = confidence * (margin > 0.0 ? 0.35 * saturate(2.6 - head.point.y) : -maxInwardShift);
    float softness = 0.17 - 0.09 * confidence;
    return head.opacity * smoothstep(-softness, softness, head.torsoDepth + shift);
  }

  float estimateHair(Surface surface, Head head, float torsoWeight) {
    // On the shoulders, a cool colour is more likely to be cloth.
    float clothBias = 0.25 * torsoWeight * saturate(0.3 + 8.0 * (surface.color.b - surface.color.r));
    float hair = (1.0 - smoothstep(0.38, 0.74, surface.tone + clothBias)) * computeHeadProximity(head, 0.95 + 0.4 * torsoWeight, 1.6 + 0.4 * torsoWeight);
    // The shine at the hairline is outside the face mesh, and neither dark nor skin-coloured.
    float hairline = 1.0 - smoothstep(0.28, 0.44, distance(head.point, float2(-head.neckOffset, -0.38)));
    return max(hair, head.opacity * hairline * (1.0 - smoothstep(0.5, 0.75, surface.luminance)));
  }

  float4 main(float2 position) {
    Surface surface = sampleSurface(position);
    Head head = findNearestHead(position);
    float torso = estimateTorso(surface, head);
    return float4(estimateSkin(surface, head), torso, estimateHair(surface, head, torso), 1);
  }
`;

const SCENE_SKSL = `
  // 0 at the centre of the picture, and 1 at the middle of each side.
  float computeFrameRadius(float2 position) {
    return length(position / halfExtent);
  }

  float computeChroma(float3 color) {
    return getMaxChannel(color) + getMaxChannel(-color);
  }

  // 1 on colours that are more saturated than any skin or hair.
  float computeVividness(Surface surface) {
    return smoothstep(0.42, 0.75, computeChroma(surface.color)) * (1.0 - surface.faceWeight);
  }

  // A scene's subject is usually central or vivid, so its backdrop is the frame and the sky.
  float estimateSceneBackdrop(Surface surface) {
    float blueness = (surface.color.b - surface.color.r) / (surface.color.b + 0.05);
    float sky = saturate(min(0.5 + 10.0 * blueness, 3.2 - 4.0 * blueness)) * smoothstep(0.45, 0.65, surface.tone)
      * saturate(0.85 - 1.4 * surface.position.y / halfExtent.y) * saturate(1.2 - 6.0 * computeGrazing(surface.normal));
    float frame = smoothstep(0.35, 0.95, computeFrameRadius(surface.position) - 0.22 * computeVividness(surface));
    return mix(0.15, 1.0, max(sky, frame));
  }
`;

/**
 * Where the subject is, from face geometry and the picture's colours, because segmentation does not
 * run for looks. A look prepends it to `shading` or `controls`.
 */
export const SUBJECT_MODEL_SKSL = `
  ${HEAD_SKSL}
  ${SCENE_SKSL}

  struct Subject {
    Head head;
    float skinWeight;
    float hairWeight;
    float clothingWeight;
    float backdropWeight;
    // backdropWeight without the shadows, which an opaque material would flatten.
    float coverage;
    // The opacity of a layer in front of the subject: 0 on the head and neck.
    float foregroundWeight;
    // 1 in a picture without a large face, except on its people.
    float sceneWeight;
    // Surface.tone, raised where a backdrop is too dark to carry a material.
    float filledTone;
    // The normal's xy. Around a head, a cylinder continues the face mesh.
    float2 slope;
  };

  // The GPU compiler removes the work for each field that a look does not read.
  Subject findSubject(Surface surface) {
    Head head = findNearestHead(surface.position);
    float portrait = 0.0;
    for (int index = 0; index < FACE_SLOT_COUNT; index++) {
      portrait = max(portrait, faceOpacities[index] * smoothstep(0.14, 0.28, length(faceAxes[index].zw)));
    }
    float3 body = hasFace > 0.0 ? float3(bodyMap.eval(surface.position).rgb) : float3(0);
    float skin = body.r;
    float torso = body.g;

    // Two backdrops are as dark as hair: foliage, and the frame of a dim picture.
    float greenness = (surface.color.g - max(surface.color.r, 0.55 * surface.color.b)) / (surface.color.g + 0.1);
    float foliage = smoothstep(0.14, 0.3, greenness) * (1.0 - torso);
    float dimFrame = smoothstep(1.8, 3.2, exposureGain) * smoothstep(0.6, 1.15, computeFrameRadius(surface.position))
      * (1.0 - computeHeadProximity(head, 0.55, 0.85)) * (1.0 - max(skin, 0.7 * torso));
    float fill = max(max(foliage * saturate(3.0 * surface.tone), dimFrame), computeVividness(surface));
    float hair = (1.0 - skin) * (1.0 - max(foliage, dimFrame)) * body.b;
    float surroundings = (1.0 - skin - hair) * (1.0 - torso);

    Subject subject;
    subject.head = head;
    subject.skinWeight = skin;
    subject.hairWeight = hair;
    subject.clothingWeight = (1.0 - skin - hair) * torso;
    subject.backdropWeight = surroundings * mix(estimateSceneBackdrop(surface), 1.0, portrait);
    subject.filledTone = mix(surface.tone, max(surface.tone, 0.9), 0.65 * fill);
    subject.coverage = subject.backdropWeight * smoothstep(0.05, 0.55, subject.filledTone);
    subject.foregroundWeight = (1.0 - skin) * (1.0 - smoothstep(0.1, 0.7, hair));
    subject.sceneWeight = surroundings * (1.0 - portrait);
    float2 cylinder = float2(1.9 * head.point.x * inversesqrt(1.0 + 7.0 * head.point.x * head.point.x), 0.05);
    float cylinderWeight = 0.85 * head.dominance * computeHeadProximity(head, 1.2, 2.0) * (1.0 - surface.faceWeight);
    subject.slope = mix(surface.normal.xy, cylinder, cylinderWeight);
    return subject;
  }
`;
