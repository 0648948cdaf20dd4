export { collectTiles } from './collectTiles';
