import { statSync } from 'node:fs';

import { type PackContent, packContentSchema } from '@yamabiko/schema';

import { type ContentProblem, createProblemCollector, InvalidContentError } from '../problems';
import { listPackEntries, type PackEntry } from '../publishing';
import { readTables } from '../tables';
import { collectTiles } from '../tiles';
import { checkCalls, checkLocations, checkReferences, checkTranslations } from '../validation';
import { assembleRecords } from './assembleRecords';
import { type ConversionOptions, convertFiles } from './convertFiles';

interface CompiledContent {
  content: PackContent;
  /** Each path once, although several rows may name the same file. */
  mediaEntries: PackEntry[];
  warnings: ContentProblem[];
}

/** @throws InvalidContentError when the content directory has an error. */
export async function compileContent(options: ConversionOptions): Promise<CompiledContent> {
  const { contentDirectory } = options;
  if (!statSync(contentDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`contentDirectory "${contentDirectory}" is not an existing directory`);
  }
  const problemCollector = createProblemCollector();
  const { tables, unavailableNames } = await readTables(contentDirectory, problemCollector);
  const converted = await convertFiles(tables, options, problemCollector);
  const records = assembleRecords(tables, converted);
  const areasWithRoutes = records.areas.filter((area) => area.routeGeoJson);
  const tiles = await collectTiles(contentDirectory, areasWithRoutes, problemCollector);
  checkReferences(tables, records, unavailableNames, problemCollector);
  checkLocations(tables, areasWithRoutes, problemCollector);
  checkTranslations(tables, problemCollector);
  if (!unavailableNames.includes('calls')) checkCalls(tables, problemCollector);

  const problems = problemCollector.listProblems();
  if (problems.some(({ severity }) => severity === 'error'))
    throw new InvalidContentError(problems);

  const mediaEntries = [
    ...[...converted.photos, ...converted.calls].flatMap((media) => media?.entries ?? []),
    ...listPackEntries(tiles.files),
  ];
  return {
    content: packContentSchema.parse({
      ...records,
      park: { ...records.park, tiles: tiles.tileSet },
    }),
    mediaEntries: [...new Map(mediaEntries.map((entry) => [entry.path, entry])).values()],
    warnings: problems,
  };
}
