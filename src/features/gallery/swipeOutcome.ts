export const DELETE_BUTTON_WIDTH = 64;

const FULL_SWIPE_FRACTION = 0.8;
const PROJECTION_SECONDS = 0.1;

export type SwipeOutcome = 'close' | 'reveal' | 'delete';

/**
 * `offset` and `velocity` are negative toward the left. Deleting cannot be undone, so it depends on
 * distance alone: a short, fast flick only reveals the button.
 */
export function resolveSwipe(offset: number, velocity: number, itemWidth: number): SwipeOutcome {
  'worklet';
  const projectedOffset = offset + velocity * PROJECTION_SECONDS;
  if (-Math.max(offset, projectedOffset) > itemWidth * FULL_SWIPE_FRACTION) return 'delete';
  return -projectedOffset > DELETE_BUTTON_WIDTH / 2 ? 'reveal' : 'close';
}
