import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

export function readFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, '..', 'fixtures', fileName), 'utf8');
}

export function readCsvFixture(fileName: string): Record<string, string>[] {
  const options = { header: true, skipEmptyLines: true, comments: '#' };
  return Papa.parse<Record<string, string>>(readFixture(fileName), options).data;
}
