import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { PROJECT_DIRECTORY } from './projectPaths';

interface NodeProcessOptions {
  /** Overrides of the inherited environment. `undefined` unsets a variable. */
  environment?: Record<string, string | undefined>;
  /** Withholds the output, and appends it to the error if the process fails. */
  isQuiet?: boolean;
  workingDirectory?: string;
}

/** Runs Node to completion. Rejects with an error that starts with `description`. */
export async function runNodeProcess(
  description: string,
  nodeArguments: string[],
  { environment, isQuiet, workingDirectory = PROJECT_DIRECTORY }: NodeProcessOptions = {},
): Promise<void> {
  const outputMode = isQuiet ? 'pipe' : 'inherit';
  const child = spawn(process.execPath, nodeArguments, {
    cwd: workingDirectory,
    env: { ...process.env, ...environment },
    stdio: ['ignore', outputMode, outputMode],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const [exitCode, signal] = await once(child, 'close');
  if (exitCode !== 0) {
    const reason = signal ?? `exit code ${exitCode}`;
    throw new Error(`${description} failed with ${reason}\n${output}`.trimEnd());
  }
}
