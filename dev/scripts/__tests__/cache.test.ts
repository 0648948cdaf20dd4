import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { computeFingerprint } from '../cache/computeFingerprint';
import { runWithFileLock } from '../cache/runWithFileLock';

let directory: string;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'yamabiko-cache-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

it('changes the fingerprint when an input is added or edited, and not for an excluded file', () => {
  const excludedPath = path.join(directory, 'output.txt');
  const getFingerprint = () => computeFingerprint([directory], [excludedPath]);
  mkdirSync(path.join(directory, 'routes'));

  const fingerprints = [getFingerprint()];
  for (const content of ['added', 'then edited']) {
    writeFileSync(path.join(directory, 'routes/pond.gpx'), content);
    fingerprints.push(getFingerprint());
  }
  writeFileSync(excludedPath, 'excluded');

  expect(new Set(fingerprints).size).toBe(3);
  expect(getFingerprint()).toBe(fingerprints[2]);
});

it('serializes actions that share a lock, and releases the lock after a failure', async () => {
  const events: string[] = [];
  async function runFailingAction() {
    events.push('start');
    await setImmediate();
    events.push('end');
    throw new Error('build failed');
  }

  await Promise.allSettled(
    [1, 2].map(() => runWithFileLock(path.join(directory, 'lock'), runFailingAction)),
  );

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

it('takes over the lock of a process that has exited', async () => {
  const lockPath = path.join(directory, 'lock');
  writeFileSync(lockPath, String(spawnSync(process.execPath, ['--version']).pid));
  const action = vi.fn();

  await runWithFileLock(lockPath, action);

  expect(action).toHaveBeenCalledOnce();
});
