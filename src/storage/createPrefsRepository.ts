import { DEFAULT_APP_PREFS } from '@/domain/appPrefs';
import { DEFAULT_CAPTURE_SETTINGS } from '@/domain/captureSettings';
import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import { createTaskQueue } from '@/domain/taskQueue';
import type { IdService } from '@/services/DeviceServices';

import type { Database } from './openDatabase';
import { appPrefs } from './schema';

/** `AppPrefs` and the other values that survive a relaunch. */
export type StoredPrefs = typeof appPrefs.$inferSelect;

export interface PrefsRepository {
  /** Stores the defaults on the first launch. */
  loadPrefs(): Promise<StoredPrefs>;
  updatePrefs(changes: Partial<StoredPrefs>): Promise<void>;
}

export function createPrefsRepository(database: Database, ids: IdService): PrefsRepository {
  const enqueueTask = createTaskQueue();
  return {
    async loadPrefs() {
      const storedPrefs = await database.select().from(appPrefs).get();
      if (storedPrefs) return storedPrefs;
      const defaultPrefs: StoredPrefs = {
        ...DEFAULT_APP_PREFS,
        installId: ids.createId(),
        captureSettings: DEFAULT_CAPTURE_SETTINGS,
        entitlement: FREE_ENTITLEMENT,
        reportedProductId: null,
      };
      await database.insert(appPrefs).values(defaultPrefs);
      return defaultPrefs;
    },
    async updatePrefs(changes) {
      await enqueueTask(() => database.update(appPrefs).set(changes).run());
    },
  };
}
