export interface CryptoProvider {
  createUuid(): string;
  /** Resolves to lowercase hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}
