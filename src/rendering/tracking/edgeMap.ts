'worklet';

import type { Size } from '@/domain/geometry';
import { clampValue } from '@/domain/math';

import { computeTexelSize } from '../frameAnalysis';
import { renderProgram, type Program } from '../graphics/drawProgram';
import { readImagePixels, type GraphicsContext } from '../graphics/graphicsContext';
import { scaleSize } from '../graphics/pictureSpace';
import type { Scene } from '../scene';
import { FACE_SAMPLER_SKSL } from '../shaders/faceSampler';
import { MATH_SKSL } from '../shaders/math';

/** The only part of the frame analysis that reaches the CPU. */
export interface EdgeMap extends Size {
  /** Four bytes per cell: red, green, blue and the weight with which particles spawn there. */
  cells: Uint8Array;
}

const EDGE_PROGRAM: Program = {
  key: 'analysis/edges',
  sksl: `
    ${MATH_SKSL}
    ${FACE_SAMPLER_SKSL}
    uniform shader colorMap;
    uniform shader personMap;
    uniform float2 texelSize;
    uniform float maskWeight;
    // Sensor noise stays below this gradient after the analysis has averaged it.
    const float NOISE_GRADIENT = 0.04;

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
      float weight = max(magnitude - NOISE_GRADIENT, 0.0) * (0.6 + 0.6 * peak + 2.0 * junction);

      // Sprites are wider than a cell, so the whole face is avoided and not only the eyes.
      Face face = sampleFace(position);
      weight *= 1.0 - smoothstep(0.0, 0.6, max(face.faceWeight, face.featureWeight));
      weight *= 1.0 - maskWeight * decodePerson(personMap.eval(position), color);
      return float4(color, weight);
    }`,
};

/** Waits for the GPU. `isPersonExcluded` gives the person's own edges no weight. */
export function readEdgeMap(
  graphics: GraphicsContext,
  { source, analysis, faceMap, personMatte }: Scene,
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
  return { ...size, cells: readImagePixels(image) };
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

export function getCellWeight(map: EdgeMap, column: number, row: number): number {
  return map.cells[getCellOffset(map, column, row) + 3] / 255;
}
