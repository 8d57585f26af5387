import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome', 'chrome.exe'];

/** Selects the system's EGL driver. Without a GPU that is llvmpipe, which outruns SwiftShader. */
const LINUX_GPU_ARGUMENTS = ['--use-gl=angle', '--use-angle=gl-egl', '--ignore-gpu-blocklist'];

function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const searchPath: string = process.env.PATH ?? '';
  if (configuredPath) {
    if (existsSync(configuredPath)) return configuredPath;
    throw new Error(`CHROMIUM_PATH (${configuredPath}) does not exist`);
  }
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    searchPath.split(delimiter).map((directory) => join(directory, name)),
  ).find((path) => existsSync(path));
  if (executablePath) return executablePath;
  throw new Error(
    `PATH has none of ${EXECUTABLE_NAMES.join(', ')}: install Chromium or set CHROMIUM_PATH`,
  );
}

/** Returns Playwright launch options for the installed Chromium. */
export function getChromiumLaunchOptions(extraArguments: string[] = []): {
  executablePath: string;
  args: string[];
} {
  const gpuArguments = process.platform === 'linux' ? LINUX_GPU_ARGUMENTS : [];
  return { executablePath: findChromium(), args: [...gpuArguments, ...extraArguments] };
}
