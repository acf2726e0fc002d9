import { html, type Markup } from './markup';

/** Renders the small print under a handout's tables, without the entries that are false or empty. */
export function renderNotes(notes: readonly (string | false)[]): Markup {
  return html`<div class="notes muted small">
    ${notes.map((note) => note && html`<p>${note}</p>`)}
  </div>`;
}
