/** Hides covered content from screen readers. `inert` also removes it from a browser's Tab order. */
export function getCoveredProps(isCovered: boolean): object {
  return isCovered ? { 'aria-hidden': true, inert: true } : {};
}
