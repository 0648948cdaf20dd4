import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import packageManifest from '../../../package.json';
import { FONT_FAMILIES } from '../../../src/theme/typography';
import { collectLicences, LICENCE_FILE_PATH } from '../licences/collectLicences';

const notices = JSON.parse(readFileSync(LICENCE_FILE_PATH, 'utf8'));

it('keeps the committed licence list current', () => {
  expect(notices, 'run `npm run licences:build`').toEqual(collectLicences());
});

it('lists every direct dependency that the app ships, and their own dependencies', () => {
  const listedNames = notices.libraries.map(({ name }) => name);

  expect(
    Object.keys(packageManifest.dependencies).filter((name) => !listedNames.includes(name)),
  ).toEqual(['@yamabiko/schema', 'patch-package']);
  expect(listedNames).toEqual(expect.arrayContaining(['kdbush', 'wanakana']));
});

it.each(Object.values(FONT_FAMILIES))('has the copyright and licence text of %s', (fontFamily) => {
  const font = notices.fonts.find(({ name }) => fontFamily.startsWith(name.replaceAll(' ', '')));

  expect(font.licenceId).toBe('OFL-1.1');
  expect(font.text).toMatch(/^Copyright .*SIL OPEN FONT LICENSE/s);
});
