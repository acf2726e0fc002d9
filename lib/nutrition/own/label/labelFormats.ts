import type { Nutrient } from '../../nutrient';
import { findNutrient } from '../../nutrientNames';
import type { LabelBasis, LabelFormatId } from '../ownFood';

/** The key of the line for energy in kJ. Every other line's key is its nutrient's id. */
export const KILOJOULES_KEY = 'energy-kj';

type LineDefinition = readonly [key: string, name: string, depth?: number];

export interface LabelFormat {
  name: string;
  /** The heading that the label prints. */
  title: string;
  defaultBasis: LabelBasis;
  servingExample: string;
  carbohydrateIncludesFiber: boolean;
  /** In the label's order, with its words. A rule separates two blocks. */
  blocks: readonly (readonly LineDefinition[])[];
}

export const LABEL_FORMATS: Record<LabelFormatId, LabelFormat> = {
  us: {
    name: 'US',
    title: 'Nutrition Facts',
    defaultBasis: 'serving',
    servingExample: '1 scoop (30 g)',
    carbohydrateIncludesFiber: true,
    blocks: [
      [
        ['energy', 'Calories'],
        ['fat', 'Total Fat'],
        ['saturated-fat', 'Saturated Fat', 1],
        ['trans-fat', 'Trans Fat', 1],
        ['cholesterol', 'Cholesterol'],
        ['sodium', 'Sodium'],
        ['carbohydrate', 'Total Carbohydrate'],
        ['fiber', 'Dietary Fiber', 1],
        ['sugars', 'Total Sugars', 1],
        ['added-sugars', 'Added Sugars', 2],
        ['protein', 'Protein'],
      ],
      [
        ['vitamin-d', 'Vitamin D'],
        ['calcium', 'Calcium'],
        ['iron', 'Iron'],
        ['potassium', 'Potassium'],
      ],
    ],
  },
  eu: {
    name: 'EU/UK',
    title: 'Nutrition',
    defaultBasis: '100g',
    servingExample: '1 pot (150 g)',
    carbohydrateIncludesFiber: false,
    blocks: [
      [
        [KILOJOULES_KEY, 'Energy (kJ)'],
        ['energy', 'Energy (kcal)'],
        ['fat', 'Fat'],
        ['saturated-fat', 'of which saturates', 1],
        ['carbohydrate', 'Carbohydrate'],
        ['sugars', 'of which sugars', 1],
        ['fiber', 'Fibre'],
        ['protein', 'Protein'],
        ['salt', 'Salt'],
      ],
    ],
  },
  au: {
    name: 'Australia',
    title: 'Nutrition Information',
    defaultBasis: '100g',
    servingExample: '2 biscuits (30 g)',
    carbohydrateIncludesFiber: false,
    blocks: [
      [
        [KILOJOULES_KEY, 'Energy (kJ)'],
        ['protein', 'Protein'],
        ['fat', 'Fat, total'],
        ['saturated-fat', 'saturated', 1],
        ['carbohydrate', 'Carbohydrate'],
        ['sugars', 'sugars', 1],
        ['fiber', 'Dietary fibre'],
        ['sodium', 'Sodium'],
      ],
    ],
  },
  kr: {
    name: 'Korea',
    title: '영양정보',
    defaultBasis: 'serving',
    servingExample: '1봉지 (120 g)',
    carbohydrateIncludesFiber: true,
    blocks: [
      [
        ['energy', '열량 Energy'],
        ['sodium', '나트륨 Sodium'],
        ['carbohydrate', '탄수화물 Carbohydrate'],
        ['sugars', '당류 Sugars', 1],
        ['fat', '지방 Fat'],
        ['trans-fat', '트랜스지방 Trans', 1],
        ['saturated-fat', '포화지방 Saturated', 1],
        ['cholesterol', '콜레스테롤 Cholesterol'],
        ['protein', '단백질 Protein'],
      ],
    ],
  },
};

const FORMATS_BY_REGION: Partial<Record<string, LabelFormatId>> = {
  US: 'us',
  CA: 'us',
  AU: 'au',
  NZ: 'au',
  KR: 'kr',
};

export function getRegionFormat(regionCode: string | null): LabelFormatId {
  return FORMATS_BY_REGION[regionCode ?? 'US'] ?? 'eu';
}

export interface LabelLine {
  key: string;
  name: string;
  /** How far the line is indented. */
  depth: number;
  /** What the line's figure measures, which is net carbs for a carbohydrate that excludes fiber. */
  nutrient: Pick<Nutrient, 'id' | 'unit'>;
  /** The unit of a bare number. */
  unit: string;
}

function createLines(
  definitions: readonly (readonly [key: string, name?: string, depth?: number])[],
  format: LabelFormatId,
  nutrients: readonly Nutrient[]
): LabelLine[] {
  return definitions.flatMap(([key, name, depth = 0]): LabelLine[] => {
    if (key === KILOJOULES_KEY) {
      return [
        { key, name: 'Energy (kJ)', depth, nutrient: { id: 'energy', unit: 'kcal' }, unit: 'kJ' },
      ];
    }
    const nutrient = findNutrient(nutrients, key);
    if (!nutrient) return [];
    const { unit } = nutrient;
    const isNet = key === 'carbohydrate' && !LABEL_FORMATS[format].carbohydrateIncludesFiber;
    const lineName = name ?? nutrient.name.replace(/ \(estimated\)|, estimated/, '');
    return [
      { key, name: lineName, depth, nutrient: { id: isNet ? 'net-carbs' : key, unit }, unit },
    ];
  });
}

/** Returns the format's blocks and then one of `extraKeys`, without nutrients that the catalog lacks. */
export function listLineBlocks(
  format: LabelFormatId,
  extraKeys: readonly string[],
  nutrients: readonly Nutrient[]
): LabelLine[][] {
  const { blocks } = LABEL_FORMATS[format];
  const printedKeys = blocks.flat().map(([key]) => key);
  const extraBlock = [...new Set(extraKeys)]
    .filter((key) => !printedKeys.includes(key))
    .map((key) => [key] as const);
  return [...blocks, extraBlock].map((block) => createLines(block, format, nutrients));
}
