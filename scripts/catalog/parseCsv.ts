import Papa from 'papaparse';
import { z } from 'zod';

export const amountSchema = z.string().min(1).transform(Number).pipe(z.number().nonnegative());

/** Parses CSV with a header row. Throws an error that names `fileName` and the invalid row. */
export function parseCsv<T>(fileName: string, content: Buffer, rowSchema: z.ZodType<T>): T[] {
  const { data, errors } = Papa.parse(content.toString(), {
    header: true,
    skipEmptyLines: 'greedy',
  });
  const createRowError = (rowIndex: number, message: string): Error =>
    new Error(`${fileName}, row ${rowIndex + 2}: ${message}`);
  if (errors.length > 0) throw createRowError(errors[0].row ?? 0, errors[0].message);

  return data.map((row, rowIndex) => {
    const result = rowSchema.safeParse(row);
    if (!result.success) throw createRowError(rowIndex, z.prettifyError(result.error));
    return result.data;
  });
}
