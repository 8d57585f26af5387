import type { CameraFrameOutput, Frame, RuntimeThread } from 'react-native-vision-camera';
import type { Synchronizable, WorkletRuntime } from 'react-native-worklets';

import type { RenderLibraries } from '@/platform/native/render/RenderLibraries';

import {
  createRuntime,
  markNativeObject,
  REACT_NATIVE_RUNTIME,
  serializeValue,
  type Callable,
  type Runtime,
} from './serialization';
import { createPartialFake } from '../createPartialFake';

export interface FakeWorklets extends Pick<RenderLibraries, 'worklets' | 'cameraThreads'> {
  /** The target of every job so far. */
  jobRuntimeNames: string[];
  getCurrentRuntimeName(): string;
  deliverFrame(output: CameraFrameOutput, frame: Frame): void;
  /** Resolves when no runtime has a job left. */
  waitUntilIdle(): Promise<void>;
}

const UI_RUNTIME_ID = 2;

/** react-native-worklets with one `vm` context per runtime. Jobs run one at a time, in order. */
export function createFakeWorklets(): FakeWorklets {
  const runtimes = new Map([[UI_RUNTIME_ID, createRuntime('ui')]]);
  const frameHandlers = new Map<CameraFrameOutput, (frame: Frame) => void>();
  const jobRuntimeNames: string[] = [];
  let currentRuntime = REACT_NATIVE_RUNTIME;
  let pendingJobCount = 0;

  function runOnRuntime<T>(runtime: Runtime, task: () => T) {
    currentRuntime = runtime;
    try {
      return task();
    } finally {
      currentRuntime = REACT_NATIVE_RUNTIME;
    }
  }

  /** A rejection that nothing handles fails the test run, as it would crash the app. */
  async function scheduleJob<Result>(runtime: Runtime, callback: unknown, values: unknown[]) {
    const job = serializeValue([callback, values], currentRuntime);
    jobRuntimeNames.push(runtime.name);
    pendingJobCount++;
    await new Promise(setImmediate);
    pendingJobCount--;
    const [task, taskArguments] = job(runtime) as [Callable, unknown[]];
    const copyResult = (value: unknown) => serializeValue(value, runtime)(REACT_NATIVE_RUNTIME);
    try {
      return copyResult(runOnRuntime(runtime, () => task(...taskArguments))) as Result;
    } catch (error) {
      throw copyResult(error);
    }
  }

  const worklets: RenderLibraries['worklets'] = {
    UIRuntimeId: UI_RUNTIME_ID,
    createWorkletRuntime(configuration?: string | { name?: string }) {
      const name = String(typeof configuration === 'object' ? configuration.name : configuration);
      const runtimeId = UI_RUNTIME_ID + runtimes.size;
      runtimes.set(runtimeId, createRuntime(name));
      return markNativeObject(createPartialFake<WorkletRuntime>({ runtimeId }));
    },
    createSynchronizable: <T>(initialValue: T) => {
      let value = initialValue;
      return markNativeObject(
        createPartialFake<Synchronizable<T> & { setDirty(value: T): void }>({
          getBlocking: () => value,
          setBlocking: (nextValue) => void (value = nextValue as T),
        }),
      );
    },
    runOnRuntimeAsync: ({ runtimeId }, worklet, ...values) =>
      scheduleJob(runtimes.get(runtimeId)!, worklet, values),
    scheduleOnRuntime: ({ runtimeId }, worklet, ...values) =>
      void scheduleJob(runtimes.get(runtimeId)!, worklet, values),
    scheduleOnRuntimeWithId: (runtimeId, worklet, ...values) =>
      void scheduleJob(runtimes.get(runtimeId)!, worklet, values),
    scheduleOnRN: (callback: unknown, ...values: unknown[]) =>
      void scheduleJob(REACT_NATIVE_RUNTIME, callback, values),
  };
  [worklets.scheduleOnRuntime, worklets.scheduleOnRuntimeWithId, worklets.scheduleOnRN].forEach(
    markNativeObject,
  );

  return {
    worklets,
    cameraThreads: {
      createRuntimeForThread: () =>
        createPartialFake<RuntimeThread>({
          setOnFrameCallback(output, callback) {
            const runtime = createRuntime('camera');
            const onFrame = serializeValue(callback, currentRuntime)(runtime) as Callable;
            frameHandlers.set(output, (frame) => runOnRuntime(runtime, () => onFrame(frame)));
          },
        }),
    },
    jobRuntimeNames,
    getCurrentRuntimeName: () => currentRuntime.name,
    deliverFrame: (output, frame) => frameHandlers.get(output)!(markNativeObject(frame)),
    async waitUntilIdle() {
      do await new Promise(setImmediate);
      while (pendingJobCount > 0);
    },
  };
}
