import { Directory, File, Paths } from 'expo-file-system';

import { reportError } from '@/utils';

import { type ArchiveDownloader, ArchiveDownloadError } from '../archiveDownloader';
import { createParentDirectory, deleteIfExists } from './fileOperations';

/** The library has no error codes. iOS localizes all of these phrases but the first. */
function getFailureReason(error: unknown): ArchiveDownloadError['reason'] {
  const message = String(error);
  if (message.includes('response has status')) return 'status';
  if (/ENOSPC|No space left/.test(message)) return 'storage';
  return /SocketTimeoutException|timed out/.test(message) ? 'timeout' : 'network';
}

/** A failed cleanup must not replace the outcome of a download or stop the launch. */
function deleteTemporaryEntry(entry: File | Directory): void {
  try {
    deleteIfExists(entry);
  } catch (error) {
    reportError('deleteTemporaryEntry', error);
  }
}

export function createExpoArchiveDownloader(): ArchiveDownloader {
  const downloadDirectory = new Directory(Paths.cache, 'pack-downloads');
  // A process that was terminated during a download leaves a partial file.
  deleteTemporaryEntry(downloadDirectory);
  let downloadCount = 0;

  return {
    async downloadArchive({ url, signal, onProgress }) {
      downloadCount += 1;
      const file = new File(downloadDirectory, `${downloadCount}.zip`);
      try {
        createParentDirectory(file);
        await File.downloadFileAsync(url, file, {
          idempotent: true,
          signal,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
        }).catch((error: unknown) => {
          throw new ArchiveDownloadError(getFailureReason(error), url, error);
        });
        return await file.bytes();
      } catch (error) {
        throw error instanceof ArchiveDownloadError
          ? error
          : new ArchiveDownloadError('storage', url, error);
      } finally {
        deleteTemporaryEntry(file);
      }
    },
  };
}
