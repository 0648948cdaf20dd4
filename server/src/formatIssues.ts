import type { ZodError } from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 10;

/** Lists issues as `field: reason`. `rootName` labels an issue with the value as a whole. */
export function formatIssues(error: ZodError, rootName: string): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.') || rootName}: ${issue.message}`)
    .join('; ');
}
