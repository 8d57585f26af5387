import { extname, resolve } from 'node:path';

import { z } from 'zod';

import { SPEEDS } from '@/domain/capture';
import { DEFAULT_EFFECT_SETTINGS, GLOW_IDS, MAX_INTENSITY } from '@/domain/effects';
import { LOOKS } from '@/rendering/looks';

const OUTPUT_FORMATS = { '.png': 'png', '.jpg': 'jpeg', '.jpeg': 'jpeg', '.mp4': 'mp4' } as const;
export const LOOK_IDS = LOOKS.map((look) => look.id);

function getOutputFormat(outputPath: string) {
  return OUTPUT_FORMATS[extname(outputPath).toLowerCase() as keyof typeof OUTPUT_FORMATS];
}

const describeChoices = (values: readonly unknown[]) => `must be one of ${values.join(', ')}`;

const path = z.string('must be a path').min(1);
const flag = z.boolean('must be true or false').default(false);
const angle = z.number('must be a number of degrees').default(0);
const time = z.number('must be a number of milliseconds, at least 0').min(0);

const jobFields = z.strictObject({
  inputPath: path,
  outputPath: path.refine(getOutputFormat, 'must end in .png, .jpg or .mp4'),
  lookId: z.enum(LOOK_IDS, describeChoices(LOOK_IDS)).optional(),
  intensity: z
    .int(`must be an integer from 0 to ${MAX_INTENSITY}`)
    .min(0)
    .max(MAX_INTENSITY)
    .default(DEFAULT_EFFECT_SETTINGS.intensity),
  glowId: z.enum(GLOW_IDS, describeChoices(GLOW_IDS)).nullable().default(null),
  backgroundOnly: flag,
  hasWatermark: flag,
  pitchDegrees: angle,
  rollDegrees: angle,
  timeMs: time.default(0),
  randomSeed: z.int('must be an integer').default(0),
  trimStartMs: time.default(0),
  trimEndMs: time.nullable().default(null),
  speed: z.literal(SPEEDS, describeChoices(SPEEDS)).default(1),
  contactSheet: z.enum(['looks', 'glows'], 'must be looks or glows').optional(),
});

const jobSchema = jobFields
  .refine((job) => job.lookId ?? job.contactSheet, 'lookId is required')
  .refine(
    (job) => !job.contactSheet || getOutputFormat(job.outputPath) !== 'mp4',
    'outputPath of a contact sheet must end in .png or .jpg',
  )
  .transform((job) => ({
    ...job,
    lookId: job.lookId ?? DEFAULT_EFFECT_SETTINGS.lookId,
    outputFormat: getOutputFormat(job.outputPath),
  }));

export type RenderJobInput = z.input<typeof jobSchema>;
export type RenderJob = z.output<typeof jobSchema>;

function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.code === 'unrecognized_keys') {
    const fieldNames = Object.keys(jobFields.shape).join(', ');
    return `unknown field ${issue.keys.join(', ')}: the fields are ${fieldNames}`;
  }
  const name = issue.path.join('.');
  if (!name && issue.code === 'custom') return issue.message;
  if (issue.input === undefined) return `${name} is required`;
  const value = JSON.stringify(issue.input);
  return name ? `${name} (${value}) ${issue.message}` : `job (${value}) must be an object`;
}

/** Validates `input`, applies the defaults and resolves its paths against `baseDirectory`. */
export function parseRenderJob(input: unknown, baseDirectory: string): RenderJob {
  const result = jobSchema.safeParse(input, { reportInput: true });
  if (!result.success) throw new Error(result.error.issues.map(describeIssue).join('; '));
  const job = result.data;
  return {
    ...job,
    inputPath: resolve(baseDirectory, job.inputPath),
    outputPath: resolve(baseDirectory, job.outputPath),
  };
}
