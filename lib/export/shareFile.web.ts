import {
  FILE_TYPES,
  getFileName,
  type ExportFile,
  type FileIdentity,
  type FileWriter,
} from './exportFile';

const PRINT_FRAME_ID = 'pith-print-frame';
const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadFile(file: FileIdentity, parts: BlobPart[]): void {
  const blob = new Blob(parts, { type: FILE_TYPES[file.type].mimeType });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = getFileName(file);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** The frame stays until the next call, because some browsers return from print() at once. */
async function printHtml(html: string): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.title = 'Handout';
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

/** Keeps each part as a Blob, which the browser stores outside the JavaScript heap. */
export function createFileWriter(file: FileIdentity): FileWriter {
  const parts: Blob[] = [];
  return {
    appendText: (text) => parts.push(new Blob([text])),
    shareFile: async () => downloadFile(file, parts),
    discardFile: () => parts.splice(0),
  };
}

/** Downloads the file or, for a PDF, opens the browser's print dialog. */
export async function shareFile(file: ExportFile): Promise<void> {
  if (file.type === 'pdf') await printHtml(file.content);
  else downloadFile(file, [file.content]);
}
