import type { WorkletRuntime } from 'react-native-worklets';

import { createTaskQueue } from '@/domain/taskQueue';
import type { ExecuteCommand, RenderCommands } from '@/rendering/engine/engineTypes';
import type { FrameHandle } from '@/services/RenderService';

import type { CommandArguments } from './createRenderThread';
import { convertToImageFrame, convertToPixelFrame } from './framePayload';
import type { RenderLibraries } from './RenderLibraries';

/** Sends engine commands to `runtime` in call order. */
export function createCommandExecutor(
  { skia, worklets }: Pick<RenderLibraries, 'skia' | 'worklets'>,
  runtime: WorkletRuntime,
): ExecuteCommand {
  const enqueueSubmission = createTaskQueue();

  async function loadArguments(
    name: keyof RenderCommands,
    commandArguments: CommandArguments,
  ): Promise<CommandArguments> {
    if (name !== 'setFrame') return commandArguments;
    const [streamId, frame, framing] = commandArguments as Parameters<RenderCommands['setFrame']>;
    return [streamId, frame && (await convertToImageFrame(skia, frame)), framing];
  }

  async function executeCommand(name: keyof RenderCommands, ...commandArguments: CommandArguments) {
    // The queue awaits the submission only. Awaiting each result would cost a frame per command.
    const { result } = await enqueueSubmission(async () => {
      const loadedArguments = await loadArguments(name, commandArguments);
      return {
        result: worklets.runOnRuntimeAsync(runtime, () => {
          'worklet';
          return globalThis.renderThread.executeCommand(name, loadedArguments);
        }),
      };
    });
    return name === 'renderVideoFrame'
      ? convertToPixelFrame((await result) as FrameHandle)
      : result;
  }

  return executeCommand as ExecuteCommand;
}
