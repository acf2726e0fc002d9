import escapeHtml from 'escape-html';

/** HTML in which every interpolated value has been escaped. */
export interface Markup {
  readonly source: string;
}

type MarkupValue = Markup | string | number | false | null | readonly MarkupValue[];

function renderValue(value: MarkupValue): string {
  if (value === false || value === null) return '';
  if (typeof value !== 'object') return escapeHtml(String(value));
  return 'source' in value ? value.source : value.map(renderValue).join('');
}

/** A template tag that escapes each value unless it is `Markup`. */
export function html(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  const parts = values.map((value, index) => renderValue(value) + strings[index + 1]);
  return { source: strings[0] + parts.join('') };
}
