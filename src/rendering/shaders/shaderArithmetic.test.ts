import { expect, test, vi } from 'vitest';

import { GLOW_IDS, type EffectSettings } from '@/domain/effects';
import { limitSize } from '@/domain/geometry';

import { loadCpuSkia } from '../../../tests/support/loadCpuSkia';
import {
  createCpuHost,
  createFrameParameters,
} from '../../../tests/support/rendering/createCpuHost';
import { createTestFace } from '../../../tests/support/rendering/createTestFace';
import { createTestScene } from '../../../tests/support/rendering/createTestScene';
import { instrumentSksl } from '../../../tests/support/rendering/instrumentSksl';
import { createPicture } from '../../../tests/support/rendering/testPictures';
import * as programs from '../graphics/drawProgram';
import { readImagePixels } from '../graphics/imagePixels';
import { LOOKS } from '../looks';
import { renderFrame } from '../renderFrame';
import { readEdgeMap } from '../tracking/edgeMap';
import { updateTrackingState } from '../tracking/trackingState';

vi.mock('../graphics/drawProgram', async (importOriginal) => ({
  ...(await importOriginal<typeof programs>()),
  drawProgram: vi.fn(),
  renderProgram: vi.fn(),
}));

/** Odd, so that the centre and both axes, where polar coordinates are singular, are sampled. */
const SIZE = { width: 9, height: 9 };
const EXTENT = { width: 1, height: 1 };
const CASES = [
  { color: [0, 0, 0], hasFace: false, tilt: { pitchDegrees: 90, rollDegrees: -90 } },
  { color: [0, 0, 0], hasFace: true, tilt: { pitchDegrees: -90, rollDegrees: 90 } },
  { color: [255, 255, 255], hasFace: false, tilt: { pitchDegrees: -90, rollDegrees: -90 } },
  { color: [255, 0, 0], hasFace: true, tilt: { pitchDegrees: 90, rollDegrees: 90 } },
];

const host = createCpuHost(await loadCpuSkia());
const { renderProgram } = await vi.importActual<typeof programs>('../graphics/drawProgram');
const faceBounds = { x: -0.5, y: -0.5, ...EXTENT };
const faceMap = {
  ...programs.createPictureTexture(
    host.loadFrame(createPicture(SIZE, (x, y) => [255 * x, 255 * y, 255])),
    EXTENT,
  ),
  faceBounds,
  featureBounds: faceBounds,
};

function hasUndefinedArithmetic(call: programs.ProgramCall): boolean {
  const sksl = instrumentSksl([call.program.sksl].flat().join('\n'));
  const program = { key: `instrumented/${call.program.key}`, sksl };
  const { image } = renderProgram(host, { name: 'instrumented', size: SIZE }, { ...call, program });
  return readImagePixels(image).some((level) => level > 0);
}

function checkCall(call: programs.ProgramCall): void {
  const { key, sksl } = call.program;
  expect.soft(hasUndefinedArithmetic(call), `${key} has undefined arithmetic`).toBe(false);
  // A half has 16 bits on phones, but full precision here.
  const code = [sksl]
    .flat()
    .join('\n')
    .replace(/\/\/.*/g, '');
  expect.soft(/\bhalf[234]?\b/.test(code), `${key} uses half`).toBe(false);
}

// Every pass is checked with its real uniforms and textures, and then runs at a small size.
function interceptPasses(): void {
  vi.mocked(programs.drawProgram).mockImplementation((_graphics, _canvas, _size, call) =>
    checkCall(call),
  );
  vi.mocked(programs.renderProgram).mockImplementation((graphics, target, call) => {
    const { key } = call.program;
    const isBaked = /^(pattern|sprites)/.test(key) && graphics.programs.has(key);
    if (!isBaked) checkCall(call);
    return renderProgram(graphics, { ...target, size: limitSize(target.size, SIZE) }, call);
  });
}

function analyzeCase({ color, tilt, hasFace }: (typeof CASES)[number]) {
  const sceneHost = { ...host, targets: new Map() };
  const scene = {
    ...createTestScene(
      sceneHost,
      createPicture(SIZE, () => color),
    ),
    ...(hasFace && { faces: [createTestFace()], faceMap }),
  };
  return { scene, tilt, edgeMap: { ...readEdgeMap(sceneHost, scene, false), ...SIZE } };
}

let analyzedCases: ReturnType<typeof analyzeCase>[] | undefined;

function renderCases(effect: Partial<EffectSettings>): void {
  interceptPasses();
  analyzedCases ??= CASES.map(analyzeCase);
  for (const { scene, tilt, edgeMap } of analyzedCases) {
    const parameters = createFrameParameters(effect, { tilt });
    const { glowId } = parameters.effect;
    const observation = {
      glowId,
      randomSeed: 1,
      isPersonDetected: null,
      getEdgeMap: () => edgeMap,
    };
    const tracking = updateTrackingState(null, observation, 0);
    const output = { size: SIZE, sourceMap: scene.analysis.colorMap, isTile: false };
    host.createVideoPayload(
      host,
      SIZE,
      renderFrame(host, scene, { ...parameters, loop: null, tracking }, output),
    );
  }
}

test.each([
  ['position.x', false],
  ['1.0 / zero', true],
  ['saturate(zero / zero)', true],
  ['sqrt(position.x)', true],
  ['pow(position.x, 2.0)', true],
  ['normalize(float2(zero)).x', true],
  ['atan(position.y, position.x)', true],
  ['smoothstep(0.1, position.x, 0.3)', true],
])('the instrumentation reports %s as undefined: %s', (expression, expected) => {
  const sksl = `uniform float zero; float4 main(float2 position) { return float4(${expression}); }`;
  const call = { program: { key: expression, sksl }, extent: EXTENT, uniforms: [0], textures: [] };
  expect(hasUndefinedArithmetic(call)).toBe(expected);
});

test.each([...LOOKS.map(({ id }) => ({ lookId: id })), ...GLOW_IDS.map((glowId) => ({ glowId }))])(
  '%o is defined on black, white and red at extreme tilt',
  (effect) => {
    expect.hasAssertions();
    renderCases(effect);
  },
);
