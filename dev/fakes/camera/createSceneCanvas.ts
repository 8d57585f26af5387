import type { FakeState } from '../fakeState';
import { addSensorNoise } from './sensorNoise';

export interface SceneCanvas {
  canvas: HTMLCanvasElement;
  drawScene(timeMs: number, state: FakeState): void;
}

/** A moving scene extends past each edge of the frame by this fraction, which bounds its motion. */
const OVERSCAN_FRACTION = 1 / 80;
const HORIZONTAL_PERIOD_MS = 9000;
const VERTICAL_PERIOD_MS = 13_000;

/** Scales `scene` once, so that each frame costs one copy. Motion is a slow hand-held drift. */
export function createSceneCanvas(scene: ImageBitmap, height: number): SceneCanvas {
  const width = Math.round((height * scene.width) / scene.height);
  const scaledScene = createContext(width, height);
  scaledScene.imageSmoothingQuality = 'high';
  scaledScene.drawImage(scene, 0, 0, width, height);
  const context = createContext(width, height);

  return {
    canvas: context.canvas,
    drawScene(timeMs, { hasSceneMotion, noiseStandardDeviation }) {
      const overscan = hasSceneMotion ? OVERSCAN_FRACTION : 0;
      const computeOffset = (periodMs: number) =>
        overscan * (Math.sin((2 * Math.PI * timeMs) / periodMs) - 1);
      const x = width * computeOffset(HORIZONTAL_PERIOD_MS);
      const y = height * computeOffset(VERTICAL_PERIOD_MS);
      const scale = 1 + 2 * overscan;
      context.drawImage(scaledScene.canvas, x, y, width * scale, height * scale);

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
