import { spawnSync } from 'node:child_process';

import { nanoid } from 'nanoid';
import { describe, expect, test } from 'vitest';

import { createAdminCommand } from './createAdminCommand.ts';
import { parseVariantSplit } from './gateSettings.ts';
import { createTestEvent } from '../../../tests/support/backend/createTestEvent';
import { setUpTestServer } from '../../../tests/support/backend/setUpTestServer';
import { runWithConnection } from '../database/connection.ts';

const { database, postEvents, getGates } = await setUpTestServer();

async function runAdmin(commandLine: string) {
  let output = '';
  await createAdminCommand(async (operation) => {
    output = await runWithConnection(database.url, operation);
  }).parseAsync(commandLine.split(' '), { from: 'user' });
  return output;
}

const getPastTimestamp = (ageDays: number) =>
  new Date(Date.now() - ageDays * 86_400_000).toISOString();

describe('admin gates', () => {
  test('changes the kill switch for the next request', async () => {
    await runAdmin('gates set background_only_enabled false');
    expect(await getGates(nanoid())).toMatchObject({ background_only_enabled: false });
    expect(await runAdmin('gates list')).toContain('background_only_enabled false');
  });

  test('splits installs by percentage, and keeps them in a variant that grows', async () => {
    const installIds = Array.from({ length: 400 }, (_, index) => String(index).padStart(21, '0'));
    async function listInstallsOfVariantB() {
      // One at a time: on a slow machine, 400 requests would exceed the pool's connection timeout.
      const variants: string[] = [];
      for (const installId of installIds)
        variants.push((await getGates(installId)).paywall_variant);
      return installIds.filter((_, index) => variants[index] === 'b');
    }

    expect(await runAdmin('gates set paywall_variant a=80,b=20')).toContain('a=80,b=20');
    const initialInstallIds = await listInstallsOfVariantB();
    expect(initialInstallIds.length / installIds.length).toBeCloseTo(0.2, 1);
    await runAdmin('gates set paywall_variant b=50,a=50');
    expect(await listInstallsOfVariantB()).toEqual(expect.arrayContaining(initialInstallIds));
    await runAdmin('gates set paywall_variant b');
    expect(await listInstallsOfVariantB()).toEqual(installIds);
  });

  test.each(['', 'a=50,b=49', 'a,b', 'a=50.5,b=49.5', 'a=110,b=-10'])(
    'rejects the split "%s"',
    (split) => {
      expect(() => parseVariantSplit(split)).toThrow(/share|sum of percentages/);
    },
  );
});

describe('admin delete-events', () => {
  test('deletes by arrival time', async () => {
    const oldEvent = createTestEvent();
    const recentEvent = createTestEvent({ occurredAt: getPastTimestamp(1000) });
    await postEvents([oldEvent, recentEvent]);
    await database.queryRows(
      'UPDATE events SET received_at = CASE id WHEN $1 THEN $2::timestamptz ELSE $3 END',
      [oldEvent.id, getPastTimestamp(30.5), getPastTimestamp(29.5)],
    );
    expect(await runAdmin('delete-events --older-than-days 30')).toBe('Deleted events: 1');
    expect(await database.queryRows('SELECT id FROM events')).toEqual([{ id: recentEvent.id }]);
  });

  test('exits with status 1 and deletes nothing for an age of 0', async () => {
    await postEvents([createTestEvent()]);
    const result = spawnSync(
      process.execPath,
      [`${import.meta.dirname}/main.ts`, 'delete-events', '--older-than-days=0'],
      { env: { ...process.env, DATABASE_URL: database.url }, encoding: 'utf8' },
    );
    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('count (0) must') });
    expect(await database.queryRows('TABLE events')).toHaveLength(1);
  });
});

describe('admin report', () => {
  test('counts installs, looks and exports, and attributes conversion at arrival', async () => {
    const [firstId, secondId, thirdId] = [nanoid(), nanoid(), nanoid()];
    const [firstDay, secondDay] = [getPastTimestamp(3), getPastTimestamp(2)];
    const postEvent = (installId: string, name: string, properties = {}, occurredAt = secondDay) =>
      postEvents([createTestEvent({ name, properties, occurredAt })], installId);

    await runAdmin('gates set paywall_variant a');
    await postEvent(firstId, 'look_selected', { lookId: 'silk' }, getPastTimestamp(7));
    await postEvent(firstId, 'look_selected', { lookId: 'pearl' }, firstDay);
    await postEvent(firstId, 'look_selected', { lookId: 'pearl' });
    await postEvent(secondId, 'look_selected', { lookId: 'chrome' });
    await postEvent(firstId, 'export', { type: 'video', locked: true, result: 'blocked' });
    for (const installId of [firstId, firstId, secondId])
      await postEvent(installId, 'paywall_view');
    await postEvent(firstId, 'purchase', { product: 'yearly' });
    await runAdmin('gates set paywall_variant b');
    await postEvent(thirdId, 'paywall_view');

    expect((await runAdmin('report --days 7')).split('\n')).toEqual([
      'Daily active installs',
      'date        installs',
      `${firstDay.slice(0, 10)}  1`,
      `${secondDay.slice(0, 10)}  3`,
      '',
      'Top looks',
      'look    selections  installs',
      'pearl   2           1',
      'chrome  1           1',
      '',
      'Export results',
      'type   result   exports',
      'video  blocked  1',
      '',
      'Paywall conversion',
      'variant  viewers  purchasers  conversion',
      'a        2        1           50.0%',
      'b        1        0           0.0%',
    ]);
  });
});
