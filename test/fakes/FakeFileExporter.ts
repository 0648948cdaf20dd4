import type { CsvFile, FileExporter } from '@/adapters';

export class FakeFileExporter implements FileExporter {
  readonly exportedFiles: CsvFile[] = [];

  exportCsvFile = async (file: CsvFile) => void this.exportedFiles.push(file);
}
