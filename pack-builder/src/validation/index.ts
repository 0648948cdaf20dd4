/** Errors and warnings that span cells, rows or tables. */
export { checkCalls } from './checkCalls';
export { checkLocations } from './checkLocations';
export { checkReferences } from './checkReferences';
export { checkTranslations } from './checkTranslations';
