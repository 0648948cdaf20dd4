export { createGuidanceService } from './services/guidanceService';
export type { GuidanceService } from './services/guidanceService';
