import initSqlJs from 'sql.js';

import type { Database, SqlValue } from '@/adapters';

/** Real SQLite, compiled to WebAssembly. */
export class InMemoryDatabase implements Database {
  private readonly connection = initSqlJs().then((sqlite) => new sqlite.Database());

  executeScript = async (sql: string) => void (await this.connection).exec(sql);

  runStatement = async (sql: string, parameters: SqlValue[] = []) =>
    void (await this.connection).run(sql, parameters);

  queryRows = async <Row>(sql: string, parameters: SqlValue[] = []) => {
    const statement = (await this.connection).prepare(sql, parameters);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    statement.free();
    return rows;
  };

  /** Discards an open transaction, as SQLite does when the file is next opened. */
  async terminateProcess() {
    await this.executeScript('ROLLBACK').catch(() => undefined);
  }
}
