/** Reads an archive with jszip without blocking the JavaScript thread. */
import CRC32 from 'crc-32';
import JSZip, { type ZipEntry } from 'jszip/dist/jszip.js';

import type { TimeSlicer } from './timeSlicer';
import { PackInstallError } from '../domain/packInstallError';

interface ArchiveEntry {
  /** As the archive stores it, so it may leave the pack. */
  path: string;
  /** The declared size, which `readBytes` enforces. */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

interface ReadOptions {
  timeSlicer: TimeSlicer;
  /** CRC-32 runs in JavaScript, so it is only for an archive that no sha256 has verified. */
  shouldVerifyCrc: boolean;
}

/** The chunks of a stored entry are consecutive views of the archive, which need no copy. */
function joinChunks(chunks: Uint8Array[], length: number): Uint8Array {
  const [firstChunk] = chunks;
  if (firstChunk && firstChunk.buffer === chunks[chunks.length - 1].buffer) {
    return new Uint8Array(firstChunk.buffer, firstChunk.byteOffset, length);
  }
  const bytes = new Uint8Array(length);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function readEntryBytes(
  entry: ZipEntry,
  { timeSlicer, shouldVerifyCrc }: ReadOptions,
): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    const stream = entry.internalStream('uint8array');
    let length = 0;
    let crc = 0;
    let isPaused = false;

    function rejectAsCorrupt(message: string): void {
      stream.pause();
      reject(new PackInstallError('corruptArchive', `entry "${entry.name}": ${message}`));
    }

    async function pauseUntilNextSlice(): Promise<void> {
      isPaused = true;
      stream.pause();
      await timeSlicer.yieldIfNeeded();
      isPaused = false;
      stream.resume();
    }

    stream
      .on('data', (chunk) => {
        length += chunk.length;
        if (length > entry.uncompressedSize)
          return rejectAsCorrupt(`expected ${entry.uncompressedSize} bytes`);
        chunks.push(chunk);
        if (shouldVerifyCrc) crc = CRC32.buf(chunk, crc);
        // A paused stream still emits the remaining output of its current compressed block.
        if (!isPaused && timeSlicer.isSliceExhausted()) pauseUntilNextSlice().catch(reject);
      })
      .on('error', (error) => rejectAsCorrupt(error.message))
      .on('end', () =>
        shouldVerifyCrc && crc !== entry.crc32
          ? rejectAsCorrupt(`expected CRC-32 ${entry.crc32}, received ${crc}`)
          : resolve(joinChunks(chunks, length)),
      )
      .resume();
  });
}

/** Lists the files of an archive without unpacking them. */
export async function listArchiveEntries(
  archiveBytes: Uint8Array,
  options: ReadOptions,
): Promise<ArchiveEntry[]> {
  const { files } = await JSZip.loadAsync(archiveBytes).catch((error: unknown) => {
    throw new PackInstallError('corruptArchive', 'the archive is not a complete zip file', error);
  });
  return Object.values(files)
    .filter((entry) => !entry.dir)
    .map((entry) => ({
      path: entry.unsafeOriginalName,
      sizeBytes: entry.uncompressedSize,
      readBytes: () => readEntryBytes(entry, options),
    }));
}
