'worklet';

import type { SkVertices } from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';
import { interpolateLinear } from '@/domain/math';
import type { FaceMesh } from '@/domain/vision';
import { VERTEX_REGIONS, type FaceRegion } from '@/vision/faceTopology';

import { createPictureTexture, runWithDisposal, type Texture } from './graphics/drawProgram';
import {
  renderPass,
  type GraphicsContext,
  type PassTarget,
  type SkiaApi,
} from './graphics/graphicsContext';
import { BLEND_MODULATE, VERTEX_TRIANGLES } from './graphics/skiaConstants';

/** Regions nest, so one interpolated channel encodes them all. */
export const REGION_LEVELS: Record<FaceRegion, number> = {
  outside: 0,
  border: 0,
  outline: 0.2,
  skin: 0.5,
  eye: 1,
  mouth: 1,
};

function createVertices(skia: SkiaApi, face: FaceMesh): SkVertices {
  const { positions, normals, triangleIndices, mouthOpenness, opacity } = face;
  const mouthLevel = interpolateLinear(REGION_LEVELS.skin, REGION_LEVELS.mouth, mouthOpenness);
  const points = VERTEX_REGIONS.map((_, vertex) => ({
    x: positions[vertex * 2],
    y: positions[vertex * 2 + 1],
  }));
  const colors = VERTEX_REGIONS.map((region, vertex) =>
    Float32Array.of(
      0.5 + 0.5 * normals[vertex * 3],
      0.5 + 0.5 * normals[vertex * 3 + 1],
      region === 'mouth' ? mouthLevel : REGION_LEVELS[region],
      region === 'outside' ? 0 : opacity,
    ),
  );
  return skia.MakeVertices(VERTEX_TRIANGLES, points, null, colors, Array.from(triangleIndices));
}

/** Draws the meshes as normal x, normal y and region level, premultiplied by opacity. */
export function rasterizeFaces(
  graphics: GraphicsContext,
  target: PassTarget,
  extent: Size,
  faces: FaceMesh[],
): Texture {
  const { Skia } = graphics;
  const image = renderPass(graphics, target, (canvas) => {
    canvas.clear(new Float32Array(4));
    canvas.scale(target.size.width, target.size.height);
    runWithDisposal((track) => {
      const paint = track(Skia.Paint());
      paint.setColor(Float32Array.of(1, 1, 1, 1));
      for (const face of faces) {
        canvas.drawVertices(track(createVertices(Skia, face)), BLEND_MODULATE, paint);
      }
    });
  });
  return createPictureTexture(image, extent);
}
