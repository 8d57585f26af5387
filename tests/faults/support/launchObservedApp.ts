import { vi } from 'vitest';

import type { Tier } from '@/domain/entitlement';
import { AppError, type ErrorCode } from '@/domain/errors';
import { waitForDelay } from '@/domain/timeout';
import { selectTier } from '@/features/entitlement/entitlementSlice';
import { selectExportJobs } from '@/features/exportQueue/exportQueueSlice';
import { getRandomValue } from '@/rendering/random';
import type { MediaFile } from '@/services/SharingServices';

import { decodeFakeImage, type FakeRendering } from '../../../dev/fakes/createFakeRenderService';
import { createTestServices, TEST_BUILD_SETTINGS } from '../../support/createTestServices';
import { launchTestCamera } from '../../support/launchTestCamera';

const FAILURE_PROBABILITY = 0.02;

export type ObservedApp = Awaited<ReturnType<typeof launchObservedApp>>;

/** A file that left the app. `tier` is the one in effect when its delivery began. */
export interface Delivery {
  tier: Tier;
  isVideo: boolean;
  frames: FakeRendering[];
}

/** Delays the services' asynchronous methods, and fails some calls, as `seed` determines. */
function createUnreliableServices(seed: number) {
  const services = createTestServices({
    buildSettings: { ...TEST_BUILD_SETTINGS, backendUrl: 'http://backend.test' },
  });
  const { brightness, camera, database, files, media, photoLibrary, purchases, share } = services;
  let isFaulty = false;
  let drawCount = 0;
  const drawFraction = () => getRandomValue(seed, drawCount++);
  /** Half of all delays are 0. */
  const drawDelayMs = (maxDelayMs: number) =>
    Math.max(0, Math.round((2 * drawFraction() - 1) * maxDelayMs));

  function degradeMethods<Name extends string>(
    service: Record<NoInfer<Name>, (...parameters: never[]) => Promise<unknown>>,
    names: Name[],
    maxDelayMs: number,
    errorCode?: ErrorCode,
  ) {
    for (const name of names) {
      const callOriginal = service[name];
      service[name] = async (...parameters) => {
        if (!isFaulty) return callOriginal(...parameters);
        const delayMs = drawDelayMs(maxDelayMs);
        if (delayMs > 0) await waitForDelay(delayMs);
        if (errorCode && drawFraction() < FAILURE_PROBABILITY) {
          throw new AppError(errorCode, `Injected failure of ${name}`);
        }
        return callOriginal(...parameters);
      };
    }
  }

  camera.recorderStartDelayMs = drawDelayMs(800);
  camera.recorderFinishDelayMs = drawDelayMs(800);
  degradeMethods(brightness, ['getBrightness', 'setBrightness'], 300, 'timeout');
  degradeMethods(brightness, ['restoreBrightness'], 300);
  degradeMethods(camera, ['capturePhoto', 'startRecording'], 300, 'camera-failed');
  degradeMethods(database.connection, ['executeQuery'], 0, 'storage-full');
  degradeMethods(files, ['writeFile', 'moveFile', 'getAvailableBytes'], 50, 'storage-full');
  degradeMethods(media, ['decodePhoto', 'openVideoReader', 'probeVideo'], 1000, 'timeout');
  degradeMethods(photoLibrary, ['saveFile'], 500, 'storage-full');
  degradeMethods(purchases, ['requestPurchase', 'queryPurchases'], 1000, 'store-unavailable');
  degradeMethods(share, ['shareFile', 'shareToStories', 'getStoriesAvailability'], 500, 'timeout');
  return { services, startFaults: () => void (isFaulty = true) };
}

/** Launches the camera on unreliable services, and records everything that leaves the app. */
export async function launchObservedApp(seed: number, isSubscribed: boolean) {
  const { services, startFaults } = createUnreliableServices(seed);
  const { files, media, photoLibrary, share } = services;
  const deliveries: Delivery[] = [];
  let deliveryTier: Tier | undefined;

  // The fake writer keeps a clip's frames outside its file.
  const framesByPath = new Map<string, FakeRendering[]>();
  const { moveFile } = files;
  files.moveFile = (sourcePath: string, destinationPath: string) => {
    const video = media.writtenVideos.find(({ outputPath }) => outputPath === sourcePath);
    if (video)
      framesByPath.set(
        destinationPath,
        video.frames.map(({ frame }) => frame.payload as FakeRendering),
      );
    return moveFile(sourcePath, destinationPath);
  };

  const recordDelivery =
    <Result>(deliverFile: (file: MediaFile) => Result) =>
    (file: MediaFile) => {
      const bytes = files.contents.get(file.path);
      if (!bytes) throw new Error(`No file exists at path (${file.path})`);
      const frames = framesByPath.get(file.path) ?? [decodeFakeImage(bytes)];
      deliveries.push({ tier: deliveryTier!, isVideo: file.mimeType === 'video/mp4', frames });
      return deliverFile(file);
    };
  photoLibrary.saveFile = recordDelivery(photoLibrary.saveFile);
  share.shareFile = recordDelivery(share.shareFile);
  share.shareToStories = recordDelivery(share.shareToStories);

  const requestUrls: string[] = [];
  vi.stubGlobal('fetch', async (url: string) => {
    requestUrls.push(url);
    // While the backend fails, a retry is pending when analytics is turned off.
    const status = seed % 2 === 0 ? 503 : 200;
    const body = { acceptedCount: 1, duplicateCount: 0, rejectedCount: 0 };
    return { status, headers: new Headers(), json: async () => body };
  });

  if (isSubscribed) services.purchases.addOwnedPurchase('monthly');
  const app = await launchTestCamera({}, services);
  app.store.subscribe(() => {
    const state = app.store.getState();
    const isDelivering = selectExportJobs(state).some(({ status }) => status === 'delivering');
    deliveryTier = isDelivering ? (deliveryTier ?? selectTier(state)) : undefined;
  });
  return { ...app, deliveries, requestUrls, startFaults };
}
