export type SqlValue = string | number | null;

/** One SQLite connection, opened on first use. `src/database` adds transactions and migrations. */
export interface Database {
  /** Executes one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}
