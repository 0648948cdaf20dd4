/** `npm run licences:build`: writes the list that the Licences screen shows. */
import { writeFile } from 'node:fs/promises';

import { collectLicences, LICENCE_FILE_PATH } from './collectLicences';

const notices = collectLicences();
await writeFile(LICENCE_FILE_PATH, `${JSON.stringify(notices, null, 2)}\n`);
console.log(
  `Wrote ${notices.fonts.length} fonts and ${notices.libraries.length} libraries to ${LICENCE_FILE_PATH}`,
);
