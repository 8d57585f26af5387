'worklet';

import type { Size } from '@/domain/geometry';
import { clampValue } from '@/domain/math';

import { computeTexelSize } from '../frameAnalysis';
import { listFaceZones, type FaceZone } from '../glows/faceClearance';
import { renderProgram, type Program } from '../graphics/drawProgram';
import type { GraphicsContext } from '../graphics/graphicsContext';
import { readImagePixels } from '../graphics/imagePixels';
import { scaleSize } from '../graphics/pictureSpace';
import type { Scene } from '../scene';
import { FACE_SAMPLER_SKSL } from '../shaders/faceSampler';
import { MATH_SKSL } from '../shaders/math';

/** The only part of the frame analysis that reaches the CPU. */
export interface EdgeMap extends Size {
  /** Four bytes per cell: red, green, blue and the edge level, which is 0 on a face. */
  cells: Uint8Array;
  /** Edge levels up to this are taken for sensor noise. */
  noiseLevel: number;
  /** The edge level that has a spawn weight of 1. */
  peakLevel: number;
  faceZones: FaceZone[];
}

// An edge level is 255 times the square root of the gradient, which keeps dim edges precise.
const MIN_NOISE_LEVEL = 24;
const MAX_NOISE_LEVEL = 80;
/** The gradient of noise has a Rayleigh distribution, which ends near 8 times its lower quartile. */
const NOISE_LEVEL_PER_QUARTILE = Math.sqrt(8);
/** Beside strong edges, faint texture is ignored even in a picture without noise. */
const NOISE_LEVEL_PER_PEAK = 0.25;
const MIN_LEVEL_RANGE = 16;
const SAMPLE_STRIDE = 11;

const EDGE_PROGRAM: Program = {
  key: 'analysis/edges',
  sksl: `
    ${MATH_SKSL}
    ${FACE_SAMPLER_SKSL}
    uniform shader colorMap;
    uniform shader personMap;
    uniform float2 texelSize;
    uniform float maskWeight;

    float sampleLuminance(float2 position, float2 offset) {
      return computeLuminance(colorMap.eval(position + offset * texelSize).rgb);
    }

    float4 main(float2 position) {
      float3 color = colorMap.eval(position).rgb;
      float4 corners = float4(
        sampleLuminance(position, float2(-1, -1)), sampleLuminance(position, float2(1, -1)),
        sampleLuminance(position, float2(-1, 1)), sampleLuminance(position, float2(1, 1)));
      float magnitude = 0.7071 * length(float2(corners.w - corners.x, corners.y - corners.z));
      // The mixed derivative is large where edges meet.
      float junction = abs(corners.x - corners.y - corners.z + corners.w);
      float peak = max(max(corners.x, corners.y), max(corners.z, corners.w));
      float weight = max(magnitude, 1e-4) * (0.6 + 0.6 * peak + 2.0 * junction);

      // Sprites are wider than a cell, so the whole face is avoided and not only the eyes.
      Face face = sampleFace(position);
      weight *= 1.0 - smoothstep(0.0, 0.6, max(face.faceWeight, face.featureWeight));
      weight *= 1.0 - maskWeight * decodePerson(personMap.eval(position), color);
      return float4(color, sqrt(weight));
    }`,
};

/** Adapts to the picture, so that a dim or soft scene has edges too, and flat noise has none. */
function measureLevels(
  { width, height }: Size,
  cells: Uint8Array,
): Pick<EdgeMap, 'noiseLevel' | 'peakLevel'> {
  const histogram = new Uint32Array(256);
  let sampleCount = 0;
  let peakLevel = 0;
  for (let row = 0; row < height; row++) {
    // Each row starts one column later, so that no vertical edge falls between the samples.
    for (let column = row % SAMPLE_STRIDE; column < width; column += SAMPLE_STRIDE) {
      const level = cells[4 * (row * width + column) + 3];
      if (level === 0) continue;
      if (level > peakLevel) peakLevel = level;
      histogram[level]++;
      sampleCount++;
    }
  }
  let quartileLevel = 0;
  for (let count = 0; count < sampleCount / 4; count += histogram[quartileLevel]) quartileLevel++;
  const noiseLevel = clampValue(
    Math.max(NOISE_LEVEL_PER_QUARTILE * quartileLevel, NOISE_LEVEL_PER_PEAK * peakLevel),
    MIN_NOISE_LEVEL,
    MAX_NOISE_LEVEL,
  );
  return { noiseLevel, peakLevel: Math.max(peakLevel, noiseLevel + MIN_LEVEL_RANGE) };
}

/** Waits for the GPU. `isPersonExcluded` gives the person's own edges no weight. */
export function readEdgeMap(
  graphics: GraphicsContext,
  { source, analysis, faces, faceMap, personMatte }: Scene,
  isPersonExcluded: boolean,
): EdgeMap {
  const { colorMap } = analysis;
  const size = scaleSize(analysis.size, 0.5);
  const { image } = renderProgram(
    graphics,
    { name: 'edges', size },
    {
      program: EDGE_PROGRAM,
      extent: source.extent,
      uniforms: [faceMap ? 1 : 0].concat(
        computeTexelSize(source.extent, analysis.size),
        isPersonExcluded && personMatte ? 1 : 0,
      ),
      textures: [faceMap ?? colorMap, colorMap, personMatte ?? colorMap],
    },
  );
  const cells = readImagePixels(image);
  const faceZones = listFaceZones(faces, source.extent);
  return { ...size, cells, faceZones, ...measureLevels(size, cells) };
}

/** Returns the index in `cells` of a cell's first byte. Coordinates are clamped to the map. */
export function getCellOffset(map: EdgeMap, column: number, row: number): number {
  return (
    4 * (clampValue(row, 0, map.height - 1) * map.width + clampValue(column, 0, map.width - 1))
  );
}

/** Returns an approximate luminance from 0 to 255. */
export function getCellLuminance(map: EdgeMap, column: number, row: number): number {
  const offset = getCellOffset(map, column, row);
  return (map.cells[offset] + 2 * map.cells[offset + 1] + map.cells[offset + 2]) >> 2;
}

/** Returns the spawn weight from 0 to 1, which is proportional to the gradient above the noise. */
export function getCellWeight(map: EdgeMap, column: number, row: number): number {
  const { cells, width, noiseLevel, peakLevel } = map;
  const level = cells[4 * (row * width + column) + 3];
  if (level <= noiseLevel) return 0;
  return Math.min(1, (level ** 2 - noiseLevel ** 2) / (peakLevel ** 2 - noiseLevel ** 2));
}
