import type { Family } from '@/lib/nutrition/families';
import type { FoodGroup } from '@/lib/nutrition/food';
import type { Ingredient } from '@/lib/nutrition/foodLabels';
import type { NutrientValue } from '@/lib/nutrition/nutrient';
import type { SourceFood, SourceTable } from '@/scripts/catalog/source';

// prettier-ignore
const NUTRIENT_IDS = [
  'water', 'energy', 'protein', 'fat', 'carbohydrate', 'fiber', 'sugars', 'saturated-fat',
  'vitamin-c', 'calcium', 'iron', 'magnesium', 'potassium', 'sodium', 'leucine',
];

type SampleRow = [name: string, group: FoodGroup, ...amounts: (number | null)[]];

/** Invented values, in the order of `NUTRIENT_IDS`. */
const SAMPLE_ROWS: readonly SampleRow[] = [
  ['Spinach, raw', 'vegetable', 90, 25, 3, 0.5, 4, 2, 0.5, 0.1, 50, 100, 2, 80, 550, 80, 0.2],
  ['Spinach, boiled', 'vegetable', 91, 24, 3, 0.3, 4, 2, 0.4, 0.1, 10, 130, 3, 85, 460, 70, 0.2],
  ['Kale, raw', 'vegetable', 85, 50, 4, 1, 9, 4, 2, 0.1, 120, 95, 1, 45, 490, 40, 0.3],
  ['Lentils, boiled', 'vegetable', 70, 115, 9, 0.4, 20, 8, 2, 0.1, 1, 20, 3, 35, 370, 2, 0.7],
  ['Apple, raw', 'fruit', 86, 50, 0.3, 0.2, 13, 2, 10, 0, 5, 6, 0.1, 5, 110, 1, 0.01],
  ['Orange, raw', 'fruit', 87, 45, 1, 0.1, 11, 2, 9, 0, 55, 40, 0.1, 10, 180, 0, 0.02],
  ['Strawberries, raw', 'fruit', 91, 30, 0.7, 0.3, 7, 2, 5, 0, 60, 15, 0.4, 13, 150, 1, null],
  ['Chicken breast, roasted', 'meat', 65, 165, 31, 3, 0, 0, 0, 1, 0, 15, 1, 30, 250, 75, 2.3],
  ['Ham, 1/8" slices', 'meat', 70, 150, 18, 8, 1, 0, 1, 3, 0, 10, 1, 20, 290, 1200, 1.4],
  ['Salmon, baked', 'seafood', 64, 200, 22, 12, 0, 0, 0, 2, 4, 15, 0.3, 30, 380, 60, 1.8],
  ['Tuna, canned', 'seafood', 75, 115, 26, 1, 0, 0, 0, 0.2, 0, 10, 1.5, 27, 240, 50, 2],
  ['Shrimp, boiled', 'seafood', 74, 100, 24, 0.3, 0, null, null, 0.1, null, 70, 1, 40, 260, 110, 2],
  ['Cheddar, mature', 'dairy', 37, 400, 24, 33, 2, 0, 0.5, 19, 0, 700, 0.1, 27, 80, 650, 1.9],
  ['Milk, whole', 'dairy', 88, 60, 3, 3, 5, 0, 5, 2, 0, 115, 0, 10, 130, 45, 0.3],
  ['Almonds, plain', 'nut', 4, 580, 21, 50, 22, 12, 4, 4, 0, 270, 4, 270, 730, 1, 1.5],
  ['Oats, rolled', 'grain', 10, 380, 13, 7, 68, 10, 1, 1, 0, 50, 4, 140, 360, 6, 1],
  ['Cereal, toasted', 'grain', null, 390, 8, 4, 82, 5, 25, 1, 0, 30, 8, 60, 200, 500, null],
  ['Olive oil, virgin', 'other', 0, 885, 0, 100, 0, 0, 0, 14, 0, 1, 0.6, 0, 1, 2, 0],
  ['Salt, table', 'other', 0.2, 0, 0, 0, 0, 0, 0, 0, 0, 24, 0.3, 1, 8, 39000, 0],
  ['Water, tap', 'other', 99.9, 0, 0, 0, 0, 0, 0, 0, 0, 3, 0, 1, 0, 4, 0],
];

const FAMILIES_BY_GROUP: Record<FoodGroup, Family> = {
  vegetable: 'Leafy greens',
  fruit: 'Fruit',
  meat: 'Poultry',
  seafood: 'Fish',
  dairy: 'Cheese',
  nut: 'Nuts and seeds',
  grain: 'Breakfast cereals',
  other: 'Condiments and dips',
};

const INGREDIENTS_BY_GROUP: Partial<Record<FoodGroup, Ingredient[]>> = {
  meat: ['meat'],
  seafood: ['fish'],
  dairy: ['milk'],
  nut: ['tree-nut'],
  grain: ['gluten'],
};

function createSampleFood([name, group, ...amounts]: SampleRow, index: number): SourceFood {
  const [title, subtitle] = name.split(', ');
  const values = new Map<string, NutrientValue>();
  amounts.forEach((amount, nutrientIndex) => {
    if (amount === null) return;
    values.set(NUTRIENT_IDS[nutrientIndex], { amount, origin: 'analysed', sampleCount: 3 });
  });
  const serving = { label: '1 helping', grams: group === 'other' ? 10 : 80 };
  const isProduce = group === 'vegetable' || group === 'fruit';
  return {
    sourceCode: String(index + 1),
    name,
    title,
    subtitle,
    localName: null,
    group,
    category: group,
    family: FAMILIES_BY_GROUP[group],
    genericId: title.toLowerCase().replace(' ', '-'),
    localTitle: null,
    otherNames: [],
    commonness: group === 'other' ? 'ingredient' : 'staple',
    formOrder: index - SAMPLE_ROWS.findIndex(([otherName]) => otherName.startsWith(`${title},`)),
    formTags: [],
    contains: INGREDIENTS_BY_GROUP[group] ?? [],
    mayContain: [],
    hazards: [],
    serving,
    measures: [serving],
    aliasList: [],
    values,
    withheldValues: new Map(),
    addedSugarsRule: isProduce ? 'none' : 'unknown',
    isEveryday: group !== 'other',
    isPlant: isProduce || group === 'nut' || group === 'grain',
    isFortified: false,
    isProduce,
  };
}

export const SAMPLE_TABLE: SourceTable = {
  details: {
    id: 'sample',
    country: 'US',
    shortName: 'Sample',
    name: 'Sample foods',
    edition: 'Stand-in',
    isFullEdition: false,
    credit: 'Invented values for development and tests.',
    foodCount: SAMPLE_ROWS.length,
    nutrientCount: NUTRIENT_IDS.length,
  },
  foods: SAMPLE_ROWS.map(createSampleFood),
  extraNutrients: [],
};
