import { getSpeciesName } from '@/features/content-pack';
import { formatDate, type Language, localizeField } from '@/i18n';

import type { AreaSnapshot, Sighting } from './sighting';
import { SIGHTING_STRINGS } from '../strings';

export function getAreaLabel(area: AreaSnapshot | null, language: Language): string {
  return area ? localizeField(area, 'name', language) : SIGHTING_STRINGS[language].noArea;
}

/** Identifies a sighting by its species and date. */
export function describeSighting({ species, seenOn }: Sighting, language: Language): string {
  return SIGHTING_STRINGS[language].formatDescription(
    getSpeciesName(species, language),
    formatDate(seenOn, language),
  );
}
