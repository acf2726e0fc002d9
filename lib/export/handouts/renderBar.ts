import { getBarExtent } from '@/lib/nutrition/barExtent';

import { html, type Markup } from './markup';

/** `isLimited` colours the bar as a caution. */
export function renderBar(fraction: number, isLimited = false): Markup {
  const { startPercent, widthPercent } = getBarExtent(fraction);
  const style = `margin-left: ${startPercent.toFixed(1)}%; width: ${widthPercent.toFixed(1)}%`;
  return html`<div class="track">
    <div class="bar ${fraction < 0 && 'negative'} ${isLimited && 'limited'}" style="${style}"></div>
  </div>`;
}
