'worklet';

import type { SkColor, SkPoint } from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';
import { clampValue } from '@/domain/math';

import { computeFaceClearance, type FaceZone } from './faceClearance';
import type { Sprite } from './glowDefinition';
import { getPixelsPerUnit } from '../graphics/pictureSpace';

/** Near a face, a sprite is a grid of cells of at most this side, so that part of it can fade. */
const MAX_CELL_SIDE = 0.06;

export interface SpriteMesh {
  /** In pixels. */
  positions: SkPoint[];
  textureCoordinates: SkPoint[];
  colors: SkColor[];
  indices: number[];
}

function createVertexColor({ color, opacity }: Sprite, clearance: number): SkColor {
  // On phones, Skia replaces a colour with opaque black if any component exceeds 1.
  return new Float32Array(
    color.concat(opacity * clearance).map((value) => clampValue(value, 0, 1)),
  );
}

/** `center` is in picture space, and `size` is that of the picture in pixels. */
export function appendSprite(
  mesh: SpriteMesh,
  sprite: Sprite,
  center: SkPoint,
  { size, faceZones }: { size: Size; faceZones: FaceZone[] },
): void {
  const { halfWidth, halfHeight } = sprite;
  const maxHalfSize = Math.max(halfWidth, halfHeight);
  const isNearFace = computeFaceClearance(center.x, center.y, maxHalfSize, faceZones) < 1;
  const columnCount = isNearFace ? Math.ceil((2 * halfWidth) / MAX_CELL_SIDE) : 1;
  const rowCount = isNearFace ? Math.ceil((2 * halfHeight) / MAX_CELL_SIDE) : 1;
  const cosine = Math.cos(sprite.rotationRadians);
  const sine = Math.sin(sprite.rotationRadians);
  const scale = getPixelsPerUnit(size);
  const fullColor = createVertexColor(sprite, 1);
  for (let row = 0; row <= rowCount; row++) {
    for (let column = 0; column <= columnCount; column++) {
      const localX = halfWidth * ((2 * column) / columnCount - 1);
      const localY = halfHeight * ((2 * row) / rowCount - 1);
      const x = center.x + localX * cosine - localY * sine;
      const y = center.y + localX * sine + localY * cosine;
      const clearance = isNearFace ? computeFaceClearance(x, y, 0, faceZones) : 1;
      const index = mesh.positions.length;
      const aboveIndex = index - columnCount - 1;
      mesh.positions.push({ x: size.width / 2 + scale * x, y: size.height / 2 + scale * y });
      mesh.textureCoordinates.push({
        x: sprite.variantIndex + column / columnCount,
        y: row / rowCount,
      });
      mesh.colors.push(clearance < 1 ? createVertexColor(sprite, clearance) : fullColor);
      if (row > 0 && column > 0) {
        mesh.indices.push(aboveIndex - 1, aboveIndex, index, aboveIndex - 1, index, index - 1);
      }
    }
  }
}
