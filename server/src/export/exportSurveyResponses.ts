/** Writes the questionnaire responses to a CSV file, in constant memory. */
import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { CSV_BYTE_ORDER_MARK, type CsvCell, formatCsvRows } from '@yamabiko/schema';
import { Client } from 'pg';

import { readPublishedItems } from './readPublishedItems';
import { createSurveyTable } from './surveyTable';
import { type DateRange, streamSurveyResponses } from '../database/surveyResponses';
import { getErrorMessage } from '../getErrorMessage';

const CONNECTION_TIMEOUT_MS = 10_000;
const ROWS_PER_CHUNK = 500;

interface ExportOptions extends DateRange {
  databaseUrl: string;
  packDirectory: string;
  outputPath: string;
}

async function writeCsvFile(client: Client, options: ExportOptions): Promise<number> {
  const items = await readPublishedItems(options.packDirectory);
  // One snapshot for both passes, so that every answer in the second has a column from the first.
  await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');
  const table = await createSurveyTable(items, streamSurveyResponses(client, options));
  let responseCount = 0;

  async function* generateChunks(): AsyncGenerator<string> {
    yield CSV_BYTE_ORDER_MARK;
    const rows: CsvCell[][] = [table.header];
    for await (const response of streamSurveyResponses(client, options)) {
      responseCount += 1;
      rows.push(table.buildRow(response));
      if (rows.length === ROWS_PER_CHUNK) yield formatCsvRows(rows.splice(0));
    }
    yield formatCsvRows(rows);
  }

  await pipeline(generateChunks, createWriteStream(options.outputPath));
  return responseCount;
}

/** Returns the number of responses. A failure leaves any file at `outputPath` unchanged. */
export async function exportSurveyResponses(options: ExportOptions): Promise<number> {
  const { databaseUrl, outputPath } = options;
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  await mkdir(path.dirname(outputPath), { recursive: true });
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: unknown) => {
    throw new Error(`cannot connect to the database at DATABASE_URL: ${getErrorMessage(error)}`);
  });
  // A query stream never ends when its connection is lost.
  const connectionLoss = new Promise<never>((_resolve, reject) =>
    client.on('error', (error) => reject(new Error(`database connection lost: ${error.message}`))),
  );
  try {
    const responseCount = await Promise.race([
      writeCsvFile(client, { ...options, outputPath: temporaryPath }),
      connectionLoss,
    ]);
    await rename(temporaryPath, outputPath);
    return responseCount;
  } finally {
    await Promise.all([client.end(), rm(temporaryPath, { force: true })]);
  }
}
