import type { FileExporter } from '@/adapters';

/** Saves the file as a browser download. */
export function createDownloadFileExporter(): FileExporter {
  return {
    async exportCsvFile({ fileName, text }): Promise<void> {
      const link = document.createElement('a');
      link.download = fileName;
      link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
