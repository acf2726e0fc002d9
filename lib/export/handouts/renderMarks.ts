import type { FoodMark } from '@/lib/nutrition/person/restrictions';

import { html, type Markup } from './markup';

export function renderMarks(marks: readonly FoodMark[]): Markup[] {
  return marks.map(
    ({ text, detail }) => html`<p class="small"><span class="warning">${text}.</span> ${detail}</p>`
  );
}
