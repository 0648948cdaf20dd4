import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExporter } from '../fileExporter';
import { createParentDirectory, deleteIfExists } from './fileOperations';

export function createExpoFileExporter(): FileExporter {
  return {
    async exportCsvFile({ fileName, text }) {
      // The receiving app may read a file after the sheet closes, so it stays until the next export.
      const exportDirectory = new Directory(Paths.cache, 'exports');
      deleteIfExists(exportDirectory);
      const file = new File(exportDirectory, fileName);
      createParentDirectory(file);
      file.write(text);
      await shareAsync(file.uri, {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
      });
    },
  };
}
