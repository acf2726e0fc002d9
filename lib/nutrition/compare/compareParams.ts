import { parseLinkGrams } from '../detail/foodView';
import type { Serving } from '../food';
import { formatFlag, omitEmptyParams, parseId, type LinkParams } from '../linkParams';
import { readLink, type LinkReader } from '../readLink';
import { COMPARE_BASES, type CompareBasis } from './compareBasis';
import {
  MIN_SLOT_COUNT,
  normalizeEntries,
  SLOTS,
  type CompareView,
  type FoodSort,
  type SlotEntry,
} from './compareView';

/** A measure's label can contain a comma. */
const MEASURE_SEPARATOR = '|';

export interface CompareLinkContext {
  defaultBasis: CompareBasis;
  hasFood(foodId: string): boolean;
  hasNutrient(nutrientId: string): boolean;
}

function joinUnlessEmpty(
  items: readonly (string | number | null | undefined)[],
  separator = ','
): string {
  return items.some(Boolean) ? items.join(separator) : '';
}

export function formatCompareParams(view: CompareView): Record<string, string> {
  const foodIds = view.entries.map((entry) => entry?.foodId);
  const weights = view.entries.map((entry) => entry?.portion?.grams);
  const measures = view.entries.map((entry) => entry?.portion?.label);
  const [a, b] = foodIds;
  return omitEmptyParams({
    ...(foodIds.length > MIN_SLOT_COUNT ? { foods: foodIds.join(',') } : { a, b }),
    basis: view.basis,
    grams: joinUnlessEmpty(weights),
    measures: joinUnlessEmpty(measures, MEASURE_SEPARATOR),
    significant: formatFlag(view.significantOnly),
    sort: view.sort?.nutrientId,
    order: view.sort?.order === 'asc' ? 'asc' : '',
  });
}

/** Returns the id at each position of the link. An empty slot has an empty id. */
function readFoodIds(link: LinkReader, ignoredItems: string[]): string[] {
  const listedIds = link.readValue('foods', (text) => text.split(',').map(parseId));
  if (!listedIds) {
    const a = link.readValue('a', parseId) ?? '';
    const b = link.readValue('b', (text) => (parseId(text) === a ? undefined : parseId(text)));
    return [a, b ?? ''];
  }
  const acceptedIds = [...new Set(listedIds.filter(Boolean))].slice(0, SLOTS.length);
  return listedIds.map((id, index) => {
    if (acceptedIds.includes(id) && listedIds.indexOf(id) === index) return id;
    if (id !== '') ignoredItems.push(`foods=${id}`);
    return '';
  });
}

function readPortions(
  link: LinkReader,
  foodCount: number,
  ignoredItems: string[]
): (Serving | null)[] {
  const weightTexts = link.readValue('grams', (text) => {
    const items = text.split(',');
    // A surplus item means that a comma is part of a number, as in "1,000".
    return items.length <= foodCount ? items : undefined;
  });
  if (!weightTexts) return [];
  const labels = link.readValue('measures', (text) => text.split(MEASURE_SEPARATOR)) ?? [];
  return weightTexts.map((text, index) => {
    const grams = parseLinkGrams(text);
    if (grams !== undefined) return { label: labels[index] || null, grams };
    if (text.trim() !== '') ignoredItems.push(`grams=${text}`);
    return null;
  });
}

function readEntries(
  link: LinkReader,
  { hasFood }: CompareLinkContext,
  ignoredItems: string[]
): CompareView['entries'] {
  const foodIds = readFoodIds(link, ignoredItems);
  const portions = readPortions(link, foodIds.length, ignoredItems);
  const entries = normalizeEntries(
    foodIds.map((foodId, index) => (foodId ? { foodId, portion: portions[index] ?? null } : null))
  );
  if (entries.length === MIN_SLOT_COUNT) return entries;
  // Unavailable foods go last, so that the compared ones have consecutive letters.
  const isAvailable = (entry: SlotEntry | null): boolean => entry !== null && hasFood(entry.foodId);
  return [...entries.filter(isAvailable), ...entries.filter((entry) => !isAvailable(entry))];
}

function readSort(link: LinkReader, { hasNutrient }: CompareLinkContext): FoodSort | null {
  const nutrientId = link.readValue('sort', (text) =>
    hasNutrient(parseId(text)) ? parseId(text) : undefined
  );
  if (nutrientId === undefined) return null;
  return { nutrientId, order: link.readOption('order', ['desc', 'asc']) ?? 'desc' };
}

/** Builds a whole view. A missing or invalid parameter takes its default. */
export function parseCompareLink(
  params: LinkParams,
  context: CompareLinkContext
): { view: CompareView; ignoredParams: string[] } {
  const ignoredItems: string[] = [];
  const { view, ignoredParams } = readLink(params, (link) => {
    const entries = readEntries(link, context, ignoredItems);
    const defaultBasis = entries.some((entry) => entry?.portion) ? 'serving' : context.defaultBasis;
    return {
      entries,
      basis: link.readOption('basis', COMPARE_BASES) ?? defaultBasis,
      significantOnly: link.readFlag('significant'),
      sort: entries.length > MIN_SLOT_COUNT ? readSort(link, context) : null,
    };
  });
  return { view, ignoredParams: [...ignoredItems, ...ignoredParams] };
}
