'worklet';

import type { Size } from '@/domain/geometry';
import type { FaceMesh } from '@/domain/vision';
import { LANDMARKS, VERTEX_REGIONS } from '@/vision/faceTopology';

import { locateLandmark, measureFaceHeight } from './faceGeometry';
import { rasterizeFaces, REGION_LEVELS } from './faceRaster';
import { declareFaceSlots, listFaceSlots } from './faceSlots';
import type { FrameAnalysis } from './frameAnalysis';
import { unrollDiscSamples } from './graphics/discSamples';
import {
  createPictureTexture,
  drawProgram,
  type Program,
  type Texture,
} from './graphics/drawProgram';
import { renderPass, type GraphicsContext } from './graphics/graphicsContext';
import type { Rect } from './graphics/pictureSpace';

/** In face heights. */
const SMOOTHING_RADIUS = 0.04;
const SMOOTHING_SAMPLE_COUNT = 8;
/** Rasterisation and bilinear filtering spread a vertex by up to this many texels. */
const FILTER_MARGIN_TEXELS = 1.5;

const ALL_VERTICES = Array.from(VERTEX_REGIONS.keys());
const FEATURE_VERTICES = ALL_VERTICES.filter((vertex) =>
  ['eye', 'mouth'].includes(VERTEX_REGIONS[vertex]),
);

/** The texture that `decodeFace` reads. Outside its bounds, in picture space, a weight is 0. */
export interface FaceMap extends Texture {
  faceBounds: Rect;
  featureBounds: Rect;
}

const FACE_MAP_PROGRAM: Program = {
  key: 'face/map',
  sksl: `
    uniform shader raster;
    uniform shader colorMap;
    // Two entries for each face: both cheeks, then the forehead, the height and the opacity.
    uniform float4 faces[2 * FACE_SLOT_COUNT];
    const float SKIN_LEVEL = ${REGION_LEVELS.skin};
    // Soft limits on the length of the normal's xy.
    const float INTERIOR_NORMAL_LIMIT = 0.8;
    const float BORDER_NORMAL_LIMIT = 0.42;

    // Tolerates shading more than a change of hue.
    float measureSimilarity(float3 color, float3 skinColor) {
      float3 stops = log2((color + 0.03) / (skinColor + 0.03));
      float shading = dot(stops, float3(1.0 / 3.0));
      return exp2(-0.5 * shading * shading - 4.0 * dot(stops - shading, stops - shading));
    }

    float4 main(float2 position) {
      float4 cheeks = faces[0];
      float4 forehead = faces[1];
      for (int index = 2; index < 2 * FACE_SLOT_COUNT; index += 2) {
        float nearestDistance = distance(cheeks, position.xyxy) * faces[index + 1].z;
        if (distance(faces[index], position.xyxy) * forehead.z < nearestDistance) {
          cheeks = faces[index];
          forehead = faces[index + 1];
        }
      }

      // Interpolated normals have a kink at each triangle edge, which a mirror finish would show.
      float radius = ${SMOOTHING_RADIUS} * forehead.z;
      float4 center = raster.eval(position);
      float4 sum = center + 1e-4 * float4(0.5, 0.5, 0, 1);
      ${unrollDiscSamples(SMOOTHING_SAMPLE_COUNT, (point) => `sum += raster.eval(position + radius * ${point});`)}
      float3 smoothed = sum.rgb / sum.a;
      float coverage = smoothstep(0.0, ${SMOOTHING_SAMPLE_COUNT + 1}.0, sum.a / max(forehead.w, 0.01));

      // Around the outline, the face continues only where the picture has its colour.
      float4 skinSum = colorMap.eval(cheeks.xy) + colorMap.eval(cheeks.zw) + colorMap.eval(forehead.xy);
      float similarity = measureSimilarity(colorMap.eval(position).rgb, skinSum.rgb / 3.0);
      float interior = smoothstep(0.0, SKIN_LEVEL, smoothed.b) * smoothstep(0.5, 1.0, coverage);
      float faceWeight = forehead.w * coverage * mix(similarity, 1.0, interior);
      float featureWeight = center.a * smoothstep(0.72, 1.0, center.b / (center.a + 1e-4));

      // Grazing normals beside flat image normals would draw the outline as a ring of reflections.
      float2 normal = 2.0 * smoothed.rg - 1.0;
      float limit = mix(BORDER_NORMAL_LIMIT, INTERIOR_NORMAL_LIMIT, interior);
      float excess = dot(normal, normal) / (limit * limit);
      normal *= inversesqrt(sqrt(1.0 + excess * excess));
      return float4(0.5 + 0.5 * normal, faceWeight, featureWeight);
    }`,
};

function listFaceUniforms(face: FaceMesh, extent: Size): number[] {
  return [LANDMARKS.leftCheek, LANDMARKS.rightCheek, LANDMARKS.forehead]
    .flatMap((landmark) => locateLandmark(face, landmark, extent))
    .concat(measureFaceHeight(face, extent), face.opacity);
}

/** Returns the part of picture space that `vertices` reach after smoothing. */
function computeBounds(
  faces: FaceMesh[],
  vertices: number[],
  extent: Size,
  texelSize: number,
): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const face of faces) {
    const margin =
      SMOOTHING_RADIUS * measureFaceHeight(face, extent) + FILTER_MARGIN_TEXELS * texelSize;
    for (const vertex of vertices) {
      const x = (face.positions[vertex * 2] - 0.5) * extent.width;
      const y = (face.positions[vertex * 2 + 1] - 0.5) * extent.height;
      left = Math.min(left, x - margin);
      top = Math.min(top, y - margin);
      right = Math.max(right, x + margin);
      bottom = Math.max(bottom, y + margin);
    }
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** The meshes are drawn once for each `resultKey`. */
export function renderFaceMap(
  graphics: GraphicsContext,
  { size, colorMap }: FrameAnalysis,
  extent: Size,
  faces: FaceMesh[],
  resultKey: string,
): FaceMap {
  const texelSize = extent.width / size.width;
  const faceBounds = computeBounds(faces, ALL_VERTICES, extent, texelSize);
  const featureBounds = computeBounds(faces, FEATURE_VERTICES, extent, texelSize);
  const rasterTarget = { name: 'face/raster', size, contentKey: resultKey };
  const call = {
    program: declareFaceSlots(FACE_MAP_PROGRAM, faces),
    extent,
    uniforms: listFaceSlots(faces).flatMap((face) => listFaceUniforms(face ?? faces[0], extent)),
    textures: [rasterizeFaces(graphics, rasterTarget, extent, faces), colorMap],
    area: [faceBounds],
  };
  const image = renderPass(graphics, { name: 'face/map', size }, (canvas) => {
    canvas.clear(new Float32Array(4));
    drawProgram(graphics, canvas, size, call);
  });
  return { ...createPictureTexture(image, extent), faceBounds, featureBounds };
}
