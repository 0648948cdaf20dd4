import { computeSha256 } from '../hashing';
import type { PackFiles } from '../publishing';

export interface ConvertedMedia<Fields> {
  /** Merged into the photo's, call's or area's pack record. */
  fields: Fields;
  files: PackFiles;
}

export interface MediaConverter<Fields> {
  /** Identifies the converter's output in the cache. It must change whenever the output does. */
  cacheKey: string;
  /** @throws InvalidFileError when `sourceBytes` cannot be decoded. */
  convertSource(sourceBytes: Uint8Array): Promise<ConvertedMedia<Fields>>;
}

const FILE_NAME_LENGTH = 20;

/** Names a file after its hash, so the path is ASCII and no cache on the phone goes stale. */
export function buildMediaPath(
  directory: 'photos' | 'calls',
  bytes: Uint8Array,
  extension: string,
): string {
  return `${directory}/${computeSha256(bytes).slice(0, FILE_NAME_LENGTH)}.${extension}`;
}
