import iconv from 'iconv-lite';
import Papa from 'papaparse';

/** Calls `onRow` with the fields of each row of an SR28 text file. */
export function parseRows(bytes: Uint8Array, onRow: (fields: string[]) => void): void {
  Papa.parse<string[]>(iconv.decode(Buffer.from(bytes), 'windows-1252'), {
    delimiter: '^',
    quoteChar: '~',
    newline: '\r\n',
    skipEmptyLines: true,
    step: ({ data }) => onRow(data),
  });
}
