import { describe, expect, it, vi } from 'vitest';

import type { EffectSettings } from '@/domain/effects';
import { FULL_FRAMING } from '@/domain/geometry';
import type { FaceMesh, VisionResult } from '@/domain/vision';
import { createFaceMesh } from '@/vision/faceMesh';
import { LANDMARKS } from '@/vision/faceTopology';

import { createRenderEngine } from './engine/createRenderEngine';
import { analyzeFrame } from './frameAnalysis';
import { readImagePixels } from './graphics/imagePixels';
import * as looks from './looks';
import { createSource } from './source';
import { renderSubjectMaps } from './subjectMaps';
import { loadCpuSkia } from '../../tests/support/loadCpuSkia';
import {
  createCpuHost,
  createFrameParameters,
  SESSION_OPTIONS,
} from '../../tests/support/rendering/createCpuHost';
import {
  createPicture,
  readColor,
  type TestPicture,
} from '../../tests/support/rendering/testPictures';
import { createNeutralLandmarks } from '../../tests/support/vision/createFakeModels';

vi.mock('@/rendering/graphics/drawProgram', async (importOriginal) =>
  (await import('../../tests/support/rendering/limitPassSizes')).limitPassSizes(importOriginal),
);

const skia = await loadCpuSkia();
const SIZE = { width: 128, height: 128 };
const SKIN_COLOR = [120, 70, 50];
const WALL_COLOR = [170, 190, 220];

describe('background-only', () => {
  // The person fills the left half, with one strand of hair in column 66.
  const isPersonColumn = (column: number) => column < 64 || column === 66;
  const picture = createPicture(SIZE, (x) =>
    isPersonColumn(Math.floor(x * SIZE.width)) ? SKIN_COLOR : WALL_COLOR,
  );
  // The mask is one column too wide, and misses the strand.
  const values = Uint8Array.from({ length: 256 * 256 }, (_, index) =>
    index % 256 < 130 ? 255 : 0,
  );
  const result: VisionResult = {
    faces: [],
    personMask: { width: 256, height: 256, values },
    isPersonDetected: true,
  };

  function openStream(effect: Partial<EffectSettings>) {
    const { commands } = createRenderEngine(createCpuHost(skia), 0);
    commands.openStream(1, SESSION_OPTIONS);
    commands.setFrame(1, picture, FULL_FRAMING);
    return (isPersonDetected: boolean, timeMs = 0) => {
      commands.setVisionResult(1, { ...result, isPersonDetected });
      const parameters = createFrameParameters({ lookId: 'chrome', ...effect }, { timeMs });
      return commands.renderVideoFrame(1, parameters, SIZE) as typeof picture;
    };
  }

  const pickColumns = ({ payload }: typeof picture, isPerson: boolean) =>
    payload.filter((_, index) => isPersonColumn((index >> 2) % SIZE.width) === isPerson);

  it('keeps every pixel of the person and gives every other pixel the look', () => {
    const output = openStream({ backgroundOnly: true })(true);
    expect(pickColumns(output, true)).toEqual(pickColumns(picture, true));
    expect(pickColumns(output, false)).toEqual(pickColumns(openStream({})(true), false));
  });

  it('keeps the glow behind the person', () => {
    const output = openStream({ backgroundOnly: true, intensity: 0, glowId: 'sparkles' })(true);
    expect(pickColumns(output, true)).toEqual(pickColumns(picture, true));
    expect(pickColumns(output, false)).not.toEqual(pickColumns(picture, false));
  });

  it('cross-fades to the whole frame after the person is lost', () => {
    const renderMasked = openStream({ backgroundOnly: true });
    const renderWhole = openStream({});
    renderMasked(true);
    const [red] = readColor(renderMasked(false, 650), 10, 64);
    const [effectRed] = readColor(renderWhole(false, 650), 10, 64);
    expect(Math.abs(red - (SKIN_COLOR[0] + effectRed) / 2)).toBeLessThanOrEqual(1);
    expect(renderMasked(false, 800)).toEqual(renderWhole(false, 800));
  });
});

