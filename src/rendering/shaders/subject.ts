/** Decodes the textures of `SubjectMaps`. */
export const SUBJECT_SKSL = `
  struct Face {
    float2 normal;
    float faceWeight;
    float featureWeight;
  };

  Face decodeFace(float4 texel) {
    return Face(2.0 * texel.rg - 1.0, texel.b, texel.a);
  }

  const float MATTE_LEVELS_PER_UNIT = 31.75;

  // The texel holds the slope and the offset of a linear function of the colour.
  float decodePerson(float4 texel, float3 sourceColor) {
    float4 coefficients = texel * (255.0 / MATTE_LEVELS_PER_UNIT) - 128.0 / MATTE_LEVELS_PER_UNIT;
    return saturate(0.5 + dot(coefficients, float4(sourceColor - 0.5, 1)));
  }
`;
