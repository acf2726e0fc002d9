import { createLazyFoodList, type FoodList } from '../foodList';
import type { Person } from './person';
import { createPairCache } from '../createPairCache';
import type { Food, Serving } from '../food';
import { mapField } from '../foodField';
import { formatNumber, isTie } from '../numbers';
import { splitAmount } from '../parseAmount';
import { parseNumber, UNKNOWN_LOCALE } from '../parseNumber';

const FULL_SERVING_MIN_AGE = 4;
/** US labels assume 1,000 kcal a day for ages 1 to 3, and 2,000 from age 4 (21 CFR 101.9). */
const CHILD_SERVING_SCALE = 0.5;

export const CHILD_SERVING_NOTE = 'Under age 4, a serving is half an adult’s.';

const FRACTION_TEXTS: [value: number, text: string][] = [
  [0, ''],
  [1 / 8, '1/8'],
  [1 / 4, '1/4'],
  [1 / 3, '1/3'],
  [1 / 2, '1/2'],
  [3 / 4, '3/4'],
];
/** Both match only the unit, which precedes any comma. */
const PLURAL_UNIT = /^([^,]*)s(?=,|$)/;
const IRREGULAR_PLURAL_UNIT = /^[^,]*[ihov]es(?=,|$)/;

export function getServingScale(age: number): number {
  return age < FULL_SERVING_MIN_AGE ? CHILD_SERVING_SCALE : 1;
}

/** Scales "1 cup" to "1/2 cup". Returns null if the result is no household measure, like 3/8 cup. */
function scaleLabel(label: string, scale: number): string | null {
  const { numberText, unitText } = splitAmount(label);
  const originalCount = parseNumber(numberText, UNKNOWN_LOCALE).value;
  // A note in parentheses, such as "(8 fl oz)", is true only of the original count.
  if (!originalCount || unitText.includes('(')) return null;
  const count = originalCount * scale;
  const fraction = FRACTION_TEXTS.find(([value]) => isTie(value, count % 1));
  const needsSingular = originalCount > 1 && count <= 1;
  if (!fraction || (needsSingular && IRREGULAR_PLURAL_UNIT.test(unitText))) return null;
  const unit = needsSingular ? unitText.replace(PLURAL_UNIT, '$1') : unitText;
  // A mixed number such as 1 1/2 could be split by a line break.
  return `${count < 1 ? fraction[1] : formatNumber(count)} ${unit}`;
}

function scaleServing({ label, grams }: Serving, scale: number): Serving {
  return {
    label: label && scaleLabel(label, scale),
    grams: Math.round(grams * scale * 100) / 100,
  };
}

const getScaledServing = createPairCache<Serving>();

/** Foods share their `Serving` objects, so each distinct one is scaled once. */
function getPersonServing(serving: Serving, person: Person): Serving {
  return getScaledServing(person, serving, () => scaleServing(serving, person.servingScale));
}

/** Returns a catalog's `food` with the person's serving. */
export function scaleFoodServing<T extends Food>(food: T, person: Person): T {
  if (person.servingScale === 1) return food;
  return { ...food, serving: getPersonServing(food.serving, person) };
}

const getScaledFoods = createPairCache<FoodList>();

/** Returns `source` with the person's servings in `foods`. */
export function scaleSourceServings<T extends { foods: FoodList }>(source: T, person: Person): T {
  if (person.servingScale === 1) return source;
  const { foods } = source;
  const scaledFoods = getScaledFoods(foods, person, () =>
    createLazyFoodList(
      foods.length,
      (index) => scaleFoodServing(foods.get(index), person),
      (key) =>
        key === 'serving'
          ? mapField(foods.getField(key), (serving) => getPersonServing(serving, person))
          : foods.getField(key)
    )
  );
  return { ...source, foods: scaledFoods };
}
