// Generates the model assets of phones and browsers from Google's npm packages.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import type { ModelName } from '@/vision/models';

import { readCanonicalFace } from './readCanonicalFace';
import { replaceCustomOperator } from './replaceCustomOperator';

const ASSET_DIRECTORY = 'assets/models';
const WEB_DIRECTORY = 'public/vision';
/** LiteRT loads the `compat` build in browsers without relaxed SIMD, such as Safari. */
const RUNTIME_FILE_NAMES = ['litert_wasm_internal', 'litert_wasm_compat_internal'].flatMap(
  (name) => [`${name}.js`, `${name}.wasm`],
);

type OutputFile = [fileName: string, contents: Uint8Array | string];

function readPackageFile(specifier: string): Buffer {
  return readFileSync(createRequire(import.meta.url).resolve(specifier));
}

/** Reads one file of face_mesh's Emscripten archive, whose index is in the loader script. */
function readFaceMeshAsset(fileName: string): Buffer {
  const archiveName = '@mediapipe/face_mesh/face_mesh_solution_packed_assets';
  const loaderSource = readPackageFile(`${archiveName}_loader.js`).toString();
  const match = new RegExp(`/${fileName}", "start": (\\d+), "end": (\\d+)`).exec(loaderSource);
  if (!match) throw new Error(`fileName (${fileName}) is not in ${archiveName}.data`);
  return readPackageFile(`${archiveName}.data`).subarray(Number(match[1]), Number(match[2]));
}

function writeFiles(outputDirectory: string, files: OutputFile[]): void {
  mkdirSync(outputDirectory, { recursive: true });
  for (const [fileName, contents] of files)
    writeFileSync(join(outputDirectory, fileName), contents);
}

const models: Record<ModelName, Uint8Array> = {
  'face-detection': readPackageFile('@mediapipe/face_detection/face_detection_full_range.tflite'),
  'face-landmarks': readFaceMeshAsset('face_landmark.tflite'),
  'person-segmentation': replaceCustomOperator(
    readPackageFile('@mediapipe/selfie_segmentation/selfie_segmentation.tflite'),
  ),
};
const modelFiles = Object.entries(models).map(([name, bytes]): OutputFile => [
  `${name}.tflite`,
  bytes,
]);
const runtimeFiles = RUNTIME_FILE_NAMES.map((fileName): OutputFile => [
  fileName,
  readPackageFile(`@litertjs/core/wasm/${fileName}`),
]);
const face = readCanonicalFace(readFaceMeshAsset('geometry_pipeline_metadata_landmarks.binarypb'));

writeFiles(ASSET_DIRECTORY, [...modelFiles, ['canonical-face.json', JSON.stringify(face)]]);
writeFiles(WEB_DIRECTORY, [...modelFiles, ...runtimeFiles]);
