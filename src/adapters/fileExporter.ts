export interface CsvFile {
  fileName: string;
  /** Written as UTF-8, unchanged. */
  text: string;
}

export interface FileExporter {
  /** Offers the file through the share sheet. Dismissing the sheet is not an error. */
  exportCsvFile(file: CsvFile): Promise<void>;
}
