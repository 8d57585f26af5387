import Constants from 'expo-constants';
import * as ExpoCrypto from 'expo-crypto';
import * as ExpoKeepAwake from 'expo-keep-awake';
import * as ExpoNetwork from 'expo-network';
import * as ExpoSqlite from 'expo-sqlite';
import { AppState } from 'react-native';

import type { Services } from '@/services/Services';

import { createAppStateService } from './createAppStateService';
import { createDatabaseService } from './createDatabaseService';
import { createIdService } from './createIdService';
import { createKeepAwakeService } from './createKeepAwakeService';
import { createNetworkService } from './createNetworkService';
import { readBuildSettings } from './readBuildSettings';

export type CommonServices = Pick<
  Services,
  'appState' | 'buildSettings' | 'clock' | 'database' | 'ids' | 'keepAwake' | 'network'
>;

/** The services whose libraries work on phones and in the browser. */
export function createCommonServices(): CommonServices {
  return {
    appState: createAppStateService(AppState),
    buildSettings: readBuildSettings(Constants.expoConfig),
    clock: { getEpochMs: () => Date.now() },
    database: createDatabaseService(ExpoSqlite),
    ids: createIdService(ExpoCrypto),
    keepAwake: createKeepAwakeService(ExpoKeepAwake),
    network: createNetworkService(ExpoNetwork),
  };
}
