/** Reads the licences of the fonts and packages that the app ships, from `node_modules`. */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { LicenceNotice, LicenceNotices } from '@/features/settings';

import { PROJECT_DIRECTORY } from '../projectPaths';

export const LICENCE_FILE_PATH = path.join(PROJECT_DIRECTORY, 'assets/licences.json');

/**
 * Declared as production dependencies, but used only to build or debug. `npm run check:native`
 * fails if this excludes a package that a bundle contains.
 */
const BUILD_TOOL_PATTERNS = [
  /^@types\//,
  /^@babel\/(?!runtime$)|^babel-/,
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build-cache-provider|metro.*|plist)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(expo-modules-autolinking|hermes-compiler|metro-source-map|react-devtools-core)$/,
  /^(commander|convert-source-map|patch-package|tinyglobby|ws|xml2js|yargs)$/,
];

const FONT_NAMES: Record<string, string> = {
  '@expo-google-fonts/biz-udpgothic': 'BIZ UDPGothic',
  '@expo-google-fonts/noto-sans': 'Noto Sans',
};
const FONT_LICENCE_FILE_NAME = 'LICENSE_FONT';
const LICENCE_FILE_PATTERN = /^(licen[cs]e|notice|copying)([.-].*)?$/i;

interface PackageManifest {
  name: string;
  private?: boolean;
  license?: string;
  dependencies?: Record<string, string>;
}

function readManifest(packageDirectory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
}

/** `require.resolve` cannot do this, because a package need not export its `package.json`. */
function findPackageDirectory(packageName: string, dependentDirectory: string): string {
  const { resolve } = createRequire(path.join(dependentDirectory, 'package.json'));
  const packageDirectory = resolve
    .paths(`${packageName}/`)
    ?.map((modulesDirectory) => path.join(modulesDirectory, packageName))
    .find(existsSync);
  if (!packageDirectory) {
    throw new Error(`${packageName}, a dependency of ${dependentDirectory}, is not installed`);
  }
  return packageDirectory;
}

function listShippedPackageDirectories(): Set<string> {
  const directories = new Set([PROJECT_DIRECTORY]);
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) continue;
      directories.add(findPackageDirectory(name, directory));
    }
  }
  return directories;
}

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps at a phone's width. */
function readLicenceText(directory: string, fileNames: string[]): string {
  return fileNames
    .flatMap((name) => readFileSync(path.join(directory, name), 'utf8').split(/\n[\s=-]*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

/** A package that is installed in several versions is listed once. */
export function collectLicences(): LicenceNotices {
  const fonts: LicenceNotice[] = [];
  const libraries = new Map<string, LicenceNotice>();
  for (const directory of listShippedPackageDirectories()) {
    const { name, license: licenceId, private: isPrivate } = readManifest(directory);
    if (isPrivate || libraries.has(name)) continue;
    if (!licenceId) throw new Error(`package.json of ${name} has no license field`);
    const fileNames = readdirSync(directory).sort();
    const licenceFileNames = fileNames.filter((fileName) => LICENCE_FILE_PATTERN.test(fileName));
    libraries.set(name, { name, licenceId, text: readLicenceText(directory, licenceFileNames) });
    if (fileNames.includes(FONT_LICENCE_FILE_NAME)) {
      fonts.push({
        name: FONT_NAMES[name] ?? name,
        licenceId: licenceId.replace('MIT AND ', ''),
        text: readLicenceText(directory, [FONT_LICENCE_FILE_NAME]),
      });
    }
  }
  return {
    fonts,
    libraries: [...libraries.values()].sort((first, second) => (first.name < second.name ? -1 : 1)),
  };
}
