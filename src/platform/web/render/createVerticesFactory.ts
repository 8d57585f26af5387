import type { SkColor, SkPoint } from '@shopify/react-native-skia';
import { JsiSkVertices } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkVertices';
import type { CanvasKit } from 'canvaskit-wasm';

import type { SkiaApi } from '@/rendering/graphics/graphicsContext';

function packPoints(points: SkPoint[]): Float32Array {
  const values = new Float32Array(points.length * 2);
  points.forEach(({ x, y }, index) => {
    values[index * 2] = x;
    values[index * 2 + 1] = y;
  });
  return values;
}

function packColors(colors: SkColor[]): Float32Array {
  const values = new Float32Array(colors.length * 4);
  colors.forEach((color, index) => values.set(color, index * 4));
  return values;
}

/** Replaces the package's web `MakeVertices`, which packs colours in quadratic time. */
export function createVerticesFactory(canvasKit: CanvasKit): SkiaApi['MakeVertices'] {
  const { Triangles, TrianglesStrip, TriangleFan } = canvasKit.VertexMode;
  const modes = [Triangles, TrianglesStrip, TriangleFan];
  return (mode, positions, textureCoordinates, colors, indices, isVolatile) => {
    const vertices = canvasKit.MakeVertices(
      modes[mode],
      packPoints(positions),
      textureCoordinates && packPoints(textureCoordinates),
      colors && packColors(colors),
      indices,
      isVolatile,
    );
    return new JsiSkVertices(canvasKit, vertices);
  };
}
