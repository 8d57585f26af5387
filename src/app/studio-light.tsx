export { StudioLightSheet as default } from '@/features/camera/sheets/StudioLightSheet';
