import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { format, resolveConfig } from 'prettier';

import { expect, test } from './support/fixtures';
import { getButton } from './support/steps';

const REFERENCES_PATH = join(__dirname, '../dev/selfTest/references.json');

async function writeReferences(signatures: unknown): Promise<void> {
  const options = { ...(await resolveConfig(REFERENCES_PATH)), filepath: REFERENCES_PATH };
  await writeFile(REFERENCES_PATH, await format(JSON.stringify(signatures), options));
}

test('the device self-test passes on the services of the browser', async ({ page, openApp }, {
  config,
}) => {
  test.slow();
  await openApp({}, '/settings');
  await getButton(page, 'Dev panel').click();
  await page.getByRole('radio', { name: 'Without timings' }).click();
  await getButton(page, 'Run self-test').click();
  const reportLines = (await page.getByTestId('self-test-report').innerText()).split('\n');
  const failures = reportLines.filter((line) => line.startsWith('FAIL'));

  // `npm run generate:references` passes --update-snapshots.
  if (config.updateSnapshots === 'changed') {
    const signatures = await page.evaluate(() => devSignatures);
    const isUpdated = (line: string) =>
      Object.keys(signatures).some((name) => line.startsWith(`FAIL ${name}:`));
    expect(failures.filter((line) => !isUpdated(line))).toEqual([]);
    await writeReferences(signatures);
  } else {
    expect(failures).toEqual([]);
    expect(reportLines[0]).toMatch(/^0 of [1-9]\d+ steps failed$/);
  }
});
