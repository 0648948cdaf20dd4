/** SQLite, hashing and backup exclusion. expo-file-system provides its own in-memory module. */
import { createHash, randomUUID } from 'node:crypto';

import { Platform } from 'react-native';
import initSqlJs from 'sql.js';

import { registerExpoModule } from './moduleRegistry';

class NativeDatabase {
  connection;

  async initAsync() {
    this.connection = new (await initSqlJs()).Database();
  }

  async execAsync(sql: string) {
    this.connection.exec(sql);
  }

  async prepareAsync(nativeStatement: NativeStatement, sql: string) {
    nativeStatement.statement = this.connection.prepare(sql);
  }
}

class NativeStatement {
  statement;

  async runAsync({ connection }: NativeDatabase, parameters: object) {
    this.statement.bind(Object.values(parameters));
    const firstRowValues = this.statement.step() ? this.statement.get() : [];
    return { firstRowValues, changes: connection.getRowsModified() };
  }

  async getAllAsync() {
    const rows = [];
    while (this.statement.step()) rows.push(this.statement.get());
    return rows;
  }

  async getColumnNamesAsync() {
    return this.statement.getColumnNames();
  }

  async finalizeAsync() {
    this.statement.free();
  }
}

registerExpoModule('ExpoSQLite', {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  async ensureDatabasePathExistsAsync() {},
});

registerExpoModule('ExpoCrypto', {
  randomUUID,
  digest: (algorithm: string, output: Uint8Array, bytes: Uint8Array) =>
    output.set(createHash(algorithm).update(bytes).digest()),
});

if (Platform.OS === 'ios') registerExpoModule('BackupExclusion', { excludeFromBackup() {} });
