import type { Food } from '@/lib/nutrition/food';

import { findLines } from './findLines';

/**
 * An index for word filters, from each token of the foods' own names to those foods. Both parts have
 * a line for each token, in one order. A line of `nameTokenFoods` is the token, a space and a JSON
 * array of the differences between consecutive food indexes.
 */
export const NAME_INDEX_PART_KEYS = ['nameTokens', 'nameTokenFoods'] as const;

export type NameIndex = Record<(typeof NAME_INDEX_PART_KEYS)[number], string>;

/** Matches lower-case text. */
export interface WordPattern {
  regExp: RegExp;
  /** A non-empty part of every match, which is much faster to scan for. */
  substring: string;
}

export const NAME_FIELDS = ['name', 'title', 'localName'] as const;

/** No word of a filter has these characters, so a match never spans two tokens. */
const TOKEN_PATTERN = /[^\s,;()]+/g;

/** `foods` must be in order of `index`. */
export function buildNameIndex(foods: readonly Food[]): NameIndex {
  const indexesByToken = new Map<string, number[]>();
  for (const food of foods) {
    const text = NAME_FIELDS.map((key) => food[key])
      .join(' ')
      .toLowerCase();
    for (const token of new Set(text.match(TOKEN_PATTERN))) {
      const indexes = indexesByToken.get(token) ?? [];
      indexes.push(food.index);
      indexesByToken.set(token, indexes);
    }
  }
  const foodLines = Array.from(indexesByToken, ([token, indexes]) => {
    const differences = indexes.map((index, position) => index - (indexes[position - 1] ?? 0));
    return `${token} ${JSON.stringify(differences)}`;
  });
  return {
    nameTokens: [...indexesByToken.keys()].join('\n'),
    nameTokenFoods: `\n${foodLines.join('\n')}\n`,
  };
}

/** Sets the flag of each food whose name has a match of `pattern`. */
export function flagNameMatches(
  { nameTokens, nameTokenFoods }: NameIndex,
  pattern: WordPattern,
  flags: Uint8Array
): void {
  let lineEnd = 0;
  for (const token of findLines(nameTokens, pattern.substring)) {
    if (!pattern.regExp.test(token)) continue;
    const prefix = `\n${token} `;
    const start = nameTokenFoods.indexOf(prefix, lineEnd) + prefix.length;
    lineEnd = nameTokenFoods.indexOf('\n', start);
    const differences = JSON.parse(nameTokenFoods.slice(start, lineEnd)) as number[];
    for (let position = 0, index = 0; position < differences.length; position++) {
      index += differences[position];
      flags[index] = 1;
    }
  }
}
