/** Persistent storage for packs. Every path uses `/` and is relative to the store's root. */
export interface PackFileStore {
  /** Creates missing parent directories and replaces an existing file. `bytes` may be a subarray. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates missing parent directories and replaces an existing file. Rejects if the source is missing. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Decodes UTF-8. Rejects if the file is missing. */
  readText(path: string): Promise<string>;
  hasFile(path: string): Promise<boolean>;
  /** Lists the names of the directories at the store's root. */
  listDirectories(): Promise<string[]>;
  /** Deletes recursively. A missing directory is not an error. */
  deleteDirectory(path: string): Promise<void>;
  /** Resolves to null when the platform does not report free space. */
  getAvailableBytes(): Promise<number | null>;
  /**
   * Gives a URI that images, audio and map tiles can load; synchronously where the store can.
   * Never persist it: the iOS container path changes when the app is updated.
   */
  resolveUri(path: string): string | Promise<string>;
}
