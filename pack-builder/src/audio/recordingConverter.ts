/** Runs `convertRecording` in child processes, because the WebAssembly codecs are synchronous. */
import { type ChildProcess, fork } from 'node:child_process';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { MediaConverter } from '../media';
import { InvalidFileError } from '../problems';
import { AUDIO_SETTINGS } from './audioSettings';
import type { CallFields } from './convertRecording';
import type { WorkerResponse } from './recordingWorker';

interface RecordingConverter extends MediaConverter<CallFields> {
  stopWorkers(): void;
}

const WORKER_PATH = fileURLToPath(new URL('./recordingWorker.ts', import.meta.url).href);

function requestConversion(worker: ChildProcess, sourceBytes: Uint8Array): Promise<WorkerResponse> {
  return new Promise((resolve, reject) => {
    const handleExit = (code: number | null, signal: string | null): void =>
      reject(
        new Error(`recording worker exited during a conversion with ${signal ?? `code ${code}`}`),
      );
    worker.once('error', reject).once('exit', handleExit);
    worker.once('message', (response: WorkerResponse) => {
      worker.off('error', reject).off('exit', handleExit);
      resolve(response);
    });
    worker.send(sourceBytes);
  });
}

/** Starts a worker only when none is idle, so the caller's concurrency bounds their count. */
export function createRecordingConverter(): RecordingConverter {
  const workers: ChildProcess[] = [];
  const idleWorkers: ChildProcess[] = [];
  let isStopped = false;

  function startWorker(): ChildProcess {
    const worker = fork(WORKER_PATH, {
      cwd: dirname(WORKER_PATH),
      execArgv: ['--import', 'tsx'],
      serialization: 'advanced',
    });
    workers.push(worker);
    return worker;
  }

  return {
    cacheKey: JSON.stringify({ audio: AUDIO_SETTINGS }),
    async convertSource(sourceBytes) {
      if (isStopped) throw new Error('convertSource was called after stopWorkers');
      const worker = idleWorkers.pop() ?? startWorker();
      const response = await requestConversion(worker, sourceBytes);
      idleWorkers.push(worker);
      if ('expectation' in response) throw new InvalidFileError(response.expectation);
      return response.media;
    },
    stopWorkers() {
      isStopped = true;
      for (const worker of workers) worker.kill();
    },
  };
}
