import { Asset } from 'expo-asset';

import { DEFAULT_EFFECT_SETTINGS, type EffectSettings } from '@/domain/effects';
import { FULL_FRAMING, type Size } from '@/domain/geometry';
import { MAX_PHOTO_DIMENSION_PX } from '@/domain/photoLimits';
import { withRenderSession } from '@/export/captureSource';
import {
  DEFAULT_SESSION_OPTIONS,
  type FrameHandle,
  type RenderRequest,
  type RenderSession,
  type RenderSessionOptions,
} from '@/services/RenderService';
import type { Services } from '@/services/Services';

import { getFramePixels } from './getFramePixels';
import type { Picture } from './signature';

const FIXTURES = {
  portrait: require('./fixtures/portrait.jpg'),
  sidewaysClip: require('./fixtures/sideways-clip.mp4'),
  sidewaysPhoto: require('./fixtures/sideways-photo.jpg'),
};

export const NO_EFFECT: EffectSettings = { ...DEFAULT_EFFECT_SETTINGS, intensity: 0 };

export const SESSION_OPTIONS: RenderSessionOptions = {
  ...DEFAULT_SESSION_OPTIONS,
  startTimeMs: 1500,
};

export async function loadFixtureUri(name: keyof typeof FIXTURES): Promise<string> {
  const asset = await Asset.fromModule(FIXTURES[name]).downloadAsync();
  return asset.localUri ?? asset.uri;
}

export async function withFixturePhoto<T>(
  { media }: Services,
  name: keyof typeof FIXTURES,
  runTask: (frame: FrameHandle) => Promise<T>,
): Promise<T> {
  const photo = await media.decodePhoto(await loadFixtureUri(name), MAX_PHOTO_DIMENSION_PX);
  return runTask(photo).finally(() => photo.release());
}

export function createRequest(frame: FrameHandle, changes?: Partial<RenderRequest>): RenderRequest {
  return {
    frame,
    framing: FULL_FRAMING,
    effect: NO_EFFECT,
    timeMs: SESSION_OPTIONS.startTimeMs,
    tilt: { pitchDegrees: 8, rollDegrees: -14 },
    hasWatermark: false,
    ...changes,
  };
}

export async function renderPicture(
  session: RenderSession,
  request: RenderRequest,
  { width, height }: Size,
): Promise<Picture> {
  const frame = await session.renderVideoFrame(request, { width, height });
  return { width, height, pixels: getFramePixels(frame).slice() };
}

/** Returns the pixels of `frame` without an effect. */
export function readPicture(services: Services, frame: FrameHandle): Promise<Picture> {
  return withRenderSession(services, SESSION_OPTIONS, (session) =>
    renderPicture(session, createRequest(frame), frame),
  );
}
