import { AppError } from '@/domain/errors';

import { createFakeFileService } from '../../../dev/fakes/createFakeFileService';
import { createMemoryDatabaseService } from '../../support/createMemoryDatabaseService';

/**
 * - `crash`: this write and all later ones never happen and never settle.
 * - `full disk`: this write and all later ones that need space fail.
 * - `single failure`: only this write fails.
 */
export const FAULT_KINDS = ['crash', 'full disk', 'single failure'] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

const ERROR_FACTORIES = {
  file: () => new AppError('storage-full', 'No space left on device'),
  // expo-sqlite reports only this message of SQLITE_FULL.
  database: () => new Error('Error code 13: database or disk is full'),
  deletion: () => new Error('Input/output error'),
};

/** Files and a database whose writes are numbered, so that a fault can precede any of them. */
export function createFaultyStorage() {
  const storedFiles = createFakeFileService();
  const database = createMemoryDatabaseService();
  const { executeQuery } = database.connection;
  let fault: { kind: FaultKind; writeIndex: number } | null = null;
  let writeLog: string[] = [];

  async function beginWrite(type: keyof typeof ERROR_FACTORIES, description: string) {
    const writeIndex = writeLog.push(description) - 1;
    if (!fault || writeIndex < fault.writeIndex) return;
    if (fault.kind === 'crash') await new Promise(() => {});
    const isFailing =
      fault.kind === 'full disk' ? type !== 'deletion' : writeIndex === fault.writeIndex;
    if (isFailing) throw ERROR_FACTORIES[type]();
  }

  const files: typeof storedFiles = {
    ...storedFiles,
    async writeFile(path, bytes) {
      await beginWrite('file', `create ${path}`);
      await storedFiles.writeFile(path, new Uint8Array());
      await beginWrite('file', `write ${path}`);
      await storedFiles.writeFile(path, bytes);
    },
    async copyFile(sourcePath, destinationPath) {
      const bytes = files.contents.get(sourcePath);
      if (!bytes) throw new Error(`No file exists at sourcePath (${sourcePath})`);
      await files.writeFile(destinationPath, bytes);
    },
    // As in a browser. A phone's rename has a subset of these intermediate states.
    async moveFile(sourcePath, destinationPath) {
      await files.copyFile(sourcePath, destinationPath);
      await files.deletePath(sourcePath);
    },
    async deletePath(path) {
      for (const filePath of [...files.contents.keys()]) {
        if (!`${filePath}/`.startsWith(`${path}/`)) continue;
        await beginWrite('deletion', `delete ${filePath}`);
        files.contents.delete(filePath);
      }
    },
  };

  database.connection.executeQuery = async (sql, parameters) => {
    if (/^(insert|update|delete)/.test(sql)) await beginWrite('database', sql.slice(0, 60));
    return executeQuery(sql, parameters);
  };

  return {
    services: { files, database },
    /** `writeIndex` counts from this call. */
    scheduleFault(kind: FaultKind, writeIndex: number) {
      fault = { kind, writeIndex };
      writeLog = [];
    },
    /** Describes each write that was attempted since `scheduleFault`. */
    listWrites: () => writeLog,
  };
}
