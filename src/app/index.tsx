export { HomeScreen as default } from '@/features/camera/HomeScreen';
