'worklet';

import { isPersonMissing } from '@/vision/personPresence';

import { needsScreenInference } from '../renderFrame';
import type { FrameParameters, FrameReport, RenderHost } from './engineTypes';
import { presentTiles, selectReadyTiles, type TileView } from './presentTiles';
import { getSource, renderStream, setVisionResult, type Stream } from './stream';
import { createViewLayout, type TileBatch } from './viewLayout';

/** Draws the stream's current frame to its full views, and to the tiles of `tileBatch`. */
export function presentViews(
  host: RenderHost,
  stream: Stream,
  parameters: FrameParameters,
  tileBatch: TileBatch | null,
): FrameReport {
  // While inference pauses, tiles would keep drawing each face at its last position.
  const isResultStale = stream.visionResult && stream.visionSourceRevision < stream.sourceRevision;
  if (isResultStale && !needsScreenInference(parameters.effect)) setVisionResult(stream, null);

  let isPatternPending = false;
  for (const view of stream.views) {
    if (view.tileEffect) continue;
    const layout = createViewLayout(view, getSource(stream).size);
    const draw = renderStream(stream, parameters, layout.size, () => (isPatternPending = true));
    host.presentViews(stream.graphics, layout, draw);
  }
  const tiles = stream.views.filter((view): view is TileView => view.tileEffect !== null);
  const readyTiles = tileBatch ? selectReadyTiles(stream, tiles) : [];
  if (tileBatch) presentTiles(host, stream, parameters, readyTiles, tileBatch);

  const presence = parameters.effect.backgroundOnly ? stream.tracking?.personPresence : null;
  return {
    isPersonMissing: presence ? isPersonMissing(presence) : false,
    needsRedraw: isPatternPending || readyTiles.length < tiles.length,
  };
}
