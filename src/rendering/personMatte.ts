'worklet';

import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';
import { clampValue } from '@/domain/math';
import type { FaceMesh, PersonMask } from '@/domain/vision';

import { measureFaceHeight } from './faceGeometry';
import { declareFaceSlots } from './faceSlots';
import type { FrameAnalysis } from './frameAnalysis';
import {
  createPictureTexture,
  disableFiltering,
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
import { createFullRect, scaleSize } from './graphics/pictureSpace';
import { renderAtlas } from './graphics/renderAtlas';
import { ALPHA_PREMULTIPLIED, COLOR_ALPHA_8 } from './graphics/skiaConstants';
import { computePersonZones, type PersonZones } from './personZones';
import { LOCAL_COLOR_PROGRAM, MATTE_PROGRAM, TRIMAP_PROGRAM } from './shaders/personMatte';
import { listSkinRegionUniforms } from './skinRegions';

/** Sizes relative to the frame analysis. */
const MATTE_SCALE = 1 / 2;
const LOCAL_COLOR_SCALE = 1 / 7;
/** How far the edge of the matte can be from the edge of the mask, in picture space. */
const MIN_BAND_RADIUS = 1 / 56;
const MAX_BAND_RADIUS = 1 / 32;
const BAND_RADIUS_PER_FACE_HEIGHT = 0.1;
const SEARCH_RADIUS_PER_BAND_RADIUS = 2.8;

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
  faces: FaceMesh[];
}

function createMaskImage(skia: SkiaApi, { width, height, values }: PersonMask): SkImage {
  const data = skia.Data.fromBytes(values);
  const format = { width, height, colorType: COLOR_ALPHA_8, alphaType: ALPHA_PREMULTIPLIED };
  const image = skia.Image.MakeImage(format, data, width);
  data.dispose();
  if (!image) throw new Error(`Creating a mask image of ${width}x${height} failed`);
  return image;
}

/** On a distant person, a wide band would cover the whole head. */
function computeBandRadius(faces: FaceMesh[], extent: Size): number {
  if (faces.length === 0) return MAX_BAND_RADIUS;
  const faceHeight = Math.max(...faces.map((face) => measureFaceHeight(face, extent)));
  return clampValue(faceHeight * BAND_RADIUS_PER_FACE_HEIGHT, MIN_BAND_RADIUS, MAX_BAND_RADIUS);
}

function renderTrimap(
  graphics: GraphicsContext,
  target: PassTarget,
  extent: Size,
  mask: PersonMask,
  bandRadius: number,
): Texture {
  const image = renderPass(graphics, target, (canvas) => {
    runWithDisposal((track) => {
      const maskMap = createPictureTexture(track(createMaskImage(graphics.Skia, mask)), extent);
      drawProgram(graphics, canvas, target.size, {
        program: TRIMAP_PROGRAM,
        extent,
        uniforms: [bandRadius],
        textures: [maskMap, disableFiltering(maskMap)],
      });
    });
  });
  return createPictureTexture(image, extent);
}

/** Refines the mask against the current frame. */
export function renderPersonMatte(
  graphics: GraphicsContext,
  { analysis, extent, mask, resultKey, faces }: MatteInputs,
): PersonMatte {
  const size = scaleSize(analysis.size, MATTE_SCALE);
  const trimapTarget = { name: 'person/trimap', size, contentKey: resultKey };
  const bandRadius = computeBandRadius(faces, extent);
  const trimap = renderTrimap(graphics, trimapTarget, extent, mask, bandRadius);
  const localColorSize = scaleSize(analysis.size, LOCAL_COLOR_SCALE);
  const localColorEntries = [1, 0].map((side) => ({
    size: localColorSize,
    rect: createFullRect(localColorSize),
    call: {
      program: LOCAL_COLOR_PROGRAM,
      extent,
      uniforms: [side, bandRadius * SEARCH_RADIUS_PER_BAND_RADIUS],
      textures: [trimap, analysis.colorMap].map(disableFiltering),
    },
  }));
  const textures = [trimap].concat(renderAtlas(graphics, 'person/local-colors', localColorEntries));
  const texture = renderProgram(
    graphics,
    { name: 'person/matte', size },
    {
      program: declareFaceSlots(MATTE_PROGRAM, faces),
      extent,
      uniforms: listSkinRegionUniforms(faces, extent),
      textures,
    },
  );
  return { ...texture, zones: computePersonZones(mask, extent, bandRadius) };
}
