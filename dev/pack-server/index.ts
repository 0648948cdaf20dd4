/** A small fixed pack for tests, and factories for packs of any size. */
export { createZipArchive } from '@yamabiko/pack-builder/publishing';

export { FIXED_PACK_CONTENT } from './fixedPackContent';
export { generatePng, generateWav } from './generatedMedia';
export { buildPackFiles, buildPublishedPack, writePackDirectory } from './publishedPack';
export {
  BEACON_UUID,
  buildArea,
  buildBeacon,
  buildCall,
  buildMessage,
  buildPhoto,
  buildPoint,
  buildSpecies,
  buildSurveyItem,
} from './recordFactories';
