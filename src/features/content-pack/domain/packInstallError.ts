export type PackFailureReason = 'connection' | 'server' | 'invalidPack' | 'storage';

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
