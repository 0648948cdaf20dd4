/**
 * `npx tsx dev/sample-content/generator/writeRoutesCommand.ts` rewrites the committed GPX files
 * after a change to the route lines or the terrain.
 */
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { formatRouteFiles } from './routes/formatRouteFiles';
import { SAMPLE_CONTENT_DIRECTORY } from './samplePaths';

for (const { filePath, gpx } of formatRouteFiles()) {
  await writeFile(join(SAMPLE_CONTENT_DIRECTORY, filePath), gpx);
}
