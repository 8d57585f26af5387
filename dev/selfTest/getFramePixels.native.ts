export { getFramePixels } from '@/platform/native/render/framePayload';
