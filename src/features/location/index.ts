export { createLocationService } from './services/locationService';
export type { LocationService } from './services/locationService';
