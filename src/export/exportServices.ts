import type { RenderService } from '@/services/RenderService';
import type { Services } from '@/services/Services';

export interface ExportServices extends Pick<Services, 'files' | 'media'> {
  render: Pick<RenderService, 'openSession'>;
}
