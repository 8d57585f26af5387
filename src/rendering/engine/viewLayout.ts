'worklet';

import { limitSize, type Size } from '@/domain/geometry';

import type { ViewDescription, ViewLayout } from './engineTypes';
import { createFullRect, getPixelsPerUnit, scaleSize } from '../graphics/pictureSpace';
import { layOutCells } from '../graphics/renderAtlas';

const MAX_VIEW_SIZE = { width: 2048, height: 2048 };
/** A smaller source is scaled up to this, so that sprites and patterns stay sharp. */
const MIN_DETAIL_DIMENSION_PX = 1280;
const MAX_TILE_SIZE = { width: 200, height: 200 };

/** Returns `pictureSize` scaled to just cover `bounds`. */
export function computeCoverSize(pictureSize: Size, bounds: Size): Size {
  const scale = Math.max(bounds.width / pictureSize.width, bounds.height / pictureSize.height);
  const size = scaleSize(pictureSize, scale);
  // Rounding a crop to whole pixels changes its aspect ratio by up to this fraction. Keeping that
  // excess would make the platform resample the whole picture.
  const roundingError = 1 / getPixelsPerUnit(pictureSize);
  const excess = Math.max(size.width / bounds.width, size.height / bounds.height) - 1;
  return excess <= roundingError ? { width: bounds.width, height: bounds.height } : size;
}

/** Lays out the whole picture, with no more pixels than the view shows or the source provides. */
export function createViewLayout(view: ViewDescription, sourceSize: Size): ViewLayout {
  const detailPx = Math.max(sourceSize.width, sourceSize.height, MIN_DETAIL_DIMENSION_PX);
  const bounds = limitSize({ width: detailPx, height: detailPx }, MAX_VIEW_SIZE);
  const size = limitSize(computeCoverSize(sourceSize, view), bounds);
  return { type: 'view', size, regions: [{ viewId: view.viewId, rect: createFullRect(size) }] };
}

/** Lays out one region per tile, each with the aspect ratio of its view. */
export function createTileLayout(tiles: ViewDescription[]): ViewLayout {
  const { size, cells } = layOutCells(tiles.map((tile) => limitSize(tile, MAX_TILE_SIZE)));
  const regions = tiles.map(({ viewId }, index) => ({ viewId, rect: cells[index] }));
  return { type: 'tiles', size, regions };
}
