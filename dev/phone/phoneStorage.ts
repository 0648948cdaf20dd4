import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { deleteDatabaseAsync } from 'expo-sqlite';

import type { PackFileStore } from '@/adapters';
import { DATABASE_NAME } from '@/adapters/native/sqliteDatabase';

const RESET_FLAG_KEY = 'isResetRequested';

/** Reloads the app. The data is erased at the next start, when no service can write to it. */
export async function requestStorageReset(): Promise<void> {
  await AsyncStorage.setItem(RESET_FLAG_KEY, 'true');
  await reloadAppAsync();
}

export async function eraseStorageIfRequested(packFileStore: PackFileStore): Promise<void> {
  if ((await AsyncStorage.getItem(RESET_FLAG_KEY)) === null) return;
  await AsyncStorage.clear();
  await deleteDatabaseAsync(DATABASE_NAME);
  for (const directoryName of await packFileStore.listDirectories())
    await packFileStore.deleteDirectory(directoryName);
}
