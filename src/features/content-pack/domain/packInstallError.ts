import { findExceededLimit, PACK_FORMAT_VERSION } from '@yamabiko/schema';

export type PackFailureReason =
  | 'connection'
  | 'timeout'
  | 'captivePortal'
  | 'notPublished'
  | 'server'
  | 'corruptArchive'
  | 'unsafePath'
  | 'invalidContent'
  | 'missingMedia'
  | 'unsupportedFormat'
  | 'limitExceeded'
  | 'insufficientSpace'
  | 'storage';

/** A failed install. `reason` selects the message that the user sees. */
export class PackInstallError extends Error {
  constructor(
    readonly reason: PackFailureReason,
    message: string,
    cause?: unknown,
  ) {
    super(message, { cause });
    this.name = 'PackInstallError';
  }
}

export function assertWithinLimits(measurements: Parameters<typeof findExceededLimit>[0]): void {
  const exceededLimit = findExceededLimit(measurements);
  if (exceededLimit) throw new PackInstallError('limitExceeded', exceededLimit);
}

/** Takes an unvalidated manifest or `park.json`, because a newer format may have any shape. */
export function assertSupportedFormat(document: unknown): void {
  const formatVersion = (document as { formatVersion?: unknown } | null)?.formatVersion;
  if (typeof formatVersion === 'number' && formatVersion > PACK_FORMAT_VERSION) {
    throw new PackInstallError(
      'unsupportedFormat',
      `formatVersion is ${formatVersion}, expected at most ${PACK_FORMAT_VERSION}`,
    );
  }
}

/** An error of any other class comes from a file or database operation. */
export function getFailureReason(error: unknown): PackFailureReason {
  return error instanceof PackInstallError ? error.reason : 'storage';
}
