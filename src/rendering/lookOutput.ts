import type { Size } from '@/domain/geometry';

import type { Texture } from './graphics/drawProgram';

export interface LookOutput {
  size: Size;
  /** The source, filtered for `size`. */
  sourceMap: Texture;
  /** A tile has a coarser pattern, in targets of its own. */
  isTile: boolean;
  /**
   * If set, a large pattern is baked over several frames. Until it is complete, each frame uses the
   * tile's pattern and calls this.
   */
  onPatternPending?: () => void;
}
