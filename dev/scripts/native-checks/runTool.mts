import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { EXPO_ENVIRONMENT } from '../expoCli';
import { PROJECT_DIRECTORY } from '../projectPaths';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** The server URL and the key are placeholders: nothing that the checks generate is run. */
const CHECK_ENVIRONMENT = {
  ...EXPO_ENVIRONMENT,
  CI: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_SERVER_URL: 'https://server.invalid',
  GOOGLE_MAPS_API_KEY: 'placeholder',
};

/** Runs an executable from node_modules/.bin, and resolves to its standard output. */
export async function runTool(
  toolName: string,
  toolArguments: string[],
  workingDirectory: string = PROJECT_DIRECTORY,
): Promise<string> {
  const executablePath = path.join(PROJECT_DIRECTORY, 'node_modules/.bin', toolName);
  const { stdout } = await promisify(execFile)(executablePath, toolArguments, {
    cwd: workingDirectory,
    env: { ...process.env, ...CHECK_ENVIRONMENT },
    maxBuffer: MAX_OUTPUT_BYTES,
  }).catch((error: Error & { stdout?: string }) => {
    throw new Error(`${error.message}\n${error.stdout ?? ''}`);
  });
  return stdout;
}
