export type FileType = 'csv' | 'json' | 'pdf';

export const FILE_TYPES: Record<FileType, { mimeType: string; UTI: string }> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

export interface ExportFile {
  /** The file name without its extension. */
  baseName: string;
  type: FileType;
  /** The file's text, or for a PDF the HTML to render. */
  content: string;
}

export function getFileName({ baseName, type }: ExportFile): string {
  return `${baseName}.${type}`;
}
