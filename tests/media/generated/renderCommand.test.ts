import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { GLOWS } from '@/rendering/glows';

import { readImageFile } from '../../support/images';
import { getFixturePath } from '../support/renderFiles';

const PHOTO_BYTES = await sharp({
  create: { width: 40, height: 30, channels: 3, background: 'teal' },
})
  .png()
  .toBuffer();
writeFileSync(getFixturePath('photo.png'), PHOTO_BYTES);

function runCommand(flags: string) {
  const npmArguments = ['--prefix', process.cwd(), '--silent', 'run', 'render', '--'];
  return spawnSync('npm', [...npmArguments, ...flags.split(' ')], {
    cwd: getFixturePath('.'),
    encoding: 'utf8',
  });
}

test('failed jobs name their input and cause, change no file and stop no other job', () => {
  writeFileSync(getFixturePath('broken.jpg'), 'broken');
  writeFileSync(getFixturePath('existing.png'), 'existing');
  const jobs = [
    { inputPath: 'broken.jpg', outputPath: 'existing.png', lookId: 'pearl' },
    { inputPath: 'missing.jpg', outputPath: 'a.png', lookId: 'pearl' },
    { inputPath: 'photo.png', outputPath: './photo.png', lookId: 'pearl' },
    { inputPath: 'photo.png', outputPath: 'b.png', lookId: 'perl' },
    { inputPath: 'photo.png', outputPath: 'c.png', lookId: 'pearl' },
  ];
  writeFileSync(getFixturePath('jobs.json'), `\uFEFF${JSON.stringify(jobs)}`);
  const { status, stderr } = runCommand('--job-file-path jobs.json');

  expect(status).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([
    expect.stringMatching(/^broken.jpg: .*damaged/),
    'missing.jpg: inputPath does not exist',
    expect.stringMatching(/^photo.png: .*same file as inputPath/),
    expect.stringMatching(/^photo.png: lookId \("perl"\)/),
  ]);
  expect(readdirSync(getFixturePath('.')).sort()).toEqual([
    'broken.jpg',
    'c.png',
    'existing.png',
    'jobs.json',
    'photo.png',
  ]);
  expect(readFileSync(getFixturePath('existing.png'), 'utf8')).toBe('existing');
  expect(readFileSync(getFixturePath('photo.png'))).toEqual(PHOTO_BYTES);
});

test('flags describe one job, here a sheet of every glow', async () => {
  const flags = '--contact-sheet glows --roll-degrees -20 --has-watermark';
  const result = runCommand(`--input-path photo.png --output-path sheets/glows.jpg ${flags}`);
  expect(result).toMatchObject({ status: 0, stderr: '' });
  const { width, height } = await readImageFile(getFixturePath('sheets/glows.jpg'));
  expect([width, height]).toEqual([
    8 + Math.min(4, GLOWS.length) * 48,
    8 + Math.ceil(GLOWS.length / 4) * 58,
  ]);
});
