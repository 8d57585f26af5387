import { createAdminCommand, type RunOperation } from './createAdminCommand.ts';
import { parseConfig } from '../config.ts';
import { migrateDatabase, runWithConnection } from '../database/connection.ts';
import { DatabaseUnavailableError } from '../database/DatabaseUnavailableError.ts';

const runOperation: RunOperation = async (operation) => {
  const { databaseUrl } = parseConfig(process.env);
  try {
    await migrateDatabase(databaseUrl);
    console.log(await runWithConnection(databaseUrl, operation));
  } catch (error) {
    throw new DatabaseUnavailableError(databaseUrl, error);
  }
};

const program = createAdminCommand(runOperation);
await program.parseAsync().catch((error: Error) => program.error(error.message));
