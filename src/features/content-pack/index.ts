export { getHabitatName, getRomanizedName, getSpeciesName } from './domain/displayNames';
export { createPackCatalog } from './domain/packCatalog';
export type { PackCatalog } from './domain/packCatalog';
export { listSpeciesInSeason } from './domain/season';
export { createContentPackService } from './services/contentPackService';
export type { ContentPackService } from './services/contentPackService';
