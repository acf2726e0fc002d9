import { DAILY_VALUE_TARGETS } from '../dailyValues';
import type { Nutrient, NutrientUnit } from '../nutrient';

/** A gap below this percentage of a day's intake is negligible, however large the ratio. */
const MIN_GAP_PERCENT = 1;
/** A second day's worth of a nutrient matters no more than the first. */
const MAX_GAP_PERCENT = 100;

/** Rough daily amounts of nutrients without a Daily Value. They order a summary and are not shown. */
const DAILY_SCALES: Readonly<Record<string, number>> = {
  sugars: 90,
  water: 3000,
  caffeine: 200,
  alcohol: 14,
  'trans-fat': 2,
  'monounsaturated-fat': 35,
  'polyunsaturated-fat': 20,
  'omega-3': 2,
  'epa-dha': 0.5,
  dha: 0.5,
  lactose: 25,
  leucine: 5,
  lycopene: 20_000,
  'lutein-zeaxanthin': 20_000,
};
const DEFAULT_DAILY_SCALES: Record<NutrientUnit, number> = {
  kcal: 2000,
  g: 10,
  mg: 500,
  mcg: 5000,
};

/** How much a nutrient weighs in a choice between foods. */
// prettier-ignore
const PRIORITY_TIERS: readonly { priority: number; ids: readonly string[] }[] = [
  { priority: 5, ids: ['protein', 'energy', 'caffeine', 'alcohol'] },
  { priority: 3, ids: ['fiber', 'sugars', 'fat', 'saturated-fat', 'sodium'] },
  { priority: 1.5, ids: ['carbohydrate', 'calcium', 'iron', 'potassium', 'epa-dha'] },
  {
    priority: 1,
    ids: [
      'added-sugars', 'trans-fat', 'omega-3', 'dha', 'vitamin-a', 'vitamin-c', 'vitamin-d',
      'vitamin-k', 'vitamin-b12', 'folate', 'magnesium', 'zinc', 'iodine',
    ],
  },
];
const SCALED_PRIORITY = 0.4;
const UNSCALED_PRIORITY = 0.01;

/** Scores a gap between two amounts of `nutrient`, in its own unit. A negligible gap scores 0. */
export function computeGapImportance({ id, unit }: Nutrient, gap: number): number {
  const dailyScale: number | undefined =
    DAILY_VALUE_TARGETS.byNutrientId.get(id)?.amount ?? DAILY_SCALES[id];
  const gapPercent = (gap / (dailyScale ?? DEFAULT_DAILY_SCALES[unit])) * 100;
  if (gapPercent < MIN_GAP_PERCENT) return 0;
  const defaultPriority = dailyScale === undefined ? UNSCALED_PRIORITY : SCALED_PRIORITY;
  const priority = PRIORITY_TIERS.find(({ ids }) => ids.includes(id))?.priority ?? defaultPriority;
  return priority * Math.min(gapPercent, MAX_GAP_PERCENT);
}
