export type FileType = 'csv' | 'json' | 'pdf';

export const FILE_TYPES: Record<FileType, { mimeType: string; UTI: string }> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

export interface FileIdentity {
  /** The file name without its extension. */
  baseName: string;
  type: FileType;
}

export interface ExportFile extends FileIdentity {
  /** The file's text, or for a PDF the HTML to render. */
  content: string;
}

/** A text file that is written in parts, then either shared or discarded. */
export interface FileWriter {
  appendText(text: string): void;
  /** Also resolves if the user cancels the share sheet. */
  shareFile(): Promise<void>;
  discardFile(): void;
}

export function getFileName({ baseName, type }: FileIdentity): string {
  return `${baseName}.${type}`;
}
