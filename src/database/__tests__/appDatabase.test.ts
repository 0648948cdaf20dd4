import { InMemoryDatabase } from '../../../test/fakes/InMemoryDatabase';
import { createAppDatabase } from '../appDatabase';

const FIRST_MIGRATION = `CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('stored');`;

async function createMigratedDatabase() {
  const connection = new InMemoryDatabase();
  const database = createAppDatabase(connection, [FIRST_MIGRATION]);
  await database.initialize();
  return { connection, database };
}

test('applies only the pending migrations, and keeps stored rows', async () => {
  const { connection } = await createMigratedDatabase();
  await createAppDatabase(connection, [
    FIRST_MIGRATION,
    'ALTER TABLE notes ADD rank DEFAULT 1',
  ]).initialize();
  expect(await connection.queryRows('SELECT * FROM notes')).toEqual([{ text: 'stored', rank: 1 }]);
});

test('a failed migration changes nothing', async () => {
  const { connection } = await createMigratedDatabase();
  const database = createAppDatabase(connection, [FIRST_MIGRATION, 'DELETE FROM notes', 'INVALID']);
  await expect(database.initialize()).rejects.toThrow('syntax error');
  expect(await connection.queryRows('SELECT * FROM notes')).toHaveLength(1);
  expect(await connection.queryRows('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

test('refuses a database that a newer release wrote', async () => {
  const { connection } = await createMigratedDatabase();
  await expect(createAppDatabase(connection, []).initialize()).rejects.toThrow(
    'user_version is 1, expected at most 0',
  );
});

test('a statement issued during a failing transaction is not rolled back with it', async () => {
  const { database } = await createMigratedDatabase();
  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.runStatement('DELETE FROM notes');
      throw new Error('injected failure');
    }),
    database.runStatement('INSERT INTO notes VALUES (?)', ['concurrent']),
  ]);
  expect(await database.queryRows('SELECT text FROM notes')).toEqual([
    { text: 'stored' },
    { text: 'concurrent' },
  ]);
});
