import { and, desc, eq, getTableColumns, inArray, isNull, sql, type SQL } from 'drizzle-orm';

import type { Capture } from '@/domain/capture';
import { createEmitter, type Unsubscribe } from '@/domain/emitter';
import { getErrorCode } from '@/domain/errors';
import { createTaskQueue } from '@/domain/taskQueue';
import type { FileService } from '@/services/FileService';

import { getCaptureDirectory, getTemporaryPath, TEMPORARY_DIRECTORY } from './capturePaths';
import { deleteOnFailure } from './deleteOnFailure';
import { initializeCapture, type NewCapture } from './initializeCapture';
import type { Database } from './openDatabase';
import { captures } from './schema';

export type CaptureSummary = Pick<Capture, keyof typeof summaryColumns>;

export type CaptureCursor = Pick<Capture, 'id' | 'createdAt'>;

export type CaptureChanges = Partial<
  Pick<
    Capture,
    'editedEffect' | 'editedTilt' | 'trimStartMs' | 'trimEndMs' | 'speed' | 'exportState'
  > & { thumbUri: null }
>;

/** Keeps records and files consistent: at no instant does a visible record name a missing file. */
export interface CaptureRepository {
  getCapture(id: string): Promise<Capture | null>;
  /** Newest first, starting after `cursor`. */
  listCaptures(limit: number, cursor?: CaptureCursor): Promise<CaptureSummary[]>;
  /** Newest first. */
  listIdsWithoutThumbnail(): Promise<string[]>;
  /** Moves the complete source file from `getTemporaryPath(id, sourceType)` into place. */
  addCapture(newCapture: NewCapture): Promise<Capture>;
  updateCapture(id: string, changes: CaptureChanges): Promise<void>;
  /** Consumes `temporaryPath`, also on failure. Returns the new path; null if the capture is deleted. */
  attachThumbnail(id: string, temporaryPath: string): Promise<string | null>;
  /** As `attachThumbnail`, and sets `exportState` to `done`. */
  attachExport(id: string, temporaryPath: string, exportKey: string): Promise<string | null>;
  deleteCapture(id: string): Promise<void>;
  deleteAllCaptures(): Promise<void>;
  /** Completes the changes that a crash interrupted. Call it once, before any other method. */
  recoverInterruptedChanges(): Promise<void>;
  /** `id` is null when every capture changed. */
  subscribeToChanges(listener: (id: string | null) => void): Unsubscribe;
}

const { storageState, ...captureColumns } = getTableColumns(captures);
const summaryColumns = {
  id: captures.id,
  type: captures.type,
  createdAt: captures.createdAt,
  thumbUri: captures.thumbUri,
  settings: captures.settings,
  editedEffect: captures.editedEffect,
  trimStartMs: captures.trimStartMs,
  trimEndMs: captures.trimEndMs,
  speed: captures.speed,
};
const isStored = eq(storageState, 'stored');

/** The files that can be rendered again from the source, by the column that names them. */
const DERIVED_FILE_PREFIXES = { thumbUri: 'thumbnail-', lastExportUri: 'export-' };
type DerivedFileColumn = keyof typeof DERIVED_FILE_PREFIXES;

