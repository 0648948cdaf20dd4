/** The server's settings, read from environment variables. */
import { statSync } from 'node:fs';

import { z } from 'zod';

import { formatIssues } from './formatIssues';

interface ServerConfig {
  databaseUrl: string;
  packDirectory: string;
  host: string;
  port: number;
  rateLimitPerMinute?: number;
  trustedProxies?: string;
}

const REQUIRED = { error: 'required but not set' };

const environmentSchema = z.object({
  DATABASE_URL: z.string(REQUIRED).regex(/^postgres(ql)?:\/\//, 'expected a postgresql:// URL'),
  PACK_DIRECTORY: z.string(REQUIRED).refine(isDirectory, {
    error: (issue) => `expected an existing directory, received "${String(issue.input)}"`,
  }),
  HOST: z.string().default('localhost'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().optional(),
  TRUSTED_PROXIES: z
    .string()
    .refine(isAddressList, 'expected comma-separated IP addresses or CIDR ranges')
    .optional(),
});

function isAddressList(text: string): boolean {
  const addressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
  return text.split(',').every((address) => addressSchema.safeParse(address.trim()).success);
}

function isDirectory(path: string): boolean {
  return statSync(path, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

/** Throws an error that names each missing or invalid variable. An empty variable is unset. */
export function readServerConfig(environment: Record<string, string | undefined>): ServerConfig {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (!result.success) throw new Error(formatIssues(result.error, 'environment'));
  return {
    databaseUrl: result.data.DATABASE_URL,
    packDirectory: result.data.PACK_DIRECTORY,
    host: result.data.HOST,
    port: result.data.PORT,
    rateLimitPerMinute: result.data.RATE_LIMIT_PER_MINUTE,
    trustedProxies: result.data.TRUSTED_PROXIES,
  };
}
