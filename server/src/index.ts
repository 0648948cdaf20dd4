export { createServer } from './createServer';
export { migrateDatabase } from './database/migrateDatabase';
export { getErrorMessage } from './getErrorMessage';
