import { listExcesses, listExcessMarks } from './excesses';
import { loadServingExcesses, type ServingExcesses } from './loadServingExcesses';
import type { Person } from './person';
import { listRestrictionMarks, type FoodMark } from './restrictions';
import { readBoundedAmount, type ColumnSource } from '../column';
import { getMinimumAmount, type Food, type FoodProfile } from '../food';
import { loadColumns, type LoadedColumns } from '../loadedColumns';
import type { Nutrient } from '../nutrient';

/** Foods that are mostly seaweed, but belong to another family. */
const SEAWEED_DISH_IDS = ['pickled-seaweed', 'fried-kelp-chips', 'kelp-broth', 'seaweed-soup'];

const B12_ID = 'vitamin-b12';

const UNRELIABLE_B12_MARK: FoodMark = {
  text: 'Unreliable source of B12',
  detail: 'Much of the B12 in seaweed and algae is a form that the body cannot use.',
};

/** Marks seaweed and algae, in a view whose `shownNutrientIds` include vitamin B12. */
export function listB12Marks(
  { family, genericId }: Food,
  shownNutrientIds: readonly string[]
): FoodMark[] {
  if (!shownNutrientIds.includes(B12_ID)) return [];
  return family === 'Seaweed' || SEAWEED_DISH_IDS.includes(genericId) ? [UNRELIABLE_B12_MARK] : [];
}

/** Lists every mark on `grams` of `food`, for a screen that shows all its nutrients. */
export function listPortionMarks(
  food: FoodProfile,
  grams: number,
  person: Person,
  nutrients: readonly Nutrient[],
  portionName = 'This portion'
): FoodMark[] {
  const excesses = listExcesses(person.maximums, grams, (nutrientId) =>
    getMinimumAmount(food, nutrientId)
  );
  return [
    ...listRestrictionMarks(food, person),
    ...listExcessMarks(excesses, nutrients, portionName),
    ...listB12Marks(food, [B12_ID]),
  ];
}

/** Lists a food's restrictions, then the maximums that its serving passes. */
export type MarkReader = (foodIndex: number) => FoodMark[];

/**
 * `source` has the catalog's servings, which the reader scales for `person`. If a list shows the
 * nutrient `per100gNutrientId` per 100 g, that amount is also tested against its upper level.
 */
export function createMarkReader(
  source: LoadedColumns,
  servingExcesses: ServingExcesses,
  person: Person,
  per100gNutrientId?: string
): MarkReader {
  const shownMaximums = person.maximums.filter(
    ({ nutrientId }) => nutrientId === per100gNutrientId
  );

  return (foodIndex) => {
    const food = source.foods.get(foodIndex);
    const readAmount = (nutrientId: string): number | null =>
      readBoundedAmount(source.getColumn(nutrientId), foodIndex)?.amount ?? null;
    const inServing = servingExcesses.get(foodIndex) ?? [];
    const in100g = listExcesses(shownMaximums, 100, readAmount).filter(
      ({ kind, maximum }) =>
        kind === 'upper-level' &&
        !inServing.some((other) => other.maximum === maximum && other.kind === kind)
    );
    const onlyInServing = inServing.filter(({ maximum }) => maximum !== in100g[0]?.maximum);
    return [
      ...listRestrictionMarks(food, person),
      ...listExcessMarks(onlyInServing, source.nutrients(), 'A serving'),
      ...listExcessMarks(in100g, source.nutrients(), '100 g'),
    ];
  };
}

export async function loadMarkReader(
  source: ColumnSource,
  person: Person,
  per100gNutrientId?: string
): Promise<MarkReader> {
  const [columns, servingExcesses] = await Promise.all([
    loadColumns(source, per100gNutrientId ? [per100gNutrientId] : []),
    loadServingExcesses(source, person),
  ]);
  return createMarkReader(columns, servingExcesses, person, per100gNutrientId);
}
