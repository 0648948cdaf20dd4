/** Reads park staff's tables into typed rows, and reports problems at their cells. */
export { parseInitialValue } from './cellTypes';
export { readTables } from './readTables';
export { SWAPPED_COORDINATES_HINT, TABLE_COLUMNS, TABLE_NAMES } from './tableColumns';
export type { TableName } from './tableColumns';
export { locateCell } from './tableRow';
export type { ContentTables, TableRow } from './tableRow';
