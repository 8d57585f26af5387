'worklet';

import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';
import type { PersonMask } from '@/domain/vision';

import type { FrameAnalysis } from './frameAnalysis';
import {
  createPictureTexture,
  drawProgram,
  renderProgram,
  runWithDisposal,
  type Texture,
} from './graphics/drawProgram';
import {
  renderPass,
  type GraphicsContext,
  type PassTarget,
  type SkiaApi,
} from './graphics/graphicsContext';
import { scaleSize } from './graphics/pictureSpace';
import { ALPHA_PREMULTIPLIED, COLOR_ALPHA_8 } from './graphics/skiaConstants';
import { computePersonZones, type PersonZones } from './personZones';
import { LOCAL_COLOR_PROGRAM, MATTE_PROGRAM, TRIMAP_PROGRAM } from './shaders/personMatte';

/** Sizes relative to the frame analysis. */
const MATTE_SCALE = 1 / 2;
const LOCAL_COLOR_SCALE = 1 / 6;

/** The texture that `decodePerson` reads. */
export interface PersonMatte extends Texture {
  zones: PersonZones;
}

export interface MatteInputs {
  analysis: FrameAnalysis;
  extent: Size;
  mask: PersonMask;
  /** Identifies `mask`, which is uploaded once. */
  resultKey: string;
  faceRaster: Texture | null;
}

function createMaskImage(skia: SkiaApi, { width, height, values }: PersonMask): SkImage {
  const data = skia.Data.fromBytes(values);
  const format = { width, height, colorType: COLOR_ALPHA_8, alphaType: ALPHA_PREMULTIPLIED };
  const image = skia.Image.MakeImage(format, data, width);
  data.dispose();
  if (!image) throw new Error(`Creating a mask image of ${width}x${height} failed`);
  return image;
}

function renderTrimap(
  graphics: GraphicsContext,
  target: PassTarget,
  extent: Size,
  mask: PersonMask,
): Texture {
  const image = renderPass(graphics, target, (canvas) => {
    runWithDisposal((track) => {
      const textures = [createPictureTexture(track(createMaskImage(graphics.Skia, mask)), extent)];
      drawProgram(graphics, canvas, target.size, {
        program: TRIMAP_PROGRAM,
        extent,
        uniforms: [],
        textures,
      });
    });
  });
  return createPictureTexture(image, extent);
}

/** Refines the mask against the current frame. */
export function renderPersonMatte(
  graphics: GraphicsContext,
  { analysis, extent, mask, resultKey, faceRaster }: MatteInputs,
): PersonMatte {
  const size = scaleSize(analysis.size, MATTE_SCALE);
  const trimapTarget = { name: 'person/trimap', size, contentKey: resultKey };
  const trimap = renderTrimap(graphics, trimapTarget, extent, mask);
  const renderLocalColor = (side: number) =>
    renderProgram(
      graphics,
      { name: `person/local-color/${side}`, size: scaleSize(analysis.size, LOCAL_COLOR_SCALE) },
      {
        program: LOCAL_COLOR_PROGRAM,
        extent,
        uniforms: [side],
        textures: [trimap, analysis.colorMap],
      },
    );
  const textures = [trimap, renderLocalColor(1), renderLocalColor(0), faceRaster ?? trimap];
  const texture = renderProgram(
    graphics,
    { name: 'person/matte', size },
    { program: MATTE_PROGRAM, extent, uniforms: [faceRaster ? 1 : 0], textures },
  );
  return { ...texture, zones: computePersonZones(mask, extent) };
}
