/** Turns pack content into archives and a manifest. Loads no native or WebAssembly module. */
export { computeDigest } from '../hashing';
export { buildManifest, listArchiveUrls } from './buildManifest';
export {
  resolveArchivePath,
  resolveManifestPath,
  writeArchive,
  writeManifest,
} from './packDirectory';
export { listPackEntries, serializePackDocuments } from './packFiles';
export type { LazyFile, PackEntry, PackFiles } from './packFiles';
export { groupIntoParts } from './packParts';
export { publishPack } from './publishPack';
export type { PublishResult } from './publishPack';
export { createPartArchive, createZipArchive } from './zipArchive';
