/** Hashes and noise in SkSL. They use no sine, whose precision differs between GPUs. */
export const NOISE_SKSL = `
  // Four values in [0, 1). After Hoskins, "Hash without Sine" (MIT licence).
  float4 hashCell(float2 cell) {
    float4 state = fract((cell.xyxy + 71.3) * float4(0.1031, 0.1030, 0.0973, 0.1099));
    state += dot(state, state.wzxy + 33.33);
    return fract((state.xxyz + state.yzzw) * state.zywx);
  }

  // From -0.5 to 0.5. Jimenez, "Next Generation Post Processing in Call of Duty" (2014).
  float computeDither(float2 pixel) {
    return fract(52.9829189 * fract(dot(floor(pixel), float2(0.06711056, 0.00583715)))) - 0.5;
  }

  // Value noise from 0 to 1 in x, and its gradient in yz. Quintic fade: Perlin, "Improving Noise" (2002).
  float3 computeNoiseWithGradient(float2 point) {
    float2 cell = floor(point);
    float2 offset = point - cell;
    float2 fade = offset * offset * offset * (offset * (offset * 6.0 - 15.0) + 10.0);
    float2 fadeSlope = 30.0 * offset * offset * (offset * (offset - 2.0) + 1.0);
    float origin = hashCell(cell).x;
    float2 rise = float2(hashCell(cell + float2(1, 0)).x, hashCell(cell + float2(0, 1)).x) - origin;
    float twist = hashCell(cell + 1.0).x - origin - rise.x - rise.y;
    return float3(
      origin + dot(rise, fade) + twist * fade.x * fade.y,
      fadeSlope * (rise + twist * fade.yx));
  }

  float computeNoise(float2 point) {
    return computeNoiseWithGradient(point).x;
  }

  // Four octaves, from 0 to 1.
  float computeFractalNoise(float2 point) {
    float sum = 0.0;
    float amplitude = 8.0 / 15.0;
    for (int octave = 0; octave < 4; octave++) {
      sum += amplitude * computeNoise(point);
      point = 2.03 * rotatePoint(point, float2(0.8, 0.6)) + 17.0;
      amplitude *= 0.5;
    }
    return sum;
  }

  // A liquid surface: height from -1 to 1 in x, and slope of about the same range in yz. Its waves
  // are about 1 long, and it repeats with each whole turn of phase.
  float3 computeRipples(float2 point, float phase) {
    point += 0.16 * sin(TAU * (point.yx * float2(0.53, 0.71) + float2(phase, 0.3 - phase)));
    const float3 FREQUENCY_X = float3(0.83, -0.52, 0.21);
    const float3 FREQUENCY_Y = float3(0.41, 0.77, -1.13);
    const float3 AMPLITUDE = float3(0.45, 0.35, 0.2);
    float3 angle = TAU * (point.x * FREQUENCY_X + point.y * FREQUENCY_Y + float3(phase, 0.4, 0.7 - phase));
    float3 slope = 1.8 * AMPLITUDE * cos(angle);
    return float3(dot(AMPLITUDE, sin(angle)), dot(slope, FREQUENCY_X), dot(slope, FREQUENCY_Y));
  }

  struct VoronoiCell {
    float2 cell;
    float2 center;
    float borderDistance;
  };

  // Worley, "A Cellular Texture Basis Function" (1996). It takes 18 hashes, so bake its result.
  VoronoiCell findVoronoiCell(float2 point) {
    VoronoiCell nearest = VoronoiCell(float2(0), point + 9.0, 9.0);
    for (int y = -1; y <= 1; y++) {
      for (int x = -1; x <= 1; x++) {
        float2 cell = floor(point) + float2(x, y);
        float2 center = cell + 0.1 + 0.8 * hashCell(cell).xy;
        if (distance(center, point) < distance(nearest.center, point)) {
          nearest = VoronoiCell(cell, center, 9.0);
        }
      }
    }
    for (int y = -1; y <= 1; y++) {
      for (int x = -1; x <= 1; x++) {
        if (x == 0 && y == 0) continue;
        float2 cell = nearest.cell + float2(x, y);
        float2 center = cell + 0.1 + 0.8 * hashCell(cell).xy;
        float2 toBisector = 0.5 * (center + nearest.center) - point;
        float bisectorDistance = dot(toBisector, normalizeSafely(center - nearest.center));
        nearest.borderDistance = min(nearest.borderDistance, bisectorDistance);
      }
    }
    return nearest;
  }

  // Carries point along an incompressible flow, which marbles whatever is sampled there. Bridson et
  // al., "Curl-Noise for Procedural Fluid Flow" (2007). It takes 128 hashes, so bake its result.
  float2 advectPoint(float2 point, float duration) {
    for (int stepIndex = 0; stepIndex < 16; stepIndex++) {
      // A second, rotated lattice hides the axes of the first.
      float2 rotated = computeNoiseWithGradient(rotatePoint(1.3 * point, float2(0.8, 0.6)) + 9.0).yz;
      float2 slope = computeNoiseWithGradient(point).yz + rotatePoint(rotated, float2(0.8, -0.6));
      point += duration / 16.0 * float2(slope.y, -slope.x);
    }
    return point;
  }
`;
