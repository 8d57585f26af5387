'worklet';

import type { RenderCommands } from './engineTypes';

/** Dispatches a command by name. TypeScript cannot correlate `name` with its arguments here. */
export function runCommand<Name extends keyof RenderCommands>(
  commands: RenderCommands,
  name: Name,
  commandArguments: Parameters<RenderCommands[Name]>,
): ReturnType<RenderCommands[Name]> {
  return Reflect.apply(commands[name], commands, commandArguments);
}
