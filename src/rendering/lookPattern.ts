'worklet';

import type { Size } from '@/domain/geometry';

import {
  createPictureTexture,
  disableFiltering,
  renderProgram,
  type Program,
  type Texture,
} from './graphics/drawProgram';
import { isTargetComplete, shareTarget, type GraphicsContext } from './graphics/graphicsContext';
import { getPixelsPerUnit, scaleSize } from './graphics/pictureSpace';
import type { LookOutput } from './lookOutput';
import type { LookPattern } from './looks/lookDefinition';
import { createPatternProgram } from './shaders/lookPrograms';

/** Not a power of two, for which some drivers would compile every shader a second time. */
const TILE_PATTERN_PIXELS_PER_UNIT = 260;
const MAX_BAKED_TEXELS_PER_FRAME = 500_000;
const MAX_PATTERN_DIMENSION_PX = 2560;
/** Above this many texels per output pixel, a pattern needs mipmaps. */
const MAX_UNFILTERED_REDUCTION = 1.3;
const MAX_PERIOD_ERROR_PX = 0.01;
/** Makes 4:3, 16:9, 19.5:9 and 20:9 exact, and stretches any other pattern by at most 1.4%. */
const EXTENT_STEPS_PER_UNIT = 36;

const RESAMPLE_PROGRAM: Program = {
  key: 'resample/pattern',
  sksl: `
    uniform shader patternMap;
    float4 main(float2 position) { return patternMap.eval(position); }`,
};

/** Lets copies of a picture share a pattern, although their sizes are rounded differently. */
function roundExtent(extent: Size): Size {
  const { width, height } = scaleSize(extent, EXTENT_STEPS_PER_UNIT);
  return { width: width / EXTENT_STEPS_PER_UNIT, height: height / EXTENT_STEPS_PER_UNIT };
}

/** Bakes the pattern on first use. */
export function renderPattern(
  graphics: GraphicsContext,
  lookId: string,
  pattern: LookPattern,
  pictureExtent: Size,
  { isTile, onPatternPending }: Pick<LookOutput, 'isTile' | 'onPatternPending'>,
): Texture {
  const { sksl, period, pixelsPerUnit: maxPixelsPerUnit, filter } = pattern;
  const isRepeated = period !== undefined;
  const extent = isRepeated ? { width: period, height: period } : roundExtent(pictureExtent);
  const pixelsPerUnit = Math.min(
    maxPixelsPerUnit,
    isTile && !isRepeated ? TILE_PATTERN_PIXELS_PER_UNIT : Infinity,
    MAX_PATTERN_DIMENSION_PX / Math.max(extent.width, extent.height),
  );
  const name = isTile
    ? `tile/pattern/${lookId}`
    : `pattern/${lookId}/${extent.width}x${extent.height}`;
  const size = scaleSize(extent, pixelsPerUnit);
  const isIncremental = onPatternPending && size.width * size.height > MAX_BAKED_TEXELS_PER_FRAME;
  // The frame that first shows a look bakes nothing.
  const texelCount = graphics.sharedTargets.has(name) ? MAX_BAKED_TEXELS_PER_FRAME : 0;
  const maxRowCount = isIncremental ? Math.ceil(texelCount / size.width) : undefined;
  const target = { name, size, contentKey: lookId, maxRowCount };
  const owner = isTile ? graphics : shareTarget(graphics, name);
  const { image } = renderProgram(owner, target, {
    program: createPatternProgram(lookId, sksl),
    extent,
    uniforms: [extent.width / 2, extent.height / 2],
    textures: [],
  });
  if (isIncremental && !isTargetComplete(owner, name)) {
    onPatternPending();
    const tileMap = renderPattern(graphics, lookId, pattern, pictureExtent, { isTile: true });
    return { ...tileMap, filter: 'linear' };
  }
  return {
    ...createPictureTexture(image, isRepeated ? extent : pictureExtent),
    isRepeated,
    filter,
  };
}

/** Selects one period if it lies on the output's pixel grid, because it stays in the texture cache. */
function selectFilteredArea(
  { image, transform: [texelWidth], isRepeated }: Texture,
  extent: Size,
  size: Size,
): { extent: Size; size: Size; isRepeated: boolean } {
  const period = texelWidth * image.width();
  const isAligned = (['width', 'height'] as const).every((axis) => {
    const borderPx = (size[axis] * (1 + period / extent[axis])) / 2;
    return Math.abs(borderPx - Math.round(borderPx)) < MAX_PERIOD_ERROR_PX;
  });
  if (!isRepeated || !isAligned) return { extent, size, isRepeated: false };
  const periodExtent = { width: period, height: period };
  return {
    extent: periodExtent,
    size: scaleSize(periodExtent, getPixelsPerUnit(size)),
    isRepeated,
  };
}

/** Filters the pattern once, to one texel per output pixel, so that no frame has to filter it. */
export function prefilterPattern(
  graphics: GraphicsContext,
  lookId: string,
  patternMap: Texture,
  extent: Size,
  { size, isTile }: Pick<LookOutput, 'size' | 'isTile'>,
): Texture {
  const [texelWidth] = patternMap.transform;
  const isReduced = 1 / (texelWidth * getPixelsPerUnit(size)) > MAX_UNFILTERED_REDUCTION;
  const input: Texture = isReduced ? { ...patternMap, filter: 'trilinear' } : patternMap;
  const isOversized = Math.max(size.width, size.height) > MAX_PATTERN_DIMENSION_PX;
  if (isOversized || input.filter === 'nearest') return input;
  const area = selectFilteredArea(patternMap, extent, size);
  const texture = renderProgram(
    graphics,
    {
      name: isTile ? `tile/filtered-pattern/${lookId}` : 'filtered-pattern',
      size: area.size,
      contentKey: `${lookId}/${patternMap.image.width()}/${area.isRepeated}`,
    },
    { program: RESAMPLE_PROGRAM, extent: area.extent, uniforms: [], textures: [input] },
  );
  return { ...disableFiltering(texture), isRepeated: area.isRepeated };
}
