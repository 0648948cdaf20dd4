/** Equal files give byte-identical archives: entries are sorted and share one timestamp. */
import { Readable } from 'node:stream';

import JSZip from 'jszip';

import type { PackEntry } from './packFiles';

type EntryData = Uint8Array | Promise<Uint8Array> | Readable;

/** Keys the cache of parts. Increment it when a code change alters an archive's bytes. */
export const ARCHIVE_REVISION = 1;

const ENTRY_DATE = new Date(Date.UTC(2000, 0, 1));

function createZip(files: ReadonlyMap<string, EntryData>): JSZip {
  const zip = new JSZip();
  for (const [path, data] of [...files].sort(([left], [right]) => (left < right ? -1 : 1))) {
    zip.file(path, data, {
      date: ENTRY_DATE,
      createFolders: false,
      compression: path.endsWith('.json') ? 'DEFLATE' : 'STORE',
    });
  }
  return zip;
}

export function createZipArchive(files: ReadonlyMap<string, EntryData>): Promise<Uint8Array> {
  return createZip(files).generateAsync({ type: 'uint8array' });
}

function openEntryStreams(entries: PackEntry[]): Map<string, Readable> {
  async function* readChunks(entry: PackEntry): AsyncGenerator<Uint8Array> {
    yield await entry.readBytes();
  }
  return new Map(entries.map((entry) => [entry.path, Readable.from(readChunks(entry))]));
}

export function createPartArchive(entries: PackEntry[]): Promise<Uint8Array> {
  return createZipArchive(openEntryStreams(entries));
}

/** Reads one entry at a time. */
export function streamZipArchive(entries: PackEntry[]): AsyncIterable<Uint8Array> {
  return new Readable().wrap(createZip(openEntryStreams(entries)).generateNodeStream());
}
