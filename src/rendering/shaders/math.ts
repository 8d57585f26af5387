/** General SkSL functions. Each is defined for every finite argument. */
export const MATH_SKSL = `
  const float TAU = 6.2831853;

  // ITU-R BT.709 weights, applied to gamma-encoded values.
  float computeLuminance(float3 color) {
    return dot(color, float3(0.2126, 0.7152, 0.0722));
  }

  float getMaxChannel(float3 color) {
    return max(color.r, max(color.g, color.b));
  }

  float3 adjustSaturation(float3 color, float saturation) {
    return mix(float3(computeLuminance(color)), color, saturation);
  }

  // GPUs disagree on normalize(0) and on pow of a base that is not positive.
  float2 normalizeSafely(float2 vector) {
    return vector * inversesqrt(dot(vector, vector) + 1e-10);
  }

  float3 normalizeSafely(float3 vector) {
    return vector * inversesqrt(dot(vector, vector) + 1e-10);
  }

  float raiseSafely(float base, float exponent) {
    return pow(max(base, 1e-6), exponent);
  }

  float computeGaussian(float x) {
    return exp(-x * x);
  }

  // 1 at 0, and 0 from -1 and 1 outward. Much cheaper than computeGaussian.
  float computeBump(float x) {
    float remainder = max(1.0 - x * x, 0.0);
    return remainder * remainder;
  }

  // Decays exponentially from 1, and reaches 0 at a radius of 1.
  float computeHalo(float radius, float decayRate) {
    return exp(-decayRate * radius) * computeBump(radius);
  }

  // Approximates 0.5 + 0.5 * cos(TAU * turns) within 0.011, at a fraction of the cost.
  float computeWave(float turns) {
    float ramp = abs(fract(turns) - 0.5);
    return ramp * ramp * (12.0 - 16.0 * ramp);
  }

  float2 computeDirection(float turns) {
    return float2(cos(TAU * turns), sin(TAU * turns));
  }

  // Rotates by the angle of the unit vector direction.
  float2 rotatePoint(float2 point, float2 direction) {
    return point.x * direction + point.y * float2(-direction.y, direction.x);
  }
`;
