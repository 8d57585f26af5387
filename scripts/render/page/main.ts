import { getErrorMessage } from '@/domain/errors';
import { executeExportPlan } from '@/export/executeExportPlan';
import { createWebMediaService } from '@/platform/web/media/createWebMediaService';
import { createObjectUrl, revokeObjectUrl } from '@/platform/web/objectUrls';

import { createJobPlan, type InputFile } from './createJobPlan';
import { renderContactSheet } from './renderContactSheet';
import { createFakeFileService } from '../../../dev/fakes/createFakeFileService';
import { loadRenderService } from '../../browser/page/loadRenderService';
import type { RenderJob } from '../renderJob';

const OUTPUT_PATH = 'output';

/** Carries an error as data, because Playwright adds its own text to a thrown one. */
export interface PageResult {
  bytes?: Uint8Array;
  errorMessage?: string;
}

declare global {
  interface Window {
    /** Renders the file that is selected in the page's input element. */
    renderSelectedFile(job: RenderJob): Promise<PageResult>;
  }
}

const renderServicePromise = loadRenderService();

// A selected file is read from disk on demand, as the app's own sources are.
const fileInput = document.body.appendChild(document.createElement('input'));
fileInput.type = 'file';

async function renderFile(job: RenderJob, inputFile: InputFile): Promise<Uint8Array | undefined> {
  const files = { ...createFakeFileService(), getFileUri: async () => inputFile.uri };
  const media = createWebMediaService({ files });
  const plan = await createJobPlan(media, job, inputFile);
  const services = { files, media, render: await renderServicePromise };
  if (job.contactSheet && plan.type === 'photo') {
    return renderContactSheet(services, plan, job.contactSheet);
  }
  await executeExportPlan(services, plan, { outputPath: OUTPUT_PATH });
  return files.contents.get(OUTPUT_PATH);
}

window.renderSelectedFile = async (job) => {
  const blob = fileInput.files![0];
  const uri = createObjectUrl(blob);
  try {
    return { bytes: await renderFile(job, { blob, uri }) };
  } catch (error) {
    return { errorMessage: getErrorMessage(error) };
  } finally {
    revokeObjectUrl(uri);
  }
};
