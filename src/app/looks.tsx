export { LookSheet as default } from '@/features/camera/sheets/LookSheet';
