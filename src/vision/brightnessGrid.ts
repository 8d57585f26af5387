import { clampValue } from '@/domain/math';
import type { VisionInput } from '@/domain/vision';

/** The mean green level of each cell of a coarse grid, which is almost free of sensor noise. */
export type BrightnessGrid = Float32Array;

const GRID_DIMENSION = 16;
const SAMPLES_PER_CELL_SIDE = 6;
const TARGET_PEAK_LEVEL = 150;
const MAX_EXPOSURE_GAIN = 3;
/** Changes of a cell, in levels of 255, that count as noise and as certain motion. */
const NOISE_LEVELS = 3;
const MOTION_LEVELS = 9;

export function measureBrightness({ pixels, width, height }: VisionInput): BrightnessGrid {
  'worklet';
  const grid = new Float32Array(GRID_DIMENSION * GRID_DIMENSION);
  const sampleCount = GRID_DIMENSION * SAMPLES_PER_CELL_SIDE;
  for (let row = 0; row < sampleCount; row++) {
    const firstPixel = (((row * height) / sampleCount) | 0) * width;
    const firstCell = ((row / SAMPLES_PER_CELL_SIDE) | 0) * GRID_DIMENSION;
    for (let column = 0; column < sampleCount; column++) {
      const green = pixels[(firstPixel + (((column * width) / sampleCount) | 0)) * 4 + 1];
      grid[firstCell + ((column / SAMPLES_PER_CELL_SIDE) | 0)] += green;
    }
  }
  return grid.map((sum) => sum / SAMPLES_PER_CELL_SIDE ** 2);
}

/** Returns the factor that brings a dark picture to the exposure that the models expect. */
export function computeExposureGain(grid: BrightnessGrid): number {
  'worklet';
  const peakLevel = grid.reduce((peak, level) => Math.max(peak, level), 1);
  return clampValue(TARGET_PEAK_LEVEL / peakLevel, 1, MAX_EXPOSURE_GAIN);
}

/** Returns 0 for a still scene and 1 when anything has clearly moved. */
export function measureSceneMotion(previous: BrightnessGrid, current: BrightnessGrid): number {
  'worklet';
  const change = current.reduce(
    (peak, level, cell) => Math.max(peak, Math.abs(level - previous[cell])),
    0,
  );
  return clampValue((change - NOISE_LEVELS) / (MOTION_LEVELS - NOISE_LEVELS), 0, 1);
}
