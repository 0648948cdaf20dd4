import { createHash } from 'node:crypto';

/** Returns the digest in lowercase hexadecimal. */
export function computeSha256(data: Uint8Array | string): string {
  return createHash('sha256').update(data).digest('hex');
}

export interface FileDigest {
  sha256: string;
  sizeBytes: number;
}

export function computeDigest(bytes: Uint8Array): FileDigest {
  return { sha256: computeSha256(bytes), sizeBytes: bytes.length };
}
