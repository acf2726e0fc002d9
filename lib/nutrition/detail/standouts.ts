import type { ColumnSource } from '../column';
import { getDailyValuePercent } from '../dailyValues';
import { getAmount, type FoodProfile } from '../food';
import type { Nutrient } from '../nutrient';

const MAX_STANDOUT_COUNT = 4;
const MAX_TOP_PERCENT = 30;
/** Most foods lack some nutrients, so a negligible amount of one can still rank high. */
const MIN_DAILY_VALUE_PERCENT = 5;
const MIN_AMOUNT_WITHOUT_DAILY_VALUE_G = 0.2;

/** Nutrients that people try to get more of. */
const CANDIDATE_IDS = new Set([
  ...['protein', 'fiber', 'leucine', 'epa-dha', 'ala'],
  ...['vitamin-a', 'vitamin-c', 'vitamin-d', 'vitamin-e', 'vitamin-k', 'thiamin', 'riboflavin'],
  ...['niacin', 'pantothenic-acid', 'vitamin-b6', 'folate', 'vitamin-b12', 'choline'],
  ...['calcium', 'iron', 'magnesium', 'potassium', 'zinc', 'copper', 'manganese', 'selenium'],
  'iodine',
]);

export interface Standout {
  nutrient: Nutrient;
  /** The food's rank per 100 g among everyday foods, or the rank it would have as one of them. */
  rank: number;
  rankedCount: number;
  topPercent: number;
}

function hasNotableAmount(food: FoodProfile, nutrientId: string): boolean {
  const amount = getAmount(food, nutrientId);
  if (amount === null) return false;
  const percent = getDailyValuePercent(nutrientId, amount);
  return percent === null
    ? amount >= MIN_AMOUNT_WITHOUT_DAILY_VALUE_G
    : percent >= MIN_DAILY_VALUE_PERCENT;
}

/** Returns the nutrients for which `food` ranks highest among everyday foods. */
export async function loadStandouts(source: ColumnSource, food: FoodProfile): Promise<Standout[]> {
  const peers = source.listFoods().filter((other) => other.isEveryday || other.id === food.id);

  async function loadStandout(nutrient: Nutrient): Promise<Standout> {
    const { amounts } = await source.loadColumn(nutrient.id);
    let rank = 1;
    let rankedCount = 0;
    for (const { index } of peers) {
      if (!Number.isNaN(amounts[index])) rankedCount++;
      if (amounts[index] > amounts[food.index]) rank++;
    }
    return { nutrient, rank, rankedCount, topPercent: (rank / rankedCount) * 100 };
  }

  const candidates = source
    .nutrients()
    .filter(({ id }) => CANDIDATE_IDS.has(id) && hasNotableAmount(food, id));
  return (await Promise.all(candidates.map(loadStandout)))
    .filter((standout) => standout.topPercent <= MAX_TOP_PERCENT)
    .sort((first, second) => first.topPercent - second.topPercent)
    .slice(0, MAX_STANDOUT_COUNT);
}
