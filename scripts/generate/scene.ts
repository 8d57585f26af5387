// Writes the still life that the fake camera and the paywall show: `npm run generate:scene`.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { getChromiumLaunchOptions } from '../browser/chromium';
import { ROOT_DIRECTORY } from '../directories';

/** Larger than every output, because scaling down is the anti-aliasing. */
const RENDER_SIZE = { width: 3072, height: 4096 };
const OUTPUTS = [
  { path: 'dev/fakes/camera/scene.jpg', height: 2048 },
  { path: 'assets/showcase-scene.jpg', height: 1200 },
];

/** Runs in the page. Returns a PNG data URL. */
function renderShader(options: { fragmentSource: string; width: number; height: number }): string {
  const { fragmentSource, width, height } = options;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const gl = canvas.getContext('webgl2', { antialias: false })!;
  const vertexSource = `#version 300 es
    void main() { gl_Position = vec4(gl_VertexID == 1 ? 3 : -1, gl_VertexID == 2 ? 3 : -1, 0, 1); }`;

  const program = gl.createProgram();
  for (const source of [vertexSource, fragmentSource]) {
    const shader = gl.createShader(
      source === vertexSource ? gl.VERTEX_SHADER : gl.FRAGMENT_SHADER,
    )!;
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    if (!gl.getShaderParameter(shader, gl.COMPILE_STATUS)) {
      throw new Error(`Cannot compile the shader: ${gl.getShaderInfoLog(shader)}`);
    }
    gl.attachShader(program, shader);
  }
  gl.linkProgram(program);
  gl.useProgram(program);
  gl.uniform2f(gl.getUniformLocation(program, 'resolution'), width, height);

  // Reading a pixel after each band keeps every GPU task shorter than the watchdog's timeout.
  const bandHeight = 64;
  gl.enable(gl.SCISSOR_TEST);
  for (let y = 0; y < height; y += bandHeight) {
    gl.scissor(0, y, width, bandHeight);
    gl.drawArrays(gl.TRIANGLES, 0, 3);
    gl.readPixels(0, y, 1, 1, gl.RGBA, gl.UNSIGNED_BYTE, new Uint8Array(4));
  }
  return canvas.toDataURL();
}

async function generateScene(): Promise<void> {
  const shaderSources = ['sceneGeometry.glsl', 'sceneShading.glsl'].map((fileName) =>
    readFileSync(join(__dirname, fileName), 'utf8'),
  );
  const fragmentSource = ['#version 300 es', 'precision highp float;', ...shaderSources].join('\n');

  await using browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  const dataUrl = await page.evaluate(renderShader, { fragmentSource, ...RENDER_SIZE });
  const png = Buffer.from(dataUrl.split(',')[1], 'base64');

  for (const { path, height } of OUTPUTS) {
    await sharp(png)
      .resize({ height })
      .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
      .toFile(join(ROOT_DIRECTORY, path));
    console.log(`Wrote ${path}`);
  }
}

void generateScene();
