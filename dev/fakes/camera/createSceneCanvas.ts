import type { FakeState } from '../fakeState';
import { addSensorNoise } from './sensorNoise';

export interface SceneCanvas {
  canvas: HTMLCanvasElement;
  drawScene(timeMs: number, state: FakeState): void;
}

/** The scene extends past each edge of the frame by this fraction, which bounds its motion. */
const OVERSCAN_FRACTION = 1 / 80;
const HORIZONTAL_PERIOD_MS = 9000;
const VERTICAL_PERIOD_MS = 13_000;

/** Scales `scene` once, so that each frame costs one copy. Motion is a slow hand-held drift. */
export function createSceneCanvas(scene: ImageBitmap, height: number): SceneCanvas {
  const width = Math.round((height * scene.width) / scene.height);
  const sceneWidth = width * (1 + 2 * OVERSCAN_FRACTION);
  const sceneHeight = height * (1 + 2 * OVERSCAN_FRACTION);

  const scaledScene = createContext(Math.round(sceneWidth), Math.round(sceneHeight));
  scaledScene.imageSmoothingQuality = 'high';
  scaledScene.drawImage(scene, 0, 0, scaledScene.canvas.width, scaledScene.canvas.height);
  const context = createContext(width, height);

  return {
    canvas: context.canvas,
    drawScene(timeMs, { hasSceneMotion, noiseStandardDeviation }) {
      const computeOffset = (periodMs: number) =>
        OVERSCAN_FRACTION * (Math.sin(hasSceneMotion ? (2 * Math.PI * timeMs) / periodMs : 0) - 1);
      const x = width * computeOffset(HORIZONTAL_PERIOD_MS);
      const y = height * computeOffset(VERTICAL_PERIOD_MS);
      context.drawImage(scaledScene.canvas, x, y, sceneWidth, sceneHeight);

      if (noiseStandardDeviation === 0) return;
      const frame = context.getImageData(0, 0, width, height);
      addSensorNoise(frame.data, noiseStandardDeviation);
      context.putImageData(frame, 0, 0);
    },
  };
}

function createContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  // Keeps the pixels in main memory, where a webcam delivers them too.
  return canvas.getContext('2d', { alpha: false, willReadFrequently: true })!;
}
