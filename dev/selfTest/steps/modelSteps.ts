import type { VisionResult } from '@/domain/vision';
import type { Services } from '@/services/Services';
import { LANDMARKS } from '@/vision/faceTopology';

import { readPicture, withFixturePhoto } from '../pictures';
import { checkNear, type SelfTestStep } from '../selfTestStep';

// Positions are in pixels of portrait.svg.
const PORTRAIT_SIZE = { width: 384, height: 512 };
const EXPECTED_LANDMARKS = [
  { index: LANDMARKS.leftEyeOuterCorner, x: 144, y: 199 },
  { index: LANDMARKS.rightEyeOuterCorner, x: 240, y: 199 },
  { index: LANDMARKS.upperLip, x: 192, y: 270 },
  { index: LANDMARKS.chin, x: 192, y: 314 },
];
const EXPECTED_MASK_LEVELS = [
  { x: 192, y: 220, level: 255 },
  { x: 192, y: 450, level: 255 },
  { x: 40, y: 220, level: 0 },
  { x: 330, y: 40, level: 0 },
];
const LANDMARK_TOLERANCE_PX = 8;
const MASK_TOLERANCE_LEVELS = 32;

async function analyzePortrait(
  services: Services,
  needsPersonMask: boolean,
): Promise<VisionResult> {
  const picture = await withFixturePhoto(services, 'portrait', (frame) =>
    readPicture(services, frame),
  );
  const session = services.inference.openSession();
  return session
    .analyzeFrame({ ...picture, timeMs: 0, needsPersonMask })
    .finally(() => session.close());
}

function checkLandmarks({ faces: [face] }: VisionResult): string {
  if (!face) throw new Error('The result has no face');
  const errorsPx = EXPECTED_LANDMARKS.map(({ index, x, y }) =>
    Math.hypot(
      face.positions[2 * index] * PORTRAIT_SIZE.width - x,
      face.positions[2 * index + 1] * PORTRAIT_SIZE.height - y,
    ),
  );
  return checkNear('errorPx', Math.max(...errorsPx), 0, LANDMARK_TOLERANCE_PX);
}

function checkMask({ personMask: mask }: VisionResult): string {
  if (!mask) throw new Error('The result has no personMask');
  const errors = EXPECTED_MASK_LEVELS.map(({ x, y, level }) => {
    const column = Math.floor((x * mask.width) / PORTRAIT_SIZE.width);
    const row = Math.floor((y * mask.height) / PORTRAIT_SIZE.height);
    return Math.abs(mask.values[row * mask.width + column] - level);
  });
  return checkNear('errorLevels', Math.max(...errors), 0, MASK_TOLERANCE_LEVELS);
}

export function listModelSteps(services: Services): SelfTestStep[] {
  return [
    {
      name: 'model/face-detection',
      run: async () =>
        checkNear('faceCount', (await analyzePortrait(services, false)).faces.length, 1, 0),
    },
    {
      name: 'model/face-landmarks',
      run: () => analyzePortrait(services, false).then(checkLandmarks),
    },
    {
      name: 'model/person-segmentation',
      run: () => analyzePortrait(services, true).then(checkMask),
    },
  ];
}
