export { createSightingService } from './services/sightingService';
export type { SightingService } from './services/sightingService';
