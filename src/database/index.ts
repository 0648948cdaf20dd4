export { createAppDatabase } from './appDatabase';
export type { AppDatabase, SqlExecutor } from './appDatabase';
