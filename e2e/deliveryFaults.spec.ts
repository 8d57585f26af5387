import { executeSql } from './support/executeSql';
import { PRO_PRESET } from './support/fakes';
import { waitForOutputFile } from './support/files';
import { expect, test } from './support/fixtures';
import { createScenePhoto, importPhoto } from './support/reviewSteps';
import { getButton } from './support/steps';

test('a denied save links to settings, and a 30 s clip is trimmed for Stories', async ({
  page,
  openApp,
}) => {
  await openApp({ ...PRO_PRESET, libraryPermission: 'denied' }, '/gallery');
  await importPhoto(page, await createScenePhoto());
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Allow saving to your photos');
  await page.evaluate(() => {
    devServices.permissions.openSystemSettings = async () => {
      devFakes.updateState({ libraryPermission: 'granted' });
      return true;
    };
  });
  await getButton(page, 'Open settings').click();
  await getButton(page, 'Save').click();
  expect(await waitForOutputFile(page)).toMatchObject({ target: 'library' });

  // An animated photo of 15 s stands for a recording, which would take that long.
  await getButton(page, 'Animate').click();
  await getButton(page, 'Pause').click();
  await executeSql(
    page,
    "UPDATE captures SET duration_ms = 15000, trim_end_ms = 15000, speed = 0.5 WHERE type = 'video'",
  );
  await page.reload();
  await getButton(page, 'Pause').click();
  await expect(page.getByText('30.0 s clip')).toBeVisible();
  await getButton(page, 'Stories').click();
  await expect(page.getByRole('alert')).toContainText('Too long for Stories');
  await getButton(page, 'Trim to fit').click();
  await expect(page.getByRole('progressbar', { name: 'Export progress' })).toBeVisible();
  await expect(page.getByText('20.0 s clip')).toBeVisible();
});
