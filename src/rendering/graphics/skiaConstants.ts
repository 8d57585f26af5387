import type {
  AlphaType,
  BlendMode,
  ClipOp,
  ColorType,
  FilterMode,
  MipmapMode,
  PaintStyle,
  StrokeJoin,
  TileMode,
  VertexMode,
} from '@shopify/react-native-skia';

// Importing the enums as values would load Skia, which the browser must not do before CanvasKit
// is ready. The annotations make the compiler check each number.
export const ALPHA_PREMULTIPLIED: AlphaType.Premul = 2;
export const BLEND_SOURCE: BlendMode.Src = 1;
export const BLEND_SOURCE_OVER: BlendMode.SrcOver = 3;
export const BLEND_MODULATE: BlendMode.Modulate = 13;
export const BLEND_SCREEN: BlendMode.Screen = 14;
export const CLIP_INTERSECT: ClipOp.Intersect = 1;
export const COLOR_ALPHA_8: ColorType.Alpha_8 = 1;
export const COLOR_RGBA_8888: ColorType.RGBA_8888 = 4;
export const FILTER_NEAREST: FilterMode.Nearest = 0;
export const FILTER_LINEAR: FilterMode.Linear = 1;
export const JOIN_ROUND: StrokeJoin.Round = 1;
export const MIPMAP_NONE: MipmapMode.None = 0;
export const MIPMAP_NEAREST: MipmapMode.Nearest = 1;
export const MIPMAP_LINEAR: MipmapMode.Linear = 2;
export const STYLE_STROKE: PaintStyle.Stroke = 1;
export const TILE_CLAMP: TileMode.Clamp = 0;
export const TILE_REPEAT: TileMode.Repeat = 1;
export const VERTEX_TRIANGLES: VertexMode.Triangles = 0;
