import type { Food, Serving } from '@/lib/nutrition/food';
import type { NumberLocale } from '@/lib/nutrition/parseNumber';
import type { ProfileSource } from '@/lib/nutrition/recipes/resolveRecipe';
import { convertTypedUnit } from '@/lib/nutrition/typedUnits';

import { findCannedForm, findUncookedForm } from './ingredientForms';
import { createIngredientQuery, type IngredientQuery } from './ingredientQuery';
import { parseIngredientLine, removeListMarker } from './parseIngredientLine';
import type { QueryAmount } from '../extractAmount';
import { resolveAmount } from '../resolveAmount';
import type { FoodSearchResult } from '../searchFoods';

/** The locale of a parsed line's `numberText`. */
const PARSED_LOCALE: NumberLocale = { decimalSeparator: '.', digitGroupingSeparator: null };

/** The one pair of foods that lists put on a single line. */
const SALT_AND_PEPPER = /\b(salt) (?:and|&) [a-z ]*pepper/gi;

export interface IngredientSource extends ProfileSource {
  search(query: string): Promise<FoodSearchResult>;
}

/** What one pasted line was read as. It can be added once it has a food and a portion. */
export interface LineMatch {
  /** The line without its list marker. */
  text: string;
  amount: QueryAmount | null;
  /** The words that were searched for. */
  query: string;
  food: Food | null;
  portion: Serving | null;
  /** Sentences for the user on each reading that the line left open. */
  assumptions: readonly string[];
}

export interface ListMatch {
  lines: LineMatch[];
  headings: string[];
}

export function splitIngredientList(text: string): string[] {
  return text
    .replace(SALT_AND_PEPPER, '$1\nblack pepper')
    .split(/[\r\n\u2028]+/)
    .map(removeListMarker)
    .filter(Boolean);
}

/** Searches with the line's state, and then without it, as "dry white wine" needs. */
async function searchIngredient(
  source: IngredientSource,
  { name, state }: IngredientQuery
): Promise<FoodSearchResult> {
  if (state === null) return source.search(name);
  const plainName = name.toLowerCase().replace(state, '').trim();
  const result = await source.search(
    name.toLowerCase().includes(state) ? name : `${state} ${name}`
  );
  if (result.matches.length > 0) return result;
  return { ...(await source.search(plainName)), correctedQuery: plainName };
}

/** Containers come in several sizes, of which a source lists any one. */
const CONTAINER_UNIT = /^(can|jar|bottle|package|packet|container|box|bag)/;

/** Says how `portion` was chosen, if the line's own `amount` does not determine it. */
function describeWeightAssumption({ unit }: QueryAmount, { label }: Serving): string[] {
  if (convertTypedUnit(1, unit, 'g') !== null && label === null) return [];
  if (label === null) return ['The weight is a guess, from this food’s serving.'];
  const isSizeKnown = label.includes(unit || 'medium') && !CONTAINER_UNIT.test(unit);
  return isSizeKnown ? [] : ['The size is a guess.'];
}

/** Weighs a line's `amount` of `food`. A measure that it lacks is taken from its other `forms`. */
export async function weighLine(
  source: ProfileSource,
  amount: QueryAmount | null,
  food: Food,
  forms: readonly Food[] = []
): Promise<Pick<LineMatch, 'food' | 'portion' | 'assumptions'>> {
  if (!amount) return { food, portion: null, assumptions: [] };
  const portion = await resolveAmount(source, { food, forms }, amount, PARSED_LOCALE);
  return { food, portion, assumptions: portion ? describeWeightAssumption(amount, portion) : [] };
}

async function matchLine(
  source: IngredientSource,
  text: string,
  locale: NumberLocale
): Promise<LineMatch | null> {
  const line = parseIngredientLine(text, locale);
  if (!line) return null;
  const query = createIngredientQuery(line.description, text);
  const { matches, correctedQuery } = await searchIngredient(source, query);
  const lineFields = { text, amount: line.amount, query: query.name };
  if (matches.length === 0) return { ...lineFields, food: null, portion: null, assumptions: [] };

  const [match] = matches;
  const uncookedForm = query.state === null ? findUncookedForm(match) : undefined;
  const cannedForm = query.state === 'canned' ? findCannedForm(match) : undefined;
  const weighed = await weighLine(
    source,
    line.amount,
    uncookedForm ?? cannedForm ?? match.food,
    match.listForms()
  );
  const assumptions = [
    correctedQuery !== null && `Searched for “${correctedQuery}”.`,
    !match.isNamed && 'This is only a partial match.',
    query.hasAlternative && 'This is the first of the choices.',
    uncookedForm !== undefined && 'Read as uncooked.',
    ...line.assumptions,
    ...weighed.assumptions,
  ];
  return { ...lineFields, ...weighed, assumptions: assumptions.filter((item) => item !== false) };
}

/** Matches each line of a pasted ingredient list to a food and a weight. */
export async function matchIngredientList(
  source: IngredientSource,
  text: string,
  locale: NumberLocale
): Promise<ListMatch> {
  const result: ListMatch = { lines: [], headings: [] };
  for (const lineText of splitIngredientList(text)) {
    const line = await matchLine(source, lineText, locale);
    if (line) result.lines.push(line);
    else result.headings.push(lineText);
  }
  return result;
}
