import type { Food } from '../food';
import { formatInteger } from '../numbers';
import { joinMarks, listRestrictionMarks } from '../person/restrictions';
import { formatQuantity } from '../quantity';
import { listHidingFilters } from './blockingFilters';
import { listOmissions } from './omissions';
import type { RankingResult } from './rankingResult';
import { loadMetric } from './rankingSubject';
import type { RankingView } from './rankingView';
import type { RankingSource } from './selectFoods';
import { changeView } from './viewChanges';

/** Where one food is in a ranking, or why it is not there. */
export interface FoodStanding {
  text: string;
  isListed: boolean;
  /** For a food that is not listed, the nearest view that lists it, if there is one. */
  revealingView?: RankingView;
}

function getRankedStanding({ ranking, view }: RankingResult, position: number): FoodStanding {
  const { rowCount, getFoodIndex, getRank, firstPosition, metric } = ranking;
  const valueText = formatQuantity(metric.getQuantity(getFoodIndex(position)));
  const text = `No. ${formatInteger(getRank(position))} of ${formatInteger(rowCount)} · ${valueText}`;
  if (position >= firstPosition) return { text, isListed: true };
  return { text, isListed: false, revealingView: { ...view, skipLeadingTie: false } };
}

/** `food` is the focused food of `result`'s context, so that its variant group does not hide it. */
export async function loadFoodStanding(
  source: RankingSource,
  result: RankingResult,
  food: Food
): Promise<FoodStanding> {
  const position = result.ranking.listFoodIndexes().indexOf(food.index);
  if (position >= 0) return getRankedStanding(result, position);

  const marks = listRestrictionMarks(food, result.context.person);
  if (marks.length > 0) return { text: `Not ranked. ${joinMarks(marks)}.`, isListed: false };

  const foodIndexes = Int32Array.of(food.index);
  const metric = await loadMetric(source, result.subject, foodIndexes, result.view.order);
  const { values, requiredInputs, exclusion } = metric;
  if (Number.isNaN(values[food.index])) {
    const [omission] = listOmissions(source.foods, foodIndexes, requiredInputs, exclusion);
    return { text: `Not ranked. ${omission.describeFood(food)}.`, isListed: false };
  }

  const filters = await listHidingFilters(source, result, food.index);
  return {
    text: `Hidden by ${filters.map((filter) => `“${filter.label}”`).join(' and ')}`,
    isListed: false,
    revealingView: filters.reduce((view, filter) => changeView(view, filter.removal), result.view),
  };
}
