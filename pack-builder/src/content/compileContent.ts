import { statSync } from 'node:fs';

import { packContentSchema } from '@yamabiko/schema';
import type { PackContent } from '@yamabiko/schema';

import { createProblemCollector, InvalidContentError } from '../problems';
import type { ContentProblem } from '../problems';
import type { PackFiles } from '../publishing';
import { readTables, validateRecords } from '../tables';
import { collectTiles } from '../tiles';
import { assembleRecords } from './assembleRecords';
import { convertFiles } from './convertFiles';
import type { ConversionOptions } from './convertFiles';

interface CompiledContent {
  content: PackContent;
  mediaFiles: PackFiles;
  warnings: ContentProblem[];
}

/** @throws InvalidContentError when the content directory has an error. */
export async function compileContent(options: ConversionOptions): Promise<CompiledContent> {
  const { contentDirectory } = options;
  if (!statSync(contentDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`contentDirectory "${contentDirectory}" is not an existing directory`);
  }
  const problemCollector = createProblemCollector();
  const tables = await readTables(contentDirectory, problemCollector);
  if (!tables) throw new InvalidContentError(problemCollector.listProblems());

  const converted = await convertFiles(tables, options, problemCollector);
  const records = assembleRecords(tables, converted);
  const tiles = await collectTiles(contentDirectory, records.areas, problemCollector);
  validateRecords(tables, records, problemCollector);

  const problems = problemCollector.listProblems();
  if (problems.some(({ severity }) => severity === 'error'))
    throw new InvalidContentError(problems);

  const fileSources = [...converted.photos, ...converted.calls, tiles];
  return {
    content: packContentSchema.parse({
      ...records,
      park: { ...records.park, tiles: tiles.tileSet },
    }),
    mediaFiles: new Map(fileSources.flatMap((source) => [...(source?.files ?? [])])),
    warnings: problems,
  };
}
