/** A phone gives an app no way to ask before it is closed. */
export function useUnloadWarning(_isEnabled: boolean): void {}