export function createCaptureRepository(database: Database, files: FileService): CaptureRepository {
  const changeEmitter = createEmitter<string | null>();
  const enqueueTask = createTaskQueue();

  const runChange = <T>(id: string | null, applyChange: () => Promise<T>) =>
    enqueueTask(applyChange).finally(() => changeEmitter.emit(id));

  async function updateRow(id: string, values: Partial<typeof captures.$inferInsert>) {
    await database.update(captures).set(values).where(eq(captures.id, id));
  }

  async function getCapture(id: string) {
    const query = database.select(captureColumns).from(captures);
    return (await query.where(and(eq(captures.id, id), isStored)).get()) ?? null;
  }

  function moveSourceFile({
    id,
    sourceType,
    sourceUri,
  }: Pick<Capture, 'id' | 'sourceType' | 'sourceUri'>) {
    const temporaryPath = getTemporaryPath(id, sourceType);
    return deleteOnFailure(files, sourceUri, () => files.moveFile(temporaryPath, sourceUri));
  }

  async function addCapture(newCapture: NewCapture) {
    const capture = initializeCapture(newCapture);
    await database.insert(captures).values({ ...capture, storageState: 'adding' });
    await moveSourceFile(capture);
    await updateRow(capture.id, { storageState: 'stored' });
    return capture;
  }

  /** Undefined if the capture is deleted. */
  async function getDerivedFilePath(id: string, column: DerivedFileColumn) {
    const query = database.select({ path: captures[column] }).from(captures);
    return (await query.where(and(eq(captures.id, id), isStored)).get())?.path;
  }

  async function deleteUnreferencedFiles(id: string, column: DerivedFileColumn) {
    const directory = getCaptureDirectory(id);
    const referencedPath = await getDerivedFilePath(id, column);
    for (const name of await files.listDirectory(directory)) {
      const path = `${directory}/${name}`;
      if (name.startsWith(DERIVED_FILE_PREFIXES[column]) && path !== referencedPath) {
        await files.deletePath(path);
      }
    }
  }

  /**
   * Each version has its own name, so that image caches stay valid. The record names it last, so an
   * interruption leaves a missing thumbnail or an unfinished export, and a launch finds both.
   */
  async function attachFile(
    id: string,
    temporaryPath: string,
    column: DerivedFileColumn,
    otherChanges: Partial<Capture> = {},
  ) {
    const pathPrefix = `${getCaptureDirectory(id)}/${DERIVED_FILE_PREFIXES[column]}`;
    const path = temporaryPath.replace(`${TEMPORARY_DIRECTORY}/`, pathPrefix);
    try {
      const previousPath = await getDerivedFilePath(id, column);
      if (previousPath === undefined) return null;
      if (previousPath !== null) await updateRow(id, { [column]: null });
      await deleteUnreferencedFiles(id, column);
      await deleteOnFailure(files, path, async () => {
        await files.moveFile(temporaryPath, path);
        await updateRow(id, { ...otherChanges, [column]: path });
      });
      return path;
    } finally {
      await files.deletePath(temporaryPath);
    }
  }

  async function listIds(condition?: SQL) {
    const query = database.select({ id: captures.id }).from(captures).where(condition);
    return (await query.orderBy(desc(captures.createdAt))).map(({ id }) => id);
  }

  async function purgeCaptures(condition?: SQL) {
    for (const id of await listIds(condition)) await files.deletePath(getCaptureDirectory(id));
    await database.delete(captures).where(condition);
  }

  async function deleteCaptures(condition?: SQL) {
    await database.update(captures).set({ storageState: 'deleting' }).where(condition);
    await purgeCaptures(condition);
  }

  async function deleteAllCaptures() {
    try {
      await deleteCaptures();
    } catch (error) {
      if (getErrorCode(error) !== 'storage-full') throw error;
      // The journal has space for one row, but not for all of them.
      for (const id of await listIds()) await deleteCaptures(eq(captures.id, id));
    }
  }

  // A capture directory is deleted only if its own row says so, never because a row is absent.
  async function recoverInterruptedChanges() {
    const { id, sourceType, sourceUri, exportState } = captures;
    const additions = await database
      .select({ id, sourceType, sourceUri })
      .from(captures)
      .where(eq(storageState, 'adding'));
    for (const row of additions) {
      // Until the temporary file is gone, the source can be a partial copy.
      const isMoveIncomplete = await files.hasFile(getTemporaryPath(row.id, row.sourceType));
      if (isMoveIncomplete) await moveSourceFile(row).catch(console.error);
    }

    // Files go before rows: on a full disk, the database needs their space.
    await files.deletePath(TEMPORARY_DIRECTORY);
    for (const captureId of await listIds(inArray(exportState, ['exporting', 'failed']))) {
      await deleteUnreferencedFiles(captureId, 'lastExportUri');
    }
    await purgeCaptures(eq(storageState, 'deleting'));

    for (const row of additions) {
      if (await files.hasFile(row.sourceUri)) await updateRow(row.id, { storageState: 'stored' });
      else await purgeCaptures(eq(id, row.id));
    }
    await database
      .update(captures)
      .set({ exportState: 'failed' })
      .where(eq(exportState, 'exporting'));
  }

  return {
    getCapture,
    listCaptures(limit, cursor) {
      const { id, createdAt } = captures;
      const isAfterCursor =
        cursor && sql`(${createdAt}, ${id}) < (${cursor.createdAt}, ${cursor.id})`;
      return database
        .select(summaryColumns)
        .from(captures)
        .where(and(isStored, isAfterCursor))
        .orderBy(desc(createdAt), desc(id))
        .limit(limit)
        .all();
    },
    listIdsWithoutThumbnail: () => listIds(and(isStored, isNull(captures.thumbUri))),
    addCapture: (newCapture) => runChange(newCapture.id, () => addCapture(newCapture)),
    updateCapture: (id, changes) => runChange(id, () => updateRow(id, changes)),
    attachThumbnail: (id, temporaryPath) =>
      runChange(id, () => attachFile(id, temporaryPath, 'thumbUri')),
    attachExport: (id, temporaryPath, lastExportKey) =>
      runChange(id, () =>
        attachFile(id, temporaryPath, 'lastExportUri', { lastExportKey, exportState: 'done' }),
      ),
    deleteCapture: (id) => runChange(id, () => deleteCaptures(eq(captures.id, id))),
    deleteAllCaptures: () => runChange(null, deleteAllCaptures),
    recoverInterruptedChanges,
    subscribeToChanges: changeEmitter.subscribe,
  };
}
