/** A browser scrolls the focused input into view by itself. */
export function revealFocusedInput(): void {}
