import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { encodeWav } from './encodeWav';
import { FOREST_SONGBIRD_NOTES } from './forestSongbirdNotes';
import { LOUD_CALLER_NOTES } from './loudCallerNotes';
import { MIXED_FLOCK_NOTES } from './mixedFlockNotes';
import type { NoteTables } from './notes';
import { OPEN_COUNTRY_NOTES } from './openCountryNotes';
import { SAMPLE_RATE_HZ, synthesizeCall } from './synthesizeCall';

export const NOTE_TABLES: NoteTables = {
  ...FOREST_SONGBIRD_NOTES,
  ...LOUD_CALLER_NOTES,
  ...MIXED_FLOCK_NOTES,
  ...OPEN_COUNTRY_NOTES,
};

/** Writes `<callId>.wav` to `outputDirectory` for each note table. */
export async function generateCalls(outputDirectory: string): Promise<void> {
  for (const [callId, notes] of Object.entries(NOTE_TABLES)) {
    const file = encodeWav(synthesizeCall(notes, callId), SAMPLE_RATE_HZ);
    await writeFile(join(outputDirectory, `${callId}.wav`), file);
  }
}
