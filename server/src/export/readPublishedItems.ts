/** The questionnaire items of every pack version in the pack directory. */
import { openAsBlob } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { packContentSchema, type SurveyItem } from '@yamabiko/schema';
import { BlobReader, TextWriter, ZipReader } from '@zip.js/zip.js';

import { getErrorMessage } from '../getErrorMessage';

const SURVEY_ENTRY_NAME = 'survey.json';

/** Reads only the archive's directory and one entry, so the pack's size does not matter. */
async function readArchiveItems(archivePath: string): Promise<SurveyItem[]> {
  const archive = new ZipReader(new BlobReader((await openAsBlob(archivePath)) as Blob));
  for await (const entry of archive.getEntriesGenerator()) {
    if (entry.directory || entry.filename !== SURVEY_ENTRY_NAME) continue;
    return packContentSchema.shape.survey.parse(JSON.parse(await entry.getData(new TextWriter())));
  }
  throw new Error(`the archive has no ${SURVEY_ENTRY_NAME}`);
}

/** The newest version's items come first, and an id keeps the item of its newest version. */
export async function readPublishedItems(packDirectory: string): Promise<SurveyItem[]> {
  const archivePaths = (await readdir(packDirectory))
    .filter((fileName) => /^\d+\.zip$/.test(fileName))
    .sort((first, second) => parseInt(second, 10) - parseInt(first, 10))
    .map((fileName) => path.join(packDirectory, fileName));

  const itemsById = new Map<string, SurveyItem>();
  for (const archivePath of archivePaths) {
    const items = await readArchiveItems(archivePath).catch((error: unknown) => {
      throw new Error(`cannot read the items of ${archivePath}: ${getErrorMessage(error)}`);
    });
    for (const item of items) if (!itemsById.has(item.id)) itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}
