/** Reads park staff's tables into typed rows, and reports problems at their cells. */
export { readTables } from './readTables';
export { locateCell } from './tableRow';
export type { ContentTables, TableRow } from './tableRow';
export { validateRecords } from './validateRecords';
export { parseInitialValue } from './cellTypes';
