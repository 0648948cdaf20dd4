import { getSpeciesName } from '@/features/content-pack';
import { formatDate, type Language } from '@/i18n';

import type { Sighting } from './sighting';
import { SIGHTING_STRINGS } from '../strings';

/** Identifies a sighting by its species and date. */
export function describeSighting({ species, seenOn }: Sighting, language: Language): string {
  return SIGHTING_STRINGS[language].formatDescription(
    getSpeciesName(species, language),
    formatDate(seenOn, language),
  );
}
