/** Combines tables, converted files and tiles into a pack's content. */
export { compileContent } from './compileContent';
