'worklet';

import type { EffectSettings } from '@/domain/effects';
import type { Size } from '@/domain/geometry';

import { declareFaceSlots } from '../faceSlots';
import { scaleSize } from '../graphics/pictureSpace';
import { drawInCell, renderAtlas, type Crop } from '../graphics/renderAtlas';
import { getLookDefinition } from '../looks';
import { planFrame } from '../renderFrame';
import type { FrameParameters, RenderHost, ViewDescription } from './engineTypes';
import { advanceTracking, getLoop, getScene, type Stream } from './stream';
import { computeCoverSize, createTileLayout } from './viewLayout';
import { createMaterialProgram } from '../shaders/lookPrograms';

/** The share of the cropped height that is above a tile. Faces are usually above the centre. */
const TOP_CROP_FRACTION = 0.38;
/** Relative to the frame analysis. */
const SHADING_SCALE = 1 / 3;

export type TileView = ViewDescription & { tileEffect: EffectSettings };

function computeTileCrop(pictureSize: Size, { width, height }: Size): Crop {
  const size = computeCoverSize(pictureSize, { width, height });
  const x = Math.round((size.width - width) / 2);
  const y = Math.round((size.height - height) * TOP_CROP_FRACTION);
  return { size, rect: { x, y, width, height } };
}

function resizeCrop(crop: Crop, size: Size): Crop {
  const { x, y, width, height } = crop.rect;
  const scaleX = size.width / crop.size.width;
  const scaleY = size.height / crop.size.height;
  return {
    size,
    rect: { x: x * scaleX, y: y * scaleY, width: width * scaleX, height: height * scaleY },
  };
}

/** Admits one look that is not compiled yet, because compiling more in a frame would block input. */
export function selectReadyTiles(
  { graphics, visionResult }: Stream,
  tiles: TileView[],
): TileView[] {
  const faces = visionResult?.faces ?? [];
  let newLookId: string | undefined;
  return tiles.filter(({ tileEffect: { lookId } }) => {
    const { key } = declareFaceSlots(createMaterialProgram(getLookDefinition(lookId)), faces);
    if (graphics.programs.has(key)) return true;
    newLookId ??= lookId;
    return lookId === newLookId;
  });
}

/** Takes two render passes for any number of tiles, and shades only what each tile shows. */
export function presentTiles(
  host: RenderHost,
  stream: Stream,
  parameters: FrameParameters,
  tiles: TileView[],
): void {
  const { graphics } = stream;
  const scene = getScene(stream);
  const tracking = { ...advanceTracking(stream, parameters), particleField: undefined };
  const sharedParameters = { ...parameters, tracking, loop: getLoop(stream) };
  const layout = createTileLayout(tiles);
  const plans = layout.regions.map(({ rect: cell }, index) => {
    const crop = computeTileCrop(scene.source.size, cell);
    const output = { size: crop.size, sourceMap: scene.analysis.colorMap, isTile: true };
    const tileParameters = { ...sharedParameters, effect: tiles[index].tileEffect };
    return { cell, crop, ...planFrame(graphics, scene, tileParameters, output) };
  });

  const shadingSize = scaleSize(scene.analysis.size, SHADING_SCALE);
  const entries = plans.flatMap(({ crop, shadingCalls }) =>
    shadingCalls.map((call) => ({ call, ...resizeCrop(crop, shadingSize) })),
  );
  const remainingMaps = renderAtlas(graphics, 'tile/shading', entries);
  host.presentViews(graphics, layout, (canvas) => {
    for (const { cell, crop, shadingCalls, createFinalPass } of plans) {
      const draw = createFinalPass(remainingMaps.splice(0, shadingCalls.length));
      drawInCell(graphics.Skia, canvas, cell, crop.rect, draw);
    }
  });
}
