import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { DATABASE_NAME, openStorage } from './database';
import { playHaptic } from './haptics';
import { getDeviceLocale } from './locale';
import { version } from '../../package.json';
import { createLedgerRepository } from '../storage/createLedgerRepository';
import type { AppDependencies } from '../store/dependencies';

export function createDeviceDependencies(): AppDependencies {
  return {
    openRepository: async (dependencies) =>
      createLedgerRepository(await openStorage(DATABASE_NAME), dependencies),
    getTimeMs: () => Date.now(),
    generateId: randomUUID,
    logError: console.error,
    copyText: setStringAsync,
    playHaptic,
    hideSplashScreen,
    deviceLocale: getDeviceLocale(),
    appVersion: version,
  };
}
