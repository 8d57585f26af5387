import { loadPlatformServices } from '@/platform/loadPlatformServices';
import { startApp } from '@/startApp';

startApp(loadPlatformServices);
