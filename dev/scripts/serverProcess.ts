/** Runs a server's TypeScript entry point in a child process, for tests and benchmarks. */
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Resolves with the exit code, or with `null` when `signal` killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Resolves when the process logs its ephemeral address; rejects with its stderr if it exits. */
export function startServerProcess(
  entryPath: string,
  environment: Record<string, string>,
  workingDirectory?: string,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: workingDirectory,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const errorOutput = text(child.stderr);
  const exitCode = new Promise<number | null>((resolve) => child.once('exit', resolve));

  function stopProcess(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      const url = /listening at (http:\/\/[\d.:]+)/.exec(line)?.[1];
      if (url && child.pid) resolve({ url, pid: child.pid, stop: stopProcess });
    });
    child.once('error', reject);
    void exitCode.then(async (code) =>
      reject(new Error(`${entryPath} exited with code ${code}: ${await errorOutput}`)),
    );
  });
}
