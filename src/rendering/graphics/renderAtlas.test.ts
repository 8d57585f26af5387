import { expect, test } from 'vitest';

import { renderProgram, type ProgramCall } from './drawProgram';
import { readImagePixels } from './imagePixels';
import { renderAtlas } from './renderAtlas';
import { loadCpuSkia } from '../../../tests/support/loadCpuSkia';
import { createCpuHost } from '../../../tests/support/rendering/createCpuHost';

const host = createCpuHost(await loadCpuSkia());
const EXTENT = { width: 1, height: 2 };
const SIZE = { width: 8, height: 16 };
const SCALE = 4;
const RAMP_PROGRAM = {
  key: 'ramp',
  sksl: 'uniform float blue; float4 main(float2 position) { return float4(0.5 + 0.4 * position, blue, 1); }',
};
const COPY_PROGRAM = {
  key: 'copy',
  sksl: 'uniform shader map; float4 main(float2 position) { return map.eval(position); }',
};

function readMagnifiedRows(call: ProgramCall, y: number, height: number): Uint8Array {
  const size = { width: SCALE * SIZE.width, height: SCALE * SIZE.height };
  const pixels = readImagePixels(renderProgram(host, { name: 'output', size }, call).image);
  return pixels.slice(4 * size.width * SCALE * y, 4 * size.width * SCALE * (y + height));
}

test('each texture matches its call up to the border of its rect, without its neighbours', () => {
  const entries = [0, 1.25, 2.5, 3.75, 6, 9.25].map((y, index) => ({
    size: SIZE,
    rect: { x: 0, y, width: SIZE.width, height: 6.75 },
    call: { program: RAMP_PROGRAM, extent: EXTENT, uniforms: [index / 5], textures: [] },
  }));
  renderAtlas(host, 'atlas', entries).forEach((texture, index) => {
    const { call, rect } = entries[index];
    const copyCall = { program: COPY_PROGRAM, extent: EXTENT, uniforms: [], textures: [texture] };
    const expected = readMagnifiedRows(call, rect.y, rect.height);
    const actual = readMagnifiedRows(copyCall, rect.y, rect.height);
    const differences = actual.map((level, offset) => Math.abs(level - expected[offset]));
    expect(Math.max(...differences)).toBeLessThanOrEqual(1);
  });
});
