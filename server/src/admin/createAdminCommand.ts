import { Argument, Command, InvalidArgumentError } from 'commander';

import { deleteOldEvents } from './deleteOldEvents.ts';
import { listGates, parseVariantSplit, updateGates, type GateChanges } from './gateSettings.ts';
import { createUsageReport } from './usageReport.ts';
import type { Database } from '../database/connection.ts';

/** Connects to the database, runs `operation` and prints its result. */
export type RunOperation = (operation: (database: Database) => Promise<string>) => Promise<void>;

function parseDayCount(value: string): number {
  if (/^[1-9]\d{0,4}$/.test(value)) return Number(value);
  throw new InvalidArgumentError(`count (${value}) must be an integer from 1 to 99999`);
}

function addGatesCommands(gatesCommand: Command, runOperation: RunOperation) {
  const applyChanges = (changes: GateChanges) =>
    runOperation(async (database) => {
      await updateGates(database, changes);
      return listGates(database);
    });

  gatesCommand
    .command('list')
    .description('print every gate')
    .action(() => runOperation(listGates));
  const setCommand = gatesCommand.command('set').description('change a gate');
  setCommand
    .command('paywall_variant')
    .argument('<split>', 'a variant, or percentages like a=80,b=20', parseVariantSplit)
    .action((paywallVariants: string[]) => applyChanges({ paywallVariants }));
  setCommand
    .command('background_only_enabled')
    .addArgument(new Argument('<value>').choices(['true', 'false']))
    .action((value: string) => applyChanges({ backgroundOnlyEnabled: value === 'true' }));
}

export function createAdminCommand(runOperation: RunOperation): Command {
  const program = new Command('npm run admin --');
  addGatesCommands(program.command('gates').description('list and set gates'), runOperation);
  program
    .command('report')
    .description('print daily active installs, top looks, export results and paywall conversion')
    .option('--days <count>', 'number of UTC days, today included', parseDayCount, 30)
    .action(({ days }: { days: number }) =>
      runOperation((database) => createUsageReport(database, days)),
    );
  program
    .command('delete-events')
    .description('delete old events')
    .requiredOption('--older-than-days <count>', 'age since arrival', parseDayCount)
    .action(({ olderThanDays }: { olderThanDays: number }) =>
      runOperation(
        async (database) => `Deleted events: ${await deleteOldEvents(database, olderThanDays)}`,
      ),
    );
  return program;
}
