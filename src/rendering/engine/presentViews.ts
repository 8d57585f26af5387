'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import type { EffectSettings, GlowId } from '@/domain/effects';
import type { ParticleField } from '@/domain/trackingSnapshot';
import { isPersonMissing } from '@/vision/personPresence';

import { clipToRect } from '../graphics/drawProgram';
import type { Rect } from '../graphics/pictureSpace';
import { getLookDefinition } from '../looks';
import { renderFrame, type RenderParameters } from '../renderFrame';
import { createMaterialProgram } from '../shaders/lookPrograms';
import { updateParticleField } from '../tracking/particleField';
import type { TrackingState } from '../tracking/trackingState';
import type { FrameParameters, FrameReport, RenderHost, ViewDescription } from './engineTypes';
import {
  advanceTracking,
  getEdgeMap,
  getLoop,
  getScene,
  getSource,
  renderStream,
  type Stream,
} from './stream';
import { computeCoverSize, createTileLayout, createViewLayout } from './viewLayout';

/** Compiling all looks in the frame that opens the grid would block input. */
const MAX_NEW_LOOKS_PER_FRAME = 2;
/** The share of the cropped height that is above a tile. Faces are usually above the centre. */
const TILE_TOP_CROP_FRACTION = 0.38;

type TileView = ViewDescription & { tileEffect: EffectSettings };

function updateTileParticles(
  stream: Stream,
  glowId: GlowId,
  tracking: TrackingState,
): ParticleField {
  if (tracking.particleField?.glowId === glowId) return tracking.particleField;
  const previous = stream.tileParticleFields.get(glowId);
  const field = updateParticleField(
    previous && previous.timeMs <= tracking.timeMs ? previous : undefined,
    { glowId, randomSeed: stream.options.randomSeed, getEdgeMap: () => getEdgeMap(stream) },
    tracking.timeMs,
  );
  stream.tileParticleFields.set(glowId, field);
  return field;
}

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
  const tracking = advanceTracking(stream, parameters);
  const tileParameters = tiles.map(({ tileEffect: effect }) => {
    const particleField = effect.glowId
      ? updateTileParticles(stream, effect.glowId, tracking)
      : undefined;
    return {
      ...parameters,
      effect,
      loop: getLoop(stream),
      tracking: { ...tracking, particleField },
    };
  });
  const layout = createTileLayout(tiles);
  host.presentViews(layout, (canvas) => {
    layout.regions.forEach(({ rect }, index) => {
      drawTile(stream, canvas, tileParameters[index], rect);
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
