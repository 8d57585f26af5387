export { GlowSheet as default } from '@/features/camera/sheets/GlowSheet';
