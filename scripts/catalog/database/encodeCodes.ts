import { FIRST_VALUE_CODE, MAX_CODED_VALUE_COUNT } from '@/lib/catalog/schema';

/** Returns one character for each of `values`, which gives its offset in `distinctValues`. */
export function encodeCodes<Value>(
  values: readonly Value[],
  distinctValues: readonly Value[]
): string {
  if (distinctValues.length > MAX_CODED_VALUE_COUNT) {
    throw new Error(
      `distinctValues has ${distinctValues.length} entries; the maximum is ${MAX_CODED_VALUE_COUNT}`
    );
  }
  const codesByValue = new Map(
    distinctValues.map((value, index) => [value, String.fromCharCode(FIRST_VALUE_CODE + index)])
  );
  return values.map((value) => codesByValue.get(value)).join('');
}
