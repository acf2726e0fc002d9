import { parsePortion } from '@/lib/nutrition/detail/parsePortion';
import type { Food, FoodProfile, Serving } from '@/lib/nutrition/food';
import type { FormTag } from '@/lib/nutrition/foodLabels';
import { parseNumber, type NumberLocale } from '@/lib/nutrition/parseNumber';

import type { QueryAmount } from './extractAmount';
import { getStem, splitWords } from './words';

/** The sources' names for one of a countable food, the most usual first. */
const ITEM_UNITS = [
  'fruit',
  'large',
  'regular',
  'item',
  'whole',
  'each',
  'slice',
  'link',
  'piece',
  'fillet',
  'kernel',
  'nut',
  'bar',
  'can',
  'small',
];
const SUBSTITUTE_UNITS = new Map(
  Object.entries({
    glass: ['serving', 'cup'],
    bottle: ['can'],
    can: ['bottle'],
    mug: ['cup'],
    tin: ['can'],
    gr: ['g'],
    tbs: ['tbsp'],
    shot: ['jigger'],
    rasher: ['slice'],
    strip: ['slice'],
    slice: ['piece'],
    piece: ['slice'],
  })
);
/** Units without a fixed size, which mean the food's serving unless it has such a measure. */
const SERVING_UNITS = [
  '',
  'serving',
  'portion',
  'bowl',
  'plate',
  'handful',
  'glass',
  'shot',
  'scoop',
  'bottle',
  'piece',
  'medium',
];
const ITEM_SIZES = ['', 'piece', 'medium'];
/** Forms that differ in one of these differ in the weight of a cup or an item. */
const STATE_TAGS: readonly FormTag[] = ['cooked', 'dried', 'unprepared'];
const MAX_BORROWED_FORM_COUNT = 3;

/** Lists the measures that `unit` can mean for `food`, the likeliest first. */
function listUnits(food: FoodProfile, unit: string): string[] {
  const stem = getStem(unit);
  const isDrink = food.measures.some(({ label }) => /^[\d.]+ fl oz/.test(label));
  if (isDrink && ['oz', 'ounce'].includes(stem)) return ['fl oz'];
  const itemUnits = ITEM_SIZES.includes(stem)
    ? ['medium', ...splitWords(food.title).slice(-1).map(getStem), ...ITEM_UNITS]
    : [];
  return [unit, ...(SUBSTITUTE_UNITS.get(stem) ?? []), ...itemUnits].filter(Boolean);
}

/**
 * Resolves to the portion of `food` that `amount` means, or to null if there is no weight for it. A
 * measure that `food` lacks is taken from similar `forms` of its generic food.
 */
export async function resolveAmount(
  repository: { get(id: string): Promise<FoodProfile | null> },
  { food, forms }: { food: Food; forms: readonly Food[] },
  { numberText, unit }: QueryAmount,
  locale: NumberLocale
): Promise<Serving | null> {
  const similarForms = forms
    .filter(
      (form) =>
        form !== food &&
        STATE_TAGS.every((tag) => form.formTags.includes(tag) === food.formTags.includes(tag))
    )
    .sort((a, b) => a.formOrder - b.formOrder)
    .slice(0, MAX_BORROWED_FORM_COUNT);
  const profiles = await Promise.all([food, ...similarForms].map(({ id }) => repository.get(id)));
  if (!profiles[0]) return null;
  const profile = { ...profiles[0], measures: profiles.flatMap((form) => form?.measures ?? []) };

  const texts = listUnits(profile, unit).map((name) => `${numberText} ${name}`);
  const count = parseNumber(numberText, locale).value;
  if (count !== undefined && SERVING_UNITS.includes(getStem(unit))) {
    texts.push((count * food.serving.grams).toFixed(1));
  }
  return texts.map((text) => parsePortion(profile, text, locale).portion).find(Boolean) ?? null;
}
