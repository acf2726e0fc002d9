import type { ColumnSource } from '../column';
import { createPairCache } from '../createPairCache';
import type { Family } from '../families';
import type { Food } from '../food';
import { partitionByFlag } from '../foodIndexes';
import { createAbsenceTest, type FormTag, type Hazard } from '../foodLabels';
import { listFoodsAt, selectByFields, type FieldTests } from '../foodList';
import { OWN_TABLE_ID } from '../own/ownTable';
import type { Person } from '../person/person';
import { getRestrictedFlags } from '../person/restrictions';
import { selectTypicalForms } from '../ranking/selectTypicalForms';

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

const CANDIDATE_TESTS: FieldTests = {
  commonness: (commonness) => commonness === 'staple',
  family: (family) => SUGGESTED_FAMILIES.has(family),
  isEveryday: (isEveryday) => isEveryday,
  genericId: (genericId) => !EXCLUDED_GENERIC_IDS.has(genericId),
  energyKcal: (energyKcal) => energyKcal !== null,
  hazards: createAbsenceTest(EXCLUDED_HAZARDS),
  formTags: createAbsenceTest(EXCLUDED_FORM_TAGS),
};

/** The typical form of each food that can be suggested to a person. */
export interface GapCandidates {
  foods: readonly Food[];
  /** Amounts per 100 g, by nutrient id and then by position in `foods`. NaN is not measured. */
  amountsById: Record<string, Float64Array>;
}

async function readGapCandidates(
  source: ColumnSource,
  person: Person,
  tableIds: readonly string[]
): Promise<GapCandidates> {
  const { foods } = source;
  const candidateIndexes = selectByFields(foods, {
    ...CANDIDATE_TESTS,
    tableId: (tableId) => tableId !== OWN_TABLE_ID && tableIds.includes(tableId),
  });
  const [, allowedIndexes] = partitionByFlag(candidateIndexes, getRestrictedFlags(foods, person));
  const { typicalIndexes } = selectTypicalForms(foods, allowedIndexes);
  return {
    foods: listFoodsAt(foods, typicalIndexes),
    amountsById: await source.loadFoodAmounts(typicalIndexes),
  };
}

const getCandidatesByTables = createPairCache<Partial<Record<string, GapCandidates>>>();

/** The result is cached, because every change of a recipe asks for it again. */
export async function loadGapCandidates(
  source: ColumnSource,
  person: Person,
  tableIds: readonly string[]
): Promise<GapCandidates> {
  const cache = getCandidatesByTables(source.foods, person, () => ({}));
  return (cache[tableIds.join()] ??= await readGapCandidates(source, person, tableIds));
}
