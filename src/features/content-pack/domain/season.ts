import type { Species } from '@yamabiko/schema';

/** Lists the species of `month` (1 to 12), shortest season first: those are the easiest to miss. */
export function listSpeciesInSeason(species: readonly Species[], month: number): Species[] {
  return species
    .filter(({ seasonMonths }) => seasonMonths.includes(month))
    .sort((first, second) => first.seasonMonths.length - second.seasonMonths.length);
}
