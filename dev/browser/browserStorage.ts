/** Exclusive access to this origin's storage, and its erasure. */
import { deleteDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME } from '@/adapters/native/sqliteDatabase';

const LOCK_NAME = 'yamabiko-storage';
const RESET_FLAG_KEY = 'isResetRequested';
/** After a reload, the previous document can hold the lock briefly. */
const LOCK_WAIT_NOTICE_DELAY_MS = 1000;

/**
 * Resolves once no other tab runs the app, because SQLite's files can be open in only one.
 * Calls `onBlocked` if that takes a noticeable time. The lock is held until the page unloads.
 */
export function acquireStorageLock(onBlocked: () => void): Promise<void> {
  const timerId = setTimeout(onBlocked, LOCK_WAIT_NOTICE_DELAY_MS);
  return new Promise<void>((resolve, reject) => {
    navigator.locks.request(LOCK_NAME, () => new Promise(() => resolve())).catch(reject);
  }).finally(() => clearTimeout(timerId));
}

/** Reloads the page. The data is erased at the next start, when no service can write to it. */
export async function requestStorageReset(): Promise<void> {
  sessionStorage.setItem(RESET_FLAG_KEY, 'true');
  for (const target of [window, window.parent]) Reflect.deleteProperty(target, 'simulator');
  setTimeout(() => window.parent.location.reload());
}

export async function eraseStorageIfRequested(): Promise<void> {
  if (sessionStorage.getItem(RESET_FLAG_KEY) === null) return;
  sessionStorage.removeItem(RESET_FLAG_KEY);
  localStorage.clear();
  await Promise.all((await caches.keys()).map((cacheName) => caches.delete(cacheName)));
  await deleteDatabaseAsync(DATABASE_NAME);
}
