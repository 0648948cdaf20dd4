import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { getErrorCode } from '../getErrorCode';

const POLL_INTERVAL_MS = 200;

function tryAcquireLock(lockPath: string): boolean {
  try {
    writeFileSync(lockPath, String(process.pid), { flag: 'wx' });
    return true;
  } catch (error) {
    if (getErrorCode(error) !== 'EEXIST') throw error;
    return false;
  }
}

function removeStaleLock(lockPath: string): void {
  try {
    // Signal 0 only tests whether the process exists.
    process.kill(Number(readFileSync(lockPath, 'utf8')), 0);
  } catch (error) {
    if (getErrorCode(error) === 'ESRCH') rmSync(lockPath, { force: true });
  }
}

/** Serializes `action` across processes. The lock of a process that has exited is taken over. */
export async function runWithFileLock(
  lockPath: string,
  action: () => Promise<void>,
): Promise<void> {
  mkdirSync(path.dirname(lockPath), { recursive: true });
  while (!tryAcquireLock(lockPath)) {
    await setTimeout(POLL_INTERVAL_MS);
    removeStaleLock(lockPath);
  }
  try {
    await action();
  } finally {
    rmSync(lockPath, { force: true });
  }
}
