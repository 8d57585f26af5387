'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import type { EffectSettings } from '@/domain/effects';
import { isPersonMissing } from '@/vision/personPresence';

import { clipToRect } from '../graphics/drawProgram';
import type { Rect } from '../graphics/pictureSpace';
import { getLookDefinition } from '../looks';
import { renderFrame, type RenderParameters } from '../renderFrame';
import type { FrameParameters, FrameReport, RenderHost, ViewDescription } from './engineTypes';
import { advanceTracking, getLoop, getScene, getSource, renderStream, type Stream } from './stream';
import { computeCoverSize, createTileLayout, createViewLayout } from './viewLayout';
import { createMaterialProgram } from '../shaders/lookPrograms';

/** Compiling all looks in the frame that opens the grid would block input. */
const MAX_NEW_LOOKS_PER_FRAME = 2;
/** The share of the cropped height that is above a tile. Faces are usually above the centre. */
const TILE_TOP_CROP_FRACTION = 0.38;

type TileView = ViewDescription & { tileEffect: EffectSettings };

function drawTile(
  stream: Stream,
  canvas: SkCanvas,
  parameters: RenderParameters,
  rect: Rect,
): void {
  const scene = getScene(stream);
  const size = computeCoverSize(scene.source.size, rect);
  const output = { size, sourceMap: scene.analysis.colorMap, isTile: true };
  const draw = renderFrame(stream.graphics, scene, parameters, output);
  canvas.save();
  try {
    clipToRect(stream.graphics.Skia, canvas, rect);
    canvas.translate(
      rect.x - Math.round((size.width - rect.width) / 2),
      rect.y - Math.round((size.height - rect.height) * TILE_TOP_CROP_FRACTION),
    );
    draw(canvas);
  } finally {
    canvas.restore();
  }
}

function selectReadyTiles({ graphics }: Stream, tiles: TileView[]): TileView[] {
  const newLookIds = new Set<string>();
  return tiles.filter(({ tileEffect: { lookId } }) => {
    if (graphics.programs.has(createMaterialProgram(getLookDefinition(lookId)).key)) return true;
    if (newLookIds.size < MAX_NEW_LOOKS_PER_FRAME) newLookIds.add(lookId);
    return newLookIds.has(lookId);
  });
}

function presentTiles(
  host: RenderHost,
  stream: Stream,
  parameters: FrameParameters,
  tiles: TileView[],
): void {
  const tracking = { ...advanceTracking(stream, parameters), particleField: undefined };
  const sharedParameters = { ...parameters, tracking, loop: getLoop(stream) };
  const layout = createTileLayout(tiles);
  host.presentViews(layout, (canvas) => {
    layout.regions.forEach(({ rect }, index) => {
      drawTile(stream, canvas, { ...sharedParameters, effect: tiles[index].tileEffect }, rect);
    });
  });
}

/** Draws the stream's current frame to its full views, and to its tiles if `includesTiles`. */
export function presentViews(
  host: RenderHost,
  stream: Stream,
  parameters: FrameParameters,
  includesTiles: boolean,
): FrameReport {
  for (const view of stream.views) {
    if (view.tileEffect) continue;
    const layout = createViewLayout(view, getSource(stream).size);
    host.presentViews(layout, renderStream(stream, parameters, layout.size));
  }
  const tiles = stream.views.filter((view): view is TileView => view.tileEffect !== null);
  const readyTiles = includesTiles ? selectReadyTiles(stream, tiles) : [];
  if (readyTiles.length > 0) presentTiles(host, stream, parameters, readyTiles);

  const presence = parameters.effect.backgroundOnly ? stream.tracking?.personPresence : null;
  return {
    isPersonMissing: presence ? isPersonMissing(presence) : false,
    hasPendingTiles: readyTiles.length < tiles.length,
  };
}
