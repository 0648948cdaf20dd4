/** The credits of a pack's media, each with the name of what the file shows. */
import type { Call, Photo } from '@yamabiko/schema';

import { getSpeciesName, type PackCatalog } from '@/features/content-pack';
import { type Language, localizeField } from '@/i18n';

export interface MediaCredit {
  kind: 'map' | 'photo' | 'call';
  subject: string;
  credit: string;
  photoId?: string;
}

function getCredit(record: Photo | Call, language: Language): string {
  return localizeField(record, 'credit', language) || record.creditEn || '';
}

/** A photo that several records share takes the name of its species, or else of its point. */
function indexPhotoSubjects(catalog: PackCatalog, language: Language): Map<string, string> {
  const subjects = new Map<string, string>();
  for (const area of catalog.areas) {
    subjects.set(area.coverPhotoId, localizeField(area, 'name', language));
  }
  for (const point of catalog.points) {
    if (point.photoId) subjects.set(point.photoId, localizeField(point, 'title', language));
  }
  for (const species of catalog.species) {
    for (const photoId of species.photoIds)
      subjects.set(photoId, getSpeciesName(species, language));
  }
  return subjects;
}

/** Media without a credit are left out. */
export function listMediaCredits(catalog: PackCatalog, language: Language): MediaCredit[] {
  const parkName = localizeField(catalog.park, 'name', language);
  const photoSubjects = indexPhotoSubjects(catalog, language);
  const mapCredit: MediaCredit = {
    kind: 'map',
    subject: parkName,
    credit: localizeField(catalog.park, 'mapAttribution', language) ?? '',
  };
  const photoCredits = catalog.photos.map((photo): MediaCredit => ({
    kind: 'photo',
    subject: photoSubjects.get(photo.id) ?? parkName,
    credit: getCredit(photo, language),
    photoId: photo.id,
  }));
  const callCredits = catalog.calls.map((call): MediaCredit => {
    const species = catalog.getSpecies(call.speciesId);
    const label = localizeField(call, 'label', language);
    return {
      kind: 'call',
      subject: species ? `${getSpeciesName(species, language)} (${label})` : label,
      credit: getCredit(call, language),
    };
  });
  return [mapCredit, ...photoCredits, ...callCredits].filter(({ credit }) => credit !== '');
}
