/** Returns the props that run `onKey` when `key` is pressed. Phones use accessibility actions. */
export function getKeyProps(_key: string, _onKey: () => void): object {
  return {};
}
