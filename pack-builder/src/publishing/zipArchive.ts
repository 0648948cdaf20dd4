import JSZip from 'jszip';

import type { PackFiles } from './packFiles';

const ENTRY_DATE = new Date(Date.UTC(2000, 0, 1));

/** Equal `files` give byte-identical archives: entries are sorted and share one timestamp. */
export function createZipArchive(files: PackFiles): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [path, bytes] of [...files].sort(([left], [right]) => (left < right ? -1 : 1))) {
    zip.file(path, bytes, {
      date: ENTRY_DATE,
      createFolders: false,
      compression: path.endsWith('.json') ? 'DEFLATE' : 'STORE',
    });
  }
  return zip.generateAsync({ type: 'uint8array' });
}
