/**
 * Hides covered content from screen readers and from touches. Android's gesture handlers would
 * otherwise receive touches through a backdrop.
 */
export function getCoveredProps(isCovered: boolean): object {
  return isCovered ? { 'aria-hidden': true, pointerEvents: 'none' } : {};
}
