import { Directory, File, Paths } from 'expo-file-system';

import type { PackFileStore } from '../packFileStore';
import { createParentDirectory, deleteIfExists } from './fileOperations';

const PACK_DIRECTORY_NAME = 'packs';

export function resolvePackUri(path: string): string {
  return Paths.join(Paths.document, PACK_DIRECTORY_NAME, path);
}

function getFile(path: string): File {
  return new File(resolvePackUri(path));
}

/** Packs are in the document directory, because the OS may purge the cache directory. */
export function createExpoPackFileStore(): PackFileStore {
  return {
    async writeFile(path, bytes) {
      const file = getFile(path);
      createParentDirectory(file);
      file.write(bytes);
    },
    async copyFile(sourcePath, destinationPath) {
      const destination = getFile(destinationPath);
      createParentDirectory(destination);
      await getFile(sourcePath).copy(destination, { overwrite: true });
    },
    readText: async (path) => getFile(path).text(),
    hasFile: async (path) => getFile(path).exists,
    async listDirectories() {
      const rootDirectory = new Directory(Paths.document, PACK_DIRECTORY_NAME);
      const entries = rootDirectory.exists ? rootDirectory.list() : [];
      return entries.filter((entry) => entry instanceof Directory).map((entry) => entry.name);
    },
    deleteDirectory: async (path) => deleteIfExists(new Directory(resolvePackUri(path))),
    getAvailableBytes: async () => Paths.availableDiskSpace ?? null,
    resolveUri: resolvePackUri,
  };
}
