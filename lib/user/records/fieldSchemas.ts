import { z } from 'zod';

const foreignTimestampSchema = z
  .string()
  // Other programs write a space for the T, and an offset without its colon.
  .transform((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text).toISOString())
  // An offset can move the year outside 0000 to 9999.
  .pipe(z.iso.datetime());

/** Normalised to UTC with milliseconds, so that timestamps compare correctly as strings. */
export const timestampSchema = z.union([z.iso.datetime({ precision: 3 }), foreignTimestampSchema]);

export const foodIdSchema = z.string().regex(/^[a-z0-9]+-[\w-]+$/);

export const linkParamsSchema = z.record(z.string(), z.string());
