import type { FileExporter } from '@/adapters';

/** Saves the file as a browser download. */
export function createDownloadFileExporter(): FileExporter {
  let objectUrl: string | undefined;
  return {
    async exportCsvFile({ fileName, text }): Promise<void> {
      // A browser may read the blob after it has prompted, so the URL stays until the next export.
      if (objectUrl) URL.revokeObjectURL(objectUrl);
      objectUrl = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
      const link = document.createElement('a');
      link.download = fileName;
      link.href = objectUrl;
      link.click();
    },
  };
}
