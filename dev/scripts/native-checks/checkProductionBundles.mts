import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { runTool } from './runTool.mts';
import { collectLicences } from '../licences/collectLicences';

const PLATFORMS = ['ios', 'android'];
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';

/** Source map paths are relative to the project directory, with a leading slash. */
const EXPECTED_SOURCES = [
  '/index.ts',
  '/src/App.tsx',
  '/src/adapters/native/createNativeAdapters.ts',
];
const NON_PRODUCTION_SOURCE =
  /^\/(dev|test|bench|server|pack-builder)\/|\/__tests__\/|\/node_modules\/(leaflet|react-native-web|sql\.js)\//;

function listPackagesWithoutNotice(sources: string[]): string[] {
  const listedNames = new Set(collectLicences().libraries.map(({ name }) => name));
  const bundledNames = sources.flatMap(
    (source) => /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? [],
  );
  return [...new Set(bundledNames)].filter((name) => !listedNames.has(name));
}

export async function checkProductionBundles(outputDirectory: string): Promise<void> {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runTool('expo', [
    'export',
    ...platformArguments,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  const { fileMetadata } = JSON.parse(
    await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );

  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const magicHex = (await readFile(bundlePath)).toString('hex', 0, HERMES_MAGIC_HEX.length / 2);
    assert.equal(magicHex, HERMES_MAGIC_HEX, `the ${platform} bundle is not Hermes bytecode`);

    const { sources }: { sources: string[] } = JSON.parse(
      await readFile(`${bundlePath}.map`, 'utf8'),
    );
    for (const source of EXPECTED_SOURCES) {
      assert.ok(sources.includes(source), `the ${platform} bundle does not contain ${source}`);
    }
    const unexpectedSources = sources
      .filter((source) => NON_PRODUCTION_SOURCE.test(source))
      .join(', ');
    assert.ok(
      !unexpectedSources,
      `the ${platform} bundle contains non-production modules: ${unexpectedSources}`,
    );
    const missingNames = listPackagesWithoutNotice(sources).join(', ');
    assert.ok(
      !missingNames,
      `the licence list lacks packages of the ${platform} bundle: ${missingNames}`,
    );
  }
}
