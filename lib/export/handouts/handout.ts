import { DISCLAIMER_POINTS } from '@/lib/nutrition/disclaimer';
import type { Food } from '@/lib/nutrition/food';
import { joinDetails } from '@/lib/nutrition/joinDetails';
import { isOwnFood } from '@/lib/nutrition/own/ownTable';
import type { Person } from '@/lib/nutrition/person/person';
import { getCheckLabelNote } from '@/lib/nutrition/person/restrictions';
import type { TableDetails } from '@/lib/nutrition/table';

import { HANDOUT_STYLES } from './handoutStyles';
import { html, type Markup } from './markup';
import { createBaseName } from '../createBaseName';
import type { ExportFile } from '../exportFile';

/** A row that the user can leave out, as the sheet lists it. */
export interface HandoutRow {
  id: string;
  title: string;
  detail?: string;
  value?: string;
}

export type IsRowIncluded = (rowId: string) => boolean;

/** The part of a handout that depends on what is shared. */
export interface HandoutContent {
  defaultTitle: string;
  basisText: string;
  /** Name the file unless the user types a title. They default to the title and the basis. */
  fileNameParts?: readonly string[];
  /** The foods shown, whose tables are credited. */
  foods: readonly Food[];
  /** Whom the content was computed for. The sheet defaults it to the active person. */
  person?: Pick<Person, 'name' | 'origin' | 'excludedIngredients'>;
  rows: readonly HandoutRow[];
  renderBody(isIncluded: IsRowIncluded): Markup;
}

/** The user's own text, which may be empty, and the rows that they unchecked. */
export interface HandoutText {
  title: string;
  note: string;
  excludedRowIds?: readonly string[];
  namesPerson?: boolean;
}

export function createHandout(
  {
    defaultTitle,
    basisText,
    fileNameParts = [defaultTitle, basisText],
    foods,
    person,
    renderBody,
  }: HandoutContent,
  text: HandoutText,
  tables: readonly TableDetails[],
  date: Date
): ExportFile {
  const customTitle = text.title.trim();
  const note = text.note.trim();
  const title = customTitle || defaultTitle;
  const baseName = createBaseName(customTitle ? [customTitle, basisText] : fileNameParts, date);
  const dateText = date.toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  const subtitleParts = [
    text.namesPerson && person && `For ${person.name}`,
    customTitle && defaultTitle,
    `Basis: ${basisText}`,
  ];
  const checkLabelNote = person && getCheckLabelNote(person);
  const body = renderBody((rowId) => !text.excludedRowIds?.includes(rowId));
  const credits = tables
    .filter((table) => foods.some((food) => food.tableId === table.id))
    .map((table) => html`<p>Data: ${table.shortName} ${table.edition}. ${table.credit}</p>`);
  if (foods.some(isOwnFood)) {
    credits.push(
      html`<p>Mine: entered by the author, not from a food table. &asymp; marks an estimate.</p>`
    );
  }

  // A browser proposes the <title> as the PDF's file name.
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${baseName}</title>
        ${HANDOUT_STYLES}
      </head>
      <body>
        <header><span class="brand">Pith</span><span class="muted">${dateText}</span></header>
        <h1>${title}</h1>
        <p class="muted">${joinDetails(subtitleParts)}</p>
        ${checkLabelNote ? html`<p class="strong small">${checkLabelNote}</p>` : ''}
        ${note && html`<p class="note">${note}</p>`} ${body}
        <footer>
          ${credits}
          <p>${DISCLAIMER_POINTS.join(' ')}</p>
        </footer>
      </body>
    </html>`;
  return { baseName, type: 'pdf', content: page.source };
}
