import type { ErrorCode } from '@/domain/errors';
import { MAX_PHOTO_MEGABYTES, MAX_PHOTO_MEGAPIXELS } from '@/domain/photoLimits';

export const errors: Record<ErrorCode, { title: string; message: string }> = {
  'camera-denied': {
    title: 'Camera access is off',
    message: 'Allow camera access in your settings to see your looks live.',
  },
  'camera-missing': {
    title: 'No camera found',
    message: 'Connect a camera, then try again.',
  },
  'camera-busy': {
    title: 'The camera is in use',
    message: 'Close the other app that is using the camera, then try again.',
  },
  'camera-failed': {
    title: 'The camera stopped',
    message: 'No picture is coming from the camera. Try again.',
  },
  'graphics-unavailable': {
    title: 'Graphics are unavailable',
    message: 'Looks need graphics acceleration. In a browser, turn on WebGL and reload the page.',
  },
  'media-undecodable': {
    title: 'This file cannot be opened',
    message: 'It is damaged or in a format that this device cannot open.',
  },
  'media-too-large': {
    title: 'This photo is too large',
    message: `Photos can be up to ${MAX_PHOTO_MEGAPIXELS} MP and ${MAX_PHOTO_MEGABYTES} MB.`,
  },
  'storage-full': {
    title: 'Storage is full',
    message: 'Free up some space on this device, then try again.',
  },
  'database-locked': {
    title: 'Already open in another tab',
    message: 'Close the other tab, then try again. Your captures are safe.',
  },
  'database-unavailable': {
    title: 'Your gallery cannot be opened',
    message:
      'Nothing has been deleted. Check that there is free space and that the app is up to date, then try again.',
  },
  'store-unavailable': {
    title: 'Store unavailable, try again',
    message: 'The store cannot be reached right now.',
  },
  timeout: {
    title: 'That took too long',
    message: 'The device did not respond in time. Try again.',
  },
  unknown: {
    title: 'Something went wrong',
    message: 'Your captures are safe. Try again.',
  },
};
