/** Converts, in parallel, every file that a table names. */
import { availableParallelism } from 'node:os';

import type { RouteFields } from '@yamabiko/schema';
import pLimit from 'p-limit';

import { createRecordingConverter } from '../audio';
import type { CallFields } from '../audio';
import { convertWithCache } from '../media';
import type { ConvertedMedia, MediaConverter } from '../media';
import { photoConverter } from '../photos';
import type { PhotoFields } from '../photos';
import { InvalidFileError } from '../problems';
import type { ProblemCollector } from '../problems';
import { routeConverter } from '../routes';
import { locateCell } from '../tables';
import type { ContentTables, TableRow } from '../tables';
import { readContentFile } from './readContentFile';

/** Counts photos, recordings and routes. The first report has a `completedCount` of 0. */
export interface BuildProgress {
  completedCount: number;
  totalCount: number;
}

export interface ConversionOptions {
  contentDirectory: string;
  cacheDirectory: string;
  onProgress?: (progress: BuildProgress) => void;
}

/** Results by row index. An entry is undefined where an error has been reported. */
export interface ConvertedFiles {
  routes: (ConvertedMedia<RouteFields> | undefined)[];
  photos: (ConvertedMedia<PhotoFields> | undefined)[];
  calls: (ConvertedMedia<CallFields> | undefined)[];
}

const MAX_CONCURRENCY = 8;

export async function convertFiles(
  tables: ContentTables,
  { contentDirectory, cacheDirectory, onProgress }: ConversionOptions,
  problems: ProblemCollector,
): Promise<ConvertedFiles> {
  const limitConcurrency = pLimit(Math.min(availableParallelism(), MAX_CONCURRENCY));
  const totalCount = tables.areas.length + tables.photos.length + tables.calls.length;
  let completedCount = 0;

  function convertColumn<Fields>(
    rows: TableRow[],
    column: string,
    converter: MediaConverter<Fields>,
  ): Promise<(ConvertedMedia<Fields> | undefined)[]> {
    async function convertRow(row: TableRow): Promise<ConvertedMedia<Fields> | undefined> {
      try {
        if (row.invalidColumns.includes(column)) return undefined;
        const sourceBytes = await readContentFile(contentDirectory, row.cells[column]);
        return await convertWithCache(cacheDirectory, converter, sourceBytes);
      } catch (error) {
        if (!(error instanceof InvalidFileError)) throw error;
        problems.addError(locateCell(row, column), error.expectation);
        return undefined;
      } finally {
        completedCount += 1;
        onProgress?.({ completedCount, totalCount });
      }
    }
    return Promise.all(rows.map((row) => limitConcurrency(convertRow, row)));
  }

  onProgress?.({ completedCount, totalCount });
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
