import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { expect, test } from 'vitest';

import { createBuildOptions } from './contentFixture';

const CLI_PATH = fileURLToPath(new URL('../cli.ts', import.meta.url));

function runCli({ contentDirectory, outputDirectory, cacheDirectory, callerDirectory }, ...flags) {
  return spawnSync(
    process.execPath,
    [
      '--import',
      'tsx',
      CLI_PATH,
      contentDirectory,
      '--output',
      outputDirectory,
      '--cache',
      cacheDirectory,
      ...flags,
    ],
    { encoding: 'utf8', env: { ...process.env, INIT_CWD: callerDirectory } },
  );
}

test('--dry-run writes nothing, and a real run prints the version', async () => {
  const options = await createBuildOptions();
  expect(runCli(options, '--dry-run')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('species: 2'),
  });
  expect(existsSync(options.outputDirectory)).toBe(false);
  expect(runCli(options)).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('Published version 1'),
  });
});

test('invalid content exits with status 1 and no stack trace', async () => {
  expect(runCli(await createBuildOptions({ 'species.csv': undefined }))).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(
      /\nerror: species.csv: expected this file.*\nerrors: 1, warnings: \d+\nNothing was published.\n$/,
    ),
  });
});

test('a relative path starts from the directory where the command was typed', async () => {
  const options = await createBuildOptions();
  const result = runCli(
    { ...options, contentDirectory: '.', callerDirectory: options.contentDirectory },
    '--dry-run',
  );
  expect(result).toMatchObject({ status: 0, stdout: expect.stringContaining('species: 2') });
});
