export { Illustration } from './Illustration';
export type { IllustrationName } from './Illustration';
export { Logo } from './Logo';
export { Scenery } from './Scenery';
