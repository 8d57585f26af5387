import { launchStore } from '@/store/launchStore';
import type { AppStore, Dependencies } from '@/store/types';

import { createMemoryDatabaseService } from './createMemoryDatabaseService';
import { createTestServices, type TestServices } from './createTestServices';
import { createFakeFileService } from '../../dev/fakes/createFakeFileService';
import { createFakePurchaseService } from '../../dev/fakes/createFakePurchaseService';

export interface TestApp extends Dependencies {
  services: TestServices;
  store: AppStore;
  /** Launches a new store on the same database, files, clock, network and store account. */
  relaunchStore(overrides?: Partial<TestServices>): Promise<TestApp>;
}

/** Launches the production store on `createTestServices(overrides)`. */
export async function launchTestStore(overrides: Partial<TestServices> = {}): Promise<TestApp> {
  const services = createTestServices(overrides);
  const store = await launchStore(services);
  const dependencies = store.dispatch((_dispatch, _getState, extra) => extra);

  function relaunchStore(relaunchOverrides?: Partial<TestServices>) {
    const { clock, network, database, files, purchases, buildSettings } = services;
    return launchTestStore({
      buildSettings,
      clock,
      network,
      database: createMemoryDatabaseService(database.sqlite),
      files: createFakeFileService(files.contents),
      purchases:
        relaunchOverrides?.purchases ??
        createFakePurchaseService({ clock, network, initialState: purchases.getState() }),
      ...relaunchOverrides,
    });
  }

  return { ...dependencies, services, store, relaunchStore };
}
