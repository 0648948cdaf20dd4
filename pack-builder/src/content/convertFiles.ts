/** Converts, in parallel, every file that a table names. */
import { availableParallelism } from 'node:os';

import type { RouteFields } from '@yamabiko/schema';
import pLimit from 'p-limit';

import { type CallFields, createRecordingConverter } from '../audio';
import type { BuildCache } from '../buildCache';
import { type CachedMedia, convertWithCache, type MediaConverter, openSourceFile } from '../media';
import { photoConverter, type PhotoFields } from '../photos';
import { InvalidFileError, type ProblemCollector } from '../problems';
import { type ProgressListener, startProgress } from '../progress';
import type { LazyFile } from '../publishing';
import { routeConverter } from '../routes';
import { type ContentTables, locateCell, type TableRow } from '../tables';
import { createContentPathResolver } from './contentPathResolver';

export interface ConversionOptions {
  contentDirectory: string;
  cache: BuildCache;
  onProgress?: ProgressListener;
}

/** Results by row index. An entry is undefined where an error has been reported. */
export interface ConvertedFiles {
  routes: (CachedMedia<RouteFields> | undefined)[];
  photos: (CachedMedia<PhotoFields> | undefined)[];
  calls: (CachedMedia<CallFields> | undefined)[];
}

const MAX_CONCURRENCY = 8;

export async function convertFiles(
  tables: ContentTables,
  { contentDirectory, cache, onProgress }: ConversionOptions,
  problems: ProblemCollector,
): Promise<ConvertedFiles> {
  const limitConcurrency = pLimit(Math.min(availableParallelism(), MAX_CONCURRENCY));
  const resolveContentPath = createContentPathResolver(contentDirectory);
  const totalCount = tables.areas.length + tables.photos.length + tables.calls.length;
  const advanceProgress = startProgress('converting', totalCount, onProgress);

  async function openContentFile(cellText: string): Promise<LazyFile> {
    try {
      return await openSourceFile(cache, resolveContentPath(cellText));
    } catch (cause) {
      if (cause instanceof InvalidFileError) throw cause;
      throw new InvalidFileError(`a readable file (${(cause as Error).message})`, { cause });
    }
  }

  function convertColumn<Fields>(
    rows: TableRow[],
    column: string,
    converter: MediaConverter<Fields>,
  ): Promise<(CachedMedia<Fields> | undefined)[]> {
    async function convertRow(row: TableRow): Promise<CachedMedia<Fields> | undefined> {
      try {
        if (row.invalidColumns.includes(column)) return undefined;
        return await convertWithCache(cache, converter, await openContentFile(row.cells[column]));
      } catch (error) {
        if (!(error instanceof InvalidFileError)) throw error;
        problems.addError(locateCell(row, column), error.expectation);
        return undefined;
      } finally {
        advanceProgress();
      }
    }
    return Promise.all(rows.map((row) => limitConcurrency(convertRow, row)));
  }

  const recordingConverter = createRecordingConverter();
  try {
    const [calls, photos, routes] = await Promise.all([
      convertColumn(tables.calls, 'filePath', recordingConverter),
      convertColumn(tables.photos, 'filePath', photoConverter),
      convertColumn(tables.areas, 'routeFilePath', routeConverter),
    ]);
    return { routes, photos, calls };
  } finally {
    limitConcurrency.clearQueue();
    recordingConverter.stopWorkers();
  }
}
