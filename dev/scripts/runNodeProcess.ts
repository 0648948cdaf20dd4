import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { PROJECT_DIRECTORY } from './projectPaths';

/** Runs Node in the project's root with inherited output. An `undefined` variable is unset. */
export async function runNodeProcess(
  description: string,
  nodeArguments: string[],
  environment: Record<string, string | undefined> = {},
): Promise<void> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0)
    throw new Error(`${description} failed with ${signal ?? `exit code ${exitCode}`}`);
}
