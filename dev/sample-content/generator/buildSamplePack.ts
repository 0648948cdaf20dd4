import { buildPack, type BuildResult } from '@yamabiko/pack-builder';

import { generateSampleMedia } from './generateSampleMedia';
import { SAMPLE_CONTENT_DIRECTORY } from './samplePaths';

/** Generates stale media, then publishes the sample to `outputDirectory`. It prints nothing. */
export async function buildSamplePack(outputDirectory: string): Promise<BuildResult> {
  await generateSampleMedia();
  return buildPack({ contentDirectory: SAMPLE_CONTENT_DIRECTORY, outputDirectory });
}
