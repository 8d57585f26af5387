import type * as programs from '@/rendering/graphics/drawProgram';
import { getPixelsPerUnit, scaleSize } from '@/rendering/graphics/pictureSpace';

const MAX_PIXELS_PER_UNIT = 16;
const SLOW_PROGRAM_KEYS = /^(pattern|sprites|body|material|controls|analysis\/(slope|smoothing))/;

/**
 * A `vi.mock` factory for the module `drawProgram`. CPU Skia takes seconds to bake or shade an effect,
 * so this runs those passes on fewer texels. Their textures still cover the same picture space.
 */
export async function limitPassSizes(
  importOriginal: () => Promise<typeof programs>,
): Promise<typeof programs> {
  const original = await importOriginal();
  return {
    ...original,
    renderProgram(graphics, target, call) {
      const scale = SLOW_PROGRAM_KEYS.test(call.program.key)
        ? Math.min(1, MAX_PIXELS_PER_UNIT / getPixelsPerUnit(target.size))
        : 1;
      return original.renderProgram(
        graphics,
        { ...target, size: scaleSize(target.size, scale) },
        call,
      );
    },
  };
}