describe('face map', () => {
  const UPPER_EYELID = 159;
  const LOWER_EYELID = 145;

  function computeMidpoint(
    { positions }: FaceMesh,
    first: number,
    second = first,
  ): [number, number] {
    const computeMean = (axis: number) =>
      (positions[first * 2 + axis] + positions[second * 2 + axis]) / 2;
    return [computeMean(0), computeMean(1)];
  }

  /** Returns a function that reads the map between two landmarks, or above them. */
  function renderFace(color: number[], opacity: number) {
    const host = createCpuHost(skia);
    const source = createSource(
      host.loadFrame(createPicture(SIZE, (_, y) => (y < 0.25 ? color : SKIN_COLOR))),
      0,
      FULL_FRAMING,
    );
    const face = createFaceMesh(createNeutralLandmarks([64, 72], 76), SIZE, opacity);
    const result = {
      faces: [{ ...face, mouthOpenness: 0 }],
      personMask: null,
      isPersonDetected: true,
    };
    const { image } = renderSubjectMaps(
      host,
      source,
      analyzeFrame(host, source),
      result,
      '',
    ).faceMap!;
    const pixels = readImagePixels(image);
    return (first: number, second = first, offsetY = 0) => {
      const [x, y] = computeMidpoint(face, first, second);
      const index =
        Math.floor((y + offsetY) * image.height()) * image.width() + Math.floor(x * image.width());
      const [normalX, , faceWeight, featureWeight] = Array.from(
        pixels.subarray(index * 4, index * 4 + 4),
        (level) => level / 255,
      );
      return { normalX: 2 * normalX - 1, faceWeight, featureWeight };
    };
  }

  it('wraps the cheeks, continues over the forehead, and marks eyes but not closed lips', () => {
    const readTexel = renderFace(SKIN_COLOR, 1);
    expect(readTexel(LANDMARKS.leftCheek)).toMatchObject({ faceWeight: 1, featureWeight: 0 });
    expect(readTexel(LANDMARKS.leftCheek).normalX).toBeLessThan(-0.3);
    expect(readTexel(LANDMARKS.rightCheek).normalX).toBeGreaterThan(0.3);
    expect(readTexel(LANDMARKS.forehead, LANDMARKS.forehead, -0.07).faceWeight).toBeGreaterThan(
      0.9,
    );
    expect(readTexel(LANDMARKS.forehead, LANDMARKS.forehead, -0.25).faceWeight).toBe(0);
    expect(readTexel(UPPER_EYELID, LOWER_EYELID).featureWeight).toBe(1);
    expect(readTexel(LANDMARKS.upperLip, LANDMARKS.lowerLip).featureWeight).toBe(0);
  });

  it('removes the detail of a look from the eyes, and faceDetailFade of it from the skin', () => {
    const face = createFaceMesh(createNeutralLandmarks([64, 64], 100), SIZE, 1);
    const { commands } = createRenderEngine(createCpuHost(skia), 0);
    commands.openStream(1, SESSION_OPTIONS);
    commands.setFrame(
      1,
      createPicture(SIZE, () => SKIN_COLOR),
      FULL_FRAMING,
    );
    commands.setVisionResult(1, { faces: [face], personMask: null, isPersonDetected: true });
    using getLook = vi.spyOn(looks, 'getLookDefinition').mockReturnValue({
      id: 'black',
      name: 'Black',
      baseSaturation: 1,
      shading: 'Material shadeSurface(Surface surface) { return createMaterial(float3(1)); }',
      detail: 'float3 shadeDetail(Detail detail) { return float3(0); }',
      faceDetailFade: 0.5,
    });
    const output = commands.renderVideoFrame(1, createFrameParameters({ intensity: 100 }), SIZE);
    expect(getLook).toHaveBeenCalled();
    const readRed = (x: number, y: number) =>
      readColor(output as TestPicture, Math.floor(x * SIZE.width), Math.floor(y * SIZE.height))[0] /
      SKIN_COLOR[0];
    expect(readRed(...computeMidpoint(face, UPPER_EYELID, LOWER_EYELID))).toBeCloseTo(1, 1);
    expect(readRed(...computeMidpoint(face, LANDMARKS.leftCheek))).toBeCloseTo(0.5, 1);
    expect(readRed(0, 0.99)).toBe(0);
  });

  it('stops at the hairline and scales with opacity', () => {
    const readTexel = renderFace([15, 15, 15], 0.5);
    expect(readTexel(LANDMARKS.forehead, LANDMARKS.forehead, -0.07).faceWeight).toBeLessThan(0.1);
    expect(readTexel(LANDMARKS.leftCheek).faceWeight).toBeCloseTo(0.5, 1);
  });
});
