import { parsePortion } from '@/lib/nutrition/detail/parsePortion';
import type { Food, FoodProfile, Serving } from '@/lib/nutrition/food';
import type { FormTag } from '@/lib/nutrition/foodLabels';
import { splitAmount } from '@/lib/nutrition/parseAmount';
import { parseNumber, type NumberLocale } from '@/lib/nutrition/parseNumber';

import type { QueryAmount } from './extractAmount';
import { getStem, splitWords } from './words';

/** The sources' names for one of a countable food, the most usual first. */
const ITEM_UNITS = splitWords(
  'fruit regular item whole each sandwich link large piece kernel nut small lemon lime'
);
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
    slice: ['piece', 'wedge'],
    piece: ['slice'],
  })
);
/** Units without a fixed size, which mean the food's serving unless it has such a measure. */
const SERVING_UNITS = splitWords('serving portion bowl plate handful glass shot scoop bottle');
const BULK_UNIT = /^(cup|tbsp|tablespoon|tsp|teaspoon|oz|fl oz|lb|NLEA|serving|package)/;
const ITEM_SIZES = ['', 'piece', 'medium'];
/** Forms that differ in one of these differ in the weight of a cup or an item. */
const STATE_TAGS: readonly FormTag[] = ['cooked', 'dried', 'unprepared'];
const MAX_BORROWED_FORM_COUNT = 3;

/** Lists the measures that can be one item of `food`, ending with the unit of its serving. */
function listItemUnits({ title, serving, group }: FoodProfile): string[] {
  const units = ['medium', ...splitWords(title).slice(-1).map(getStem), ...ITEM_UNITS];
  const { unitText } = splitAmount(serving.label ?? '');
  // "2 bacon" means slices, but "2 carrots" does not.
  const isCountable = !BULK_UNIT.test(unitText) && group !== 'vegetable' && group !== 'fruit';
  return isCountable ? [...units, ...splitWords(unitText).slice(0, 1)] : units;
}

/** Lists the measures that `unit` can mean for `food`, the likeliest first. */
function listUnits(food: FoodProfile, unit: string): string[] {
  const stem = getStem(unit);
  const isDrink = food.measures.some(({ label }) => /^[\d.]+ fl oz/.test(label));
  if (isDrink && ['oz', 'ounce'].includes(stem)) return ['fl oz'];
  const itemUnits = ITEM_SIZES.includes(stem) ? listItemUnits(food) : [];
  return [unit, ...(SUBSTITUTE_UNITS.get(stem) ?? []), ...itemUnits].filter(Boolean);
}

/**
 * Resolves to the portion of `food` that `amount` means, or to null if there is no weight for it. A
 * measure that `food` lacks is taken from another table's similar `forms`. The other forms in its
 * own table are other varieties, such as baby carrots.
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
        form.tableId !== food.tableId &&
        STATE_TAGS.every((tag) => form.formTags.includes(tag) === food.formTags.includes(tag))
    )
    .sort((a, b) => a.formOrder - b.formOrder)
    .slice(0, MAX_BORROWED_FORM_COUNT);
  const profiles = await Promise.all([food, ...similarForms].map(({ id }) => repository.get(id)));
  const [profile] = profiles;
  if (!profile) return null;

  const measures = profiles.flatMap((form) => form?.measures ?? []);
  const portions = [profile, { ...profile, measures }].flatMap((source) =>
    listUnits(source, unit).map(
      (name) => parsePortion(source, `${numberText} ${name}`, locale).portion
    )
  );
  const count = parseNumber(numberText, locale).value;
  if (count !== undefined && SERVING_UNITS.includes(getStem(unit))) {
    portions.push(parsePortion(profile, (count * food.serving.grams).toFixed(1), locale).portion);
  }
  return portions.find(Boolean) ?? null;
}
