import Papa from 'papaparse';

/** Returns all rows, the header included. Throws if `content` is malformed. */
export function parseCsv(content: string, delimiter = ','): string[][] {
  const options = { delimiter, newline: '\r\n', skipEmptyLines: true } as const;
  const { data, errors } = Papa.parse<string[]>(content, options);
  if (errors.length > 0) throw new Error(`Malformed CSV: ${errors[0].message}`);
  return data;
}
