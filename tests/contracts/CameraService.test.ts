import { describe, expect, test } from 'vitest';

import type { CameraConfiguration } from '@/services/CameraService';
import type { Services } from '@/services/Services';

import { createFakeCameraService } from '../../dev/fakes/createFakeCameraService';
import { createFakeFileService } from '../../dev/fakes/createFakeFileService';
import { createFakeMediaService } from '../../dev/fakes/createFakeMediaService';
import { createFakeRenderService } from '../../dev/fakes/createFakeRenderService';
import { createCameraFixture } from '../support/native/createCameraFixture';
import { listImplementations } from '../support/native/platforms';

const VIDEO_MODE: CameraConfiguration = { facing: 'front', mode: 'video', isAudioEnabled: true };
const CLIP = { outputPath: 'temporary/clip.mp4', maxDurationMs: 8000 };

function createFakeFixture(): Pick<Services, 'camera' | 'files'> {
  const files = createFakeFileService();
  const media = createFakeMediaService(files);
  return {
    camera: createFakeCameraService({ files, media, render: createFakeRenderService() }),
    files,
  };
}

describe.each(listImplementations(createFakeFixture, createCameraFixture))(
  'CameraService: $name',
  ({ createFixture }) => {
    test.each(['front', 'rear'] as const)('startCamera describes the %s camera', async (facing) => {
      const info = await createFixture().camera.startCamera({ ...VIDEO_MODE, facing });
      expect(info).toMatchObject({
        isMirrored: facing === 'front',
        canSwitchFacing: true,
        isMicrophoneUnavailable: false,
      });
      expect(info.maxZoom).toBeGreaterThan(1);
    });

    test.each(['photo', 'video'] as const)(
      'capturePhoto writes a still in %s mode',
      async (mode) => {
        const { camera, files } = createFixture();
        await camera.startCamera({ ...VIDEO_MODE, mode });
        expect(await camera.capturePhoto('temporary/photo.jpg')).toEqual({
          width: 3024,
          height: 4032,
        });
        expect(await files.hasFile('temporary/photo.jpg')).toBe(true);
      },
    );

    test('stop is idempotent, and the file exists once the recording has finished', async () => {
      const { camera, files } = createFixture();
      await camera.startCamera(VIDEO_MODE);
      const recording = await camera.startRecording(CLIP);
      recording.stop();
      recording.stop();
      await recording.finished;
      expect(await files.hasFile(CLIP.outputPath)).toBe(true);
    });

    test('stopCamera ends a recording and keeps its file', async () => {
      const { camera, files } = createFixture();
      await camera.startCamera(VIDEO_MODE);
      const recording = await camera.startRecording(CLIP);
      await Promise.all([camera.stopCamera(), recording.finished]);
      expect(await files.hasFile(CLIP.outputPath)).toBe(true);
    });

    test('a stop during the start wins, and a stopped camera rejects captures', async () => {
      const { camera } = createFixture();
      await Promise.all([camera.startCamera(VIDEO_MODE), camera.stopCamera()]);
      const expected = { code: 'camera-failed' };
      await expect(camera.capturePhoto('photo.jpg')).rejects.toMatchObject(expected);
      await expect(camera.startRecording(CLIP)).rejects.toMatchObject(expected);
    });
  },
);
