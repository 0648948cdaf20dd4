import { getErrorMessage } from '@yamabiko/server';
import { Client } from 'pg';

import { getErrorCode } from '../getErrorCode';

const INVALID_AUTHORIZATION = '28000';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Explains why `databaseUrl` is unusable, with the command that fixes it. Omits the password. */
export function diagnoseDatabaseError(
  error: unknown,
  databaseUrl: string,
  platform: NodeJS.Platform = process.platform,
): string {
  const { host, port, user } = new Client(databaseUrl);
  const code = getErrorCode(error);
  const superuserPrefix = platform === 'darwin' ? '' : 'sudo -u postgres ';

  if (code === 'ENOENT' || code === 'ECONNREFUSED') {
    const startCommand =
      platform === 'darwin' ? 'brew services start postgresql' : 'sudo service postgresql start';
    return [
      `PostgreSQL is not running at ${host}, port ${port}. Start it with:`,
      `  ${startCommand}`,
      'To use another server, set DATABASE_URL.',
    ].join('\n');
  }
  // pg_hba.conf refusals have the same SQLSTATE, and the message text depends on the locale.
  const { routine } = error as { routine?: string };
  if (code === INVALID_AUTHORIZATION && routine === 'InitializeSessionUserId') {
    return [
      `PostgreSQL is running, but has no login role "${user}". Create it with:`,
      `  ${superuserPrefix}createuser --createdb ${user}`,
    ].join('\n');
  }
  if (code === INSUFFICIENT_PRIVILEGE && routine === 'createdb') {
    return [
      `The PostgreSQL role "${user}" cannot create databases. Allow it with:`,
      `  ${superuserPrefix}psql -d postgres -c 'ALTER ROLE "${user}" CREATEDB'`,
    ].join('\n');
  }
  return [
    `PostgreSQL at ${host}, port ${port}, failed for role "${user}": ${getErrorMessage(error)}`,
    'To use other credentials, set DATABASE_URL=postgresql://user:password@host:5432/database.',
  ].join('\n');
}
