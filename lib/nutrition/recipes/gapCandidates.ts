import type { ColumnSource } from '../column';
import type { Family } from '../families';
import type { Food } from '../food';
import type { FormTag, Hazard } from '../foodLabels';
import { createFoodList, filterByField, type FoodList } from '../foodList';
import type { Nutrient } from '../nutrient';
import { isOwnFood } from '../own/ownTable';

/** The plain foods that dietary guidelines recommend. Seaweed is absent, as its iodine varies widely. */
const SUGGESTED_FAMILIES: ReadonlySet<Family> = new Set([
  'Cheese',
  'Milk and milk alternatives',
  'Yogurt',
  'Eggs',
  'Leafy greens',
  'Broccoli and cabbages',
  'Root vegetables',
  'Potatoes and starchy vegetables',
  'Squash',
  'Tomatoes and peppers',
  'Fresh beans, peas and corn',
  'Mushrooms',
  'Other vegetables',
  'Fruit',
  'Dried fruit',
  'Beans and lentils',
  'Tofu and meat alternatives',
  'Nuts and seeds',
  'Nut and seed butters',
  'Red meat',
  'Poultry',
  'Fish',
  'Shellfish',
  'Bread',
  'Rice and grains',
  'Breakfast cereals',
] as const);

/** The refined, processed or fatty staples of those families. */
const EXCLUDED_GENERIC_IDS = new Set([
  'american-cheese',
  'bagels',
  'beef-brisket',
  'breakfast-cereal',
  'burger-and-hot-dog-buns',
  'cream-cheese',
  'flour-tortillas',
  'french-fries',
  'imitation-crab',
  'korean-fish-cakes',
  'pork-belly',
  'sticky-rice',
  'white-bread',
  'white-rice',
  'yogurt-drinks',
]);
const EXCLUDED_FORM_TAGS: readonly FormTag[] = ['unprepared', 'fried', 'restaurant', 'sweetened'];
const EXCLUDED_HAZARDS: readonly Hazard[] = ['raw-meat', 'raw-seafood', 'raw-egg', 'high-mercury'];

/** The foods that can be suggested to anyone, with columns that hold only those foods. */
export interface GapCandidates {
  foods: FoodList;
  /** Amounts per 100 g, by position in `foods`. NaN is not measured. */
  loadAmounts(nutrientId: string): Promise<Float64Array>;
}

function isCandidate(food: Food): boolean {
  return (
    !EXCLUDED_GENERIC_IDS.has(food.genericId) &&
    food.energyKcal !== null &&
    !isOwnFood(food) &&
    !food.hazards.some((hazard) => EXCLUDED_HAZARDS.includes(hazard)) &&
    !food.formTags.some((tag) => EXCLUDED_FORM_TAGS.includes(tag))
  );
}

function listCandidates(foods: FoodList): FoodList {
  const everydayFlags = foods.getField('isEveryday');
  const commonnesses = foods.getField('commonness');
  const staples = filterByField(
    foods,
    'family',
    (family, index) =>
      everydayFlags[index] && commonnesses[index] === 'staple' && SUGGESTED_FAMILIES.has(family)
  );
  return createFoodList(staples.filter(isCandidate));
}

/** A catalog's nutrient list and food indexes stay the same when the user's foods change. */
const cachesByNutrients = new WeakMap<
  readonly Nutrient[],
  { foods: FoodList; amountsById: Map<string, Float64Array> }
>();

/** Suggestions read more columns than the repository caches, so these short ones are kept. */
export function getGapCandidates(source: ColumnSource): GapCandidates {
  const cache = cachesByNutrients.get(source.nutrients()) ?? {
    foods: listCandidates(source.foods),
    amountsById: new Map<string, Float64Array>(),
  };
  cachesByNutrients.set(source.nutrients(), cache);
  const { foods, amountsById } = cache;

  async function loadAmounts(nutrientId: string): Promise<Float64Array> {
    const cachedAmounts = amountsById.get(nutrientId);
    if (cachedAmounts) return cachedAmounts;
    const column = await source.loadColumn(nutrientId);
    const amounts = Float64Array.from(foods.getField('index'), (index) => column.amounts[index]);
    amountsById.set(nutrientId, amounts);
    return amounts;
  }

  return { foods, loadAmounts };
}
