import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { excludeFromBackup } from '../../../modules/backup-exclusion';
import type { PackFileStore } from '../packFileStore';
import { createParentDirectory, deleteIfExists } from './fileOperations';

/** `plugins/withPackBackupExclusion` excludes this name from Android backups. */
const PACK_DIRECTORY_NAME = 'packs';

export function resolvePackUri(path: string): string {
  return Paths.join(Paths.document, PACK_DIRECTORY_NAME, path);
}

function getRootDirectory(): Directory {
  return new Directory(Paths.document, PACK_DIRECTORY_NAME);
}

function getFile(path: string): File {
  return new File(resolvePackUri(path));
}

/** Packs are in the document directory, because the OS may purge the cache directory. */
export function createExpoPackFileStore(): PackFileStore {
  let isBackupExclusionPending = Platform.OS === 'ios';

  function prepareDestination(path: string): File {
    const file = getFile(path);
    createParentDirectory(file);
    if (isBackupExclusionPending) {
      excludeFromBackup(getRootDirectory().uri);
      isBackupExclusionPending = false;
    }
    return file;
  }

  return {
    writeFile: async (path, bytes) => prepareDestination(path).write(bytes),
    copyFile: async (sourcePath, destinationPath) =>
      getFile(sourcePath).copy(prepareDestination(destinationPath), { overwrite: true }),
    readText: async (path) => getFile(path).text(),
    hasFile: async (path) => getFile(path).exists,
    async listDirectories() {
      const rootDirectory = getRootDirectory();
      const entries = rootDirectory.exists ? rootDirectory.list() : [];
      return entries.filter((entry) => entry instanceof Directory).map((entry) => entry.name);
    },
    deleteDirectory: async (path) => deleteIfExists(new Directory(resolvePackUri(path))),
    getAvailableBytes: async () => Paths.availableDiskSpace ?? null,
    resolveUri: resolvePackUri,
  };
}
