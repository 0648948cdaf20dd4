export { useWalkProgress } from './hooks/useWalkProgress';
export type { WalkProgress } from './hooks/useWalkProgress';
