/** `inert` also removes covered content from the Tab order. */
export function getCoveredProps(isCovered: boolean): object {
  return isCovered ? { 'aria-hidden': true, inert: true } : {};
}
