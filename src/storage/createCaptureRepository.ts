import { and, desc, eq, getTableColumns, inArray, isNull, sql, type SQL } from 'drizzle-orm';

import type { Capture } from '@/domain/capture';
import { createEmitter, type Unsubscribe } from '@/domain/emitter';
import { createTaskQueue } from '@/domain/taskQueue';
import type { FileService } from '@/services/FileService';

import { getCaptureDirectory, TEMPORARY_DIRECTORY } from './capturePaths';
import { initializeCapture, type NewCapture } from './initializeCapture';
import type { Database } from './openDatabase';
import { captures } from './schema';

export type { NewCapture };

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
  /** Moves the complete file at `temporaryPath` into the capture's directory as its source. */
  addCapture(newCapture: NewCapture, temporaryPath: string): Promise<Capture>;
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

  async function addCapture(newCapture: NewCapture, temporaryPath: string) {
    const capture = initializeCapture(newCapture);
    await database.insert(captures).values({ ...capture, storageState: 'adding' });
    await files.moveFile(temporaryPath, capture.sourceUri);
    await updateRow(capture.id, { storageState: 'stored' });
    return capture;
  }

  /** Each version has its own name, so the record switches atomically and image caches stay valid. */
  async function attachFile(
    id: string,
    temporaryPath: string,
    namePrefix: string,
    getChanges: (path: string) => Partial<Capture>,
  ) {
    const directory = getCaptureDirectory(id);
    const fileName = temporaryPath.replace(`${TEMPORARY_DIRECTORY}/`, namePrefix);
    const path = `${directory}/${fileName}`;
    try {
      if (!(await getCapture(id))) return null;
      await files.moveFile(temporaryPath, path);
    } finally {
      await files.deletePath(temporaryPath);
    }
    await updateRow(id, getChanges(path));
    for (const name of await files.listDirectory(directory)) {
      if (name.startsWith(namePrefix) && name !== fileName) {
        await files.deletePath(`${directory}/${name}`);
      }
    }
    return path;
  }

  async function purgeCapture(id: string) {
    await files.deletePath(getCaptureDirectory(id));
    await database.delete(captures).where(eq(captures.id, id));
  }

  async function deleteCaptures(condition?: SQL) {
    const rows = await database
      .update(captures)
      .set({ storageState: 'deleting' })
      .where(condition)
      .returning({ id: captures.id });
    for (const { id } of rows) await purgeCapture(id);
  }

  // A capture directory is deleted only if its own row says so, never because a row is absent.
  async function recoverInterruptedChanges() {
    // Temporary files go first: on a full disk, the database needs their space.
    await files.deletePath(TEMPORARY_DIRECTORY);
    const rows = await database
      .select({ id: captures.id, sourceUri: captures.sourceUri, storageState })
      .from(captures)
      .where(inArray(storageState, ['adding', 'deleting']));
    for (const row of rows) {
      const isComplete = row.storageState === 'adding' && (await files.hasFile(row.sourceUri));
      await (isComplete ? updateRow(row.id, { storageState: 'stored' }) : purgeCapture(row.id));
    }
    await database
      .update(captures)
      .set({ exportState: 'failed' })
      .where(eq(captures.exportState, 'exporting'));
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
    async listIdsWithoutThumbnail() {
      const rows = await database
        .select({ id: captures.id })
        .from(captures)
        .where(and(isStored, isNull(captures.thumbUri)))
        .orderBy(desc(captures.createdAt));
      return rows.map(({ id }) => id);
    },
    addCapture: (newCapture, temporaryPath) =>
      runChange(newCapture.id, () => addCapture(newCapture, temporaryPath)),
    updateCapture: (id, changes) => runChange(id, () => updateRow(id, changes)),
    attachThumbnail: (id, temporaryPath) =>
      runChange(id, () =>
        attachFile(id, temporaryPath, 'thumbnail-', (thumbUri) => ({ thumbUri })),
      ),
    attachExport: (id, temporaryPath, lastExportKey) =>
      runChange(id, () =>
        attachFile(id, temporaryPath, 'export-', (lastExportUri) => ({
          lastExportUri,
          lastExportKey,
          exportState: 'done',
        })),
      ),
    deleteCapture: (id) => runChange(id, () => deleteCaptures(eq(captures.id, id))),
    deleteAllCaptures: () => runChange(null, () => deleteCaptures()),
    recoverInterruptedChanges,
    subscribeToChanges: changeEmitter.subscribe,
  };
}
