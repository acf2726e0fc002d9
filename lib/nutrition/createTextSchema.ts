import { z } from 'zod';

/** Returns a schema that trims a field's text and converts it with `parseText`. */
export function createTextSchema<Value>(
  parseText: (text: string) => { value?: Value; error?: string }
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const { value, error } = parseText(text.trim());
    if (value !== undefined) return value;
    context.addIssue({ code: 'custom', message: error });
    return z.NEVER;
  });
}
