import { join } from 'node:path';

import { generateCalls } from './calls/generateCalls';
import { refreshDirectory } from './refreshDirectory';
import { GENERATOR_DIRECTORY, SAMPLE_CONTENT_DIRECTORY } from './samplePaths';
import { generateTiles } from './tiles/generateTiles';

function resolveSourceDirectories(...names: string[]): string[] {
  return names.map((name) => join(GENERATOR_DIRECTORY, name));
}

/** Generates the sample's `calls/` and `tiles/` when they are missing or their sources changed. */
export async function generateSampleMedia(onProgress: (message: string) => void): Promise<void> {
  await refreshDirectory({
    outputDirectory: join(SAMPLE_CONTENT_DIRECTORY, 'calls'),
    sourceDirectories: resolveSourceDirectories('calls', 'math'),
    generateFiles(stagingDirectory) {
      onProgress('Synthesizing bird calls');
      return generateCalls(stagingDirectory);
    },
  });
  await refreshDirectory({
    outputDirectory: join(SAMPLE_CONTENT_DIRECTORY, 'tiles'),
    sourceDirectories: resolveSourceDirectories('tiles', 'terrain', 'routes', 'math'),
    generateFiles(stagingDirectory) {
      onProgress('Rendering map tiles');
      return generateTiles(stagingDirectory);
    },
  });
}
