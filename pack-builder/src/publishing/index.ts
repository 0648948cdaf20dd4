/** Turns pack content into archives and a manifest. Loads no native or WebAssembly module. */
export { writePackDirectory } from './packDirectory';
export { serializePackDocuments } from './packFiles';
export type { PackFiles } from './packFiles';
export { buildPackParts } from './packParts';
export { assemblePublishedPack } from './publishedPack';
export type { PublishedPack } from './publishedPack';
export { publishPack } from './publishPack';
export { createZipArchive } from './zipArchive';
