'worklet';

import { isPersonMissing } from '@/vision/personPresence';

import { needsScreenInference } from '../renderFrame';
import type { FrameParameters, FrameReport, RenderHost } from './engineTypes';
import { presentTiles, selectReadyTiles, type TileView } from './presentTiles';
import { getSource, renderStream, setVisionResult, type Stream } from './stream';
import { createViewLayout } from './viewLayout';

/** Draws the stream's current frame to its full views, and to its tiles if `includesTiles` is set. */
export function presentViews(
  host: RenderHost,
  stream: Stream,
  parameters: FrameParameters,
  includesTiles: boolean,
): FrameReport {
  // While inference pauses, tiles would keep drawing each face at its last position.
  const isResultStale = stream.visionResult && stream.visionSourceRevision < stream.sourceRevision;
  if (isResultStale && !needsScreenInference(parameters.effect)) setVisionResult(stream, null);

  // Tiles go first, because their readback would otherwise wait for the full view too.
  const tiles = stream.views.filter((view): view is TileView => view.tileEffect !== null);
  const readyTiles = selectReadyTiles(stream, tiles);
  if (includesTiles && readyTiles.length > 0) presentTiles(host, stream, parameters, readyTiles);

  let isPatternPending = false;
  for (const view of stream.views) {
    if (view.tileEffect) continue;
    const layout = createViewLayout(view, getSource(stream).size);
    const draw = renderStream(stream, parameters, layout.size, () => (isPatternPending = true));
    host.presentViews(stream.graphics, layout, draw);
  }

  const presence = parameters.effect.backgroundOnly ? stream.tracking?.personPresence : null;
  return {
    isPersonMissing: presence ? isPersonMissing(presence) : false,
    needsRedraw: isPatternPending || readyTiles.length < tiles.length,
  };
}
