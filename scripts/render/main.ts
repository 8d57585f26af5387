import { resolve } from 'node:path';

import { Command, Option } from 'commander';

import { DEFAULT_EFFECT_SETTINGS, GLOW_IDS } from '@/domain/effects';
import { getErrorMessage } from '@/domain/errors';

import { createJobRunner } from './createJobRunner';
import { readJobFile } from './jobFiles';
import { LOOK_IDS } from './renderJob';

/** npm runs scripts in the project directory, and records where it was invoked. */
const BASE_DIRECTORY = process.env.INIT_CWD ?? process.cwd();

// A value that does not convert stays text, so that job validation reports it.
const parseNumber = (text: string) => (text.trim() && isFinite(Number(text)) ? Number(text) : text);
const parseKeyword = (text: string): unknown =>
  ['true', 'false', 'null'].includes(text) ? JSON.parse(text) : text;

function describeJob(job: unknown, jobIndex: number): string {
  const inputPath: unknown = Object(job).inputPath;
  return typeof inputPath === 'string' ? inputPath : `job at index ${jobIndex}`;
}

async function runCommand({ jobFilePath, ...jobFlags }: { jobFilePath?: string }): Promise<void> {
  const flagNames = Object.keys(jobFlags);
  if (jobFilePath === undefined && flagNames.length === 0) command.help({ error: true });
  if (jobFilePath !== undefined && flagNames.length > 0) {
    throw new Error(`jobFilePath cannot be combined with job flags (${flagNames.join(', ')})`);
  }
  const jobs =
    jobFilePath === undefined
      ? [jobFlags]
      : await readJobFile(resolve(BASE_DIRECTORY, jobFilePath));

  await using jobRunner = createJobRunner(BASE_DIRECTORY);
  for (const [jobIndex, job] of jobs.entries()) {
    try {
      console.log(await jobRunner.runJob(job));
    } catch (error) {
      console.error(`${describeJob(job, jobIndex)}: ${getErrorMessage(error)}`);
      process.exitCode = 1;
    }
  }
}

const command: Command = new Command('npm run render --')
  .description("Renders photos and clips with the app's own code in headless Chromium.")
  .option('--input-path <path>', 'photo or clip (required)')
  .option('--output-path <path>', '.png, .jpg or .mp4 file (required)')
  .option('--look-id <id>', `${LOOK_IDS.join(', ')} (required)`)
  .option('--intensity <0-100>', `default: ${DEFAULT_EFFECT_SETTINGS.intensity}`, parseNumber)
  .option('--glow-id <id>', `${GLOW_IDS.join(', ')} (default: no glow)`, parseKeyword)
  .option('--background-only [boolean]', 'leave the person unchanged', parseKeyword)
  .option('--has-watermark [boolean]', "draw the free tier's watermark", parseKeyword)
  .option('--pitch-degrees <number>', 'tilt from upright (default: 0)', parseNumber)
  .option('--roll-degrees <number>', 'tilt from upright (default: 0)', parseNumber)
  .option('--time-ms <number>', 'effect time of the first input frame (default: 0)', parseNumber)
  .option('--random-seed <integer>', 'seed of the glow particles (default: 0)', parseNumber)
  .option('--trim-start-ms <number>', 'default: start of the clip', parseNumber)
  .option('--trim-end-ms <number>', 'default: end of the clip', parseNumber)
  .option('--speed <0.5|1|2>', 'default: 1', parseNumber)
  .addOption(
    new Option('--contact-sheet [looks|glows]', 'one labelled tile per look or per glow').preset(
      'looks',
    ),
  )
  .option('--job-file-path <path>', 'JSON array of jobs, with the flags as camelCase fields')
  .action(runCommand);

command.parseAsync().catch((error: unknown) => command.error(getErrorMessage(error)));
