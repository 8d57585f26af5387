import { getErrorMessage } from '@/domain/errors';
import { awaitWithTimeout } from '@/domain/timeout';
import type { Services } from '@/services/Services';

import type { SelfTestStep } from './selfTestStep';
import type { Signature } from './signature';
import { listMediaSteps } from './steps/mediaSteps';
import { listModelSteps } from './steps/modelSteps';
import { listShaderSteps } from './steps/shaderSteps';
import { createPreviewTimingStep, listExportTimingSteps } from './steps/timingSteps';
import { SELF_TEST_DIRECTORY } from './testClip';

const STEP_TIMEOUT_MS = 90_000;

export interface StepResult {
  name: string;
  hasPassed: boolean;
  /** The measurement, or the cause of the failure. */
  detail: string;
}

interface SelfTestOptions {
  includesTimings: boolean;
  /** Stops the camera, which would compete for the GPU. Returns the function that restarts it. */
  suspendCamera(): () => void;
  onStepStart(name: string): void;
}

function publishSignature(name: string, signature: Signature): void {
  globalThis.devSignatures = { ...globalThis.devSignatures, [name]: signature };
}

async function runStep({ name, run }: SelfTestStep): Promise<StepResult> {
  try {
    return { name, hasPassed: true, detail: await awaitWithTimeout(run(), STEP_TIMEOUT_MS, name) };
  } catch (error) {
    return { name, hasPassed: false, detail: getErrorMessage(error) };
  }
}

/** Runs every step, also after a failure. */
export async function runSelfTest(
  services: Services,
  { includesTimings, suspendCamera, onStepStart }: SelfTestOptions,
): Promise<StepResult[]> {
  const results: StepResult[] = [];
  async function runSteps(steps: SelfTestStep[]) {
    for (const step of steps) {
      onStepStart(step.name);
      results.push(await runStep(step));
    }
  }

  const releaseWakeLock = services.keepAwake.acquireWakeLock();
  if (includesTimings) await runSteps([createPreviewTimingStep(services)]);
  const resumeCamera = suspendCamera();
  await runSteps(listMediaSteps(services));
  await runSteps(listModelSteps(services));
  await runSteps(listShaderSteps(services, publishSignature));
  if (includesTimings) await runSteps(listExportTimingSteps(services));
  const deleteFiles = () =>
    services.files.deletePath(SELF_TEST_DIRECTORY).then(() => SELF_TEST_DIRECTORY);
  await runSteps([{ name: 'files/deletion', run: deleteFiles }]);
  resumeCamera();
  releaseWakeLock();
  return results;
}
