import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { refreshDirectory } from '../refreshDirectory';

let rootDirectory;
let sourcePath;
let options;

beforeEach(async () => {
  rootDirectory = await mkdtemp(join(tmpdir(), 'yamabiko-refresh-'));
  const sourceDirectory = join(rootDirectory, 'source');
  sourcePath = join(sourceDirectory, 'name.txt');
  await mkdir(sourceDirectory);
  await writeFile(sourcePath, 'first');
  options = {
    outputDirectory: join(rootDirectory, 'output'),
    sourceDirectories: [sourceDirectory],
    generateFiles: vi.fn(async (directory) =>
      writeFile(join(directory, await readFile(sourcePath, 'utf8')), ''),
    ),
  };
});

afterEach(() => rm(rootDirectory, { recursive: true }));

it('generates once while the sources are unchanged', async () => {
  await refreshDirectory(options);
  await refreshDirectory(options);
  expect(options.generateFiles).toHaveBeenCalledTimes(1);
});

it('replaces the output after a source changes', async () => {
  await refreshDirectory(options);
  await writeFile(sourcePath, 'second');
  await refreshDirectory(options);
  expect(await readdir(options.outputDirectory)).toEqual(['.source-hash', 'second']);
});

it('keeps the previous output and removes staged files when generation fails', async () => {
  await refreshDirectory(options);
  await writeFile(sourcePath, 'second');
  options.generateFiles.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(refreshDirectory(options)).rejects.toThrow('ENOSPC');
  expect(await readdir(options.outputDirectory)).toEqual(['.source-hash', 'first']);
  expect(await readdir(rootDirectory)).toEqual(['output', 'source']);
});

it('produces complete output when two runs overlap', async () => {
  await Promise.all([refreshDirectory(options), refreshDirectory(options)]);
  expect(await readdir(options.outputDirectory)).toEqual(['.source-hash', 'first']);
});
