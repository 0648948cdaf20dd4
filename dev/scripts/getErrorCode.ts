/** The code of a system error such as `ECONNREFUSED`, or the SQLSTATE of a PostgreSQL error. */
export function getErrorCode(error: unknown): string | undefined {
  return (error as { code?: string } | undefined)?.code;
}
