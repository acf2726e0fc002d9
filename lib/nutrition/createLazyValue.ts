/** Returns a function that calls `computeValue` on its first call, and then repeats the result. */
export function createLazyValue<Value extends object>(computeValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= computeValue());
}
