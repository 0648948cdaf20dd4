import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { runTool } from './runTool.mts';
import { collectLicences } from '../licences/collectLicences';
import { PROJECT_DIRECTORY } from '../projectPaths';

const PLATFORMS = ['ios', 'android'];
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';

/** Source map paths are relative to the project directory, with a leading slash. */
const APP_SOURCES = ['/src/App.tsx', '/src/adapters/native/createNativeAdapters.ts'];
const BROWSER_SOURCE = /^\/dev\/browser\/|\/node_modules\/(leaflet|react-native-web|sql\.js)\//;
const NON_PRODUCTION_SOURCE = /^\/(dev|test|bench|server|pack-builder)\/|\/__tests__\//;

/** Exports the entry at `entrySource` for both platforms, then checks and returns its sources. */
async function checkBundles(
  entrySource: string,
  forbiddenPatterns: RegExp[],
  outputDirectory: string,
): Promise<string[]> {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runTool(
    'expo',
    ['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    path.join(PROJECT_DIRECTORY, path.dirname(entrySource)),
  );
  const { fileMetadata } = JSON.parse(
    await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );

  const allSources: string[] = [];
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const magicHex = (await readFile(bundlePath)).toString('hex', 0, HERMES_MAGIC_HEX.length / 2);
    assert.equal(magicHex, HERMES_MAGIC_HEX, `the ${platform} bundle is not Hermes bytecode`);

    const { sources }: { sources: string[] } = JSON.parse(
      await readFile(`${bundlePath}.map`, 'utf8'),
    );
    for (const source of [entrySource, ...APP_SOURCES]) {
      assert.ok(sources.includes(source), `the ${platform} bundle does not contain ${source}`);
    }
    const forbiddenSources = sources
      .filter((source) => forbiddenPatterns.some((pattern) => pattern.test(source)))
      .join(', ');
    assert.ok(!forbiddenSources, `the ${platform} bundle must not contain ${forbiddenSources}`);
    allSources.push(...sources);
  }
  return allSources;
}

function listPackagesWithoutNotice(sources: string[]): string[] {
  const listedNames = new Set(collectLicences().libraries.map(({ name }) => name));
  const bundledNames = sources.flatMap(
    (source) => /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? [],
  );
  return [...new Set(bundledNames)].filter((name) => !listedNames.has(name));
}

export async function checkProductionBundles(outputDirectory: string): Promise<void> {
  const sources = await checkBundles(
    '/index.ts',
    [BROWSER_SOURCE, NON_PRODUCTION_SOURCE],
    outputDirectory,
  );
  const missingNames = listPackagesWithoutNotice(sources).join(', ');
  assert.ok(!missingNames, `the licence list lacks bundled packages: ${missingNames}`);
}

export async function checkPhoneEntryBundles(outputDirectory: string): Promise<void> {
  await checkBundles('/dev/phone/index.tsx', [BROWSER_SOURCE], outputDirectory);
}
