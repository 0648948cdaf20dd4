export { getExpiryTimeMs } from './domain/walk';
export type { Walk } from './domain/walk';
export { createWalkService } from './services/walkService';
export type { WalkService } from './services/walkService';
