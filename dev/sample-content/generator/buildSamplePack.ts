import { buildPack } from '@yamabiko/pack-builder';

import { SAMPLE_CONTENT_DIRECTORY } from './samplePaths';

/** Publishes the sample content as a pack in `outputDirectory`. */
export async function buildSamplePack(outputDirectory: string): ReturnType<typeof buildPack> {
  return buildPack({ contentDirectory: SAMPLE_CONTENT_DIRECTORY, outputDirectory });
}
