import { CSV_BYTE_ORDER_MARK, formatCsvRows } from '@yamabiko/schema';

import { type Language, localizeField } from '@/i18n';

import type { Sighting } from './sighting';
import { SIGHTING_STRINGS } from '../strings';

export function formatSightingsCsv(sightings: readonly Sighting[], language: Language): string {
  const { csvHeadings, kindNames } = SIGHTING_STRINGS[language];
  const rows = sightings.map(({ seenOn, species, area, note }) => [
    seenOn,
    kindNames[species.kind],
    species.nameJa,
    species.nameEn ?? null,
    species.scientificName,
    area && localizeField(area, 'name', language),
    note,
  ]);
  return CSV_BYTE_ORDER_MARK + formatCsvRows([csvHeadings, ...rows]);
}
