import type { Food } from '@/lib/nutrition/food';
import type { FormTag } from '@/lib/nutrition/foodLabels';

import { combineMasks, type Query, type QueryWord } from './compileQuery';
import { COSTS } from './costs';
import { matchDetails } from './matchDetails';
import type { NameMatch } from './matchNames';
import type { SearchScope } from './searchScope';

export interface FormSelection {
  /** The form that the query names, else the typical one. */
  food: Food;
  /** The cost of the words that no name matches, and of the form's table. */
  cost: number;
  isTypicalForm: boolean;
  /** The query's descriptors that `food` lacks. */
  omittedMask: number;
  /** Lists all included forms, the closest to the query first. */
  listForms: () => Food[];
}

const FORM_TAG_COSTS: Partial<Record<FormTag, number>> = COSTS.formTags;

/** Returns the cost of a form of `food` that has no detail for `word`. */
function getOmissionCost({ mask, role, groups }: QueryWord, name: NameMatch, food: Food): number {
  if (role === 'stop') return COSTS.omittedImpliedWord;
  if (mask & name.wordMask) return COSTS.omittedNameWord;
  const isDescriptor = role !== 'required' && (groups.length === 0 || groups.includes(food.group));
  if (!isDescriptor) return Infinity;
  return role === 'implied' ? COSTS.omittedImpliedWord : COSTS.omittedWord;
}

function getAtypicalCost(food: Food, formOffset: number): number {
  const orderCost = COSTS.atypicalForm * Math.log2(2 + formOffset);
  return food.formTags.reduce((cost, tag) => cost + (FORM_TAG_COSTS[tag] ?? 0), orderCost);
}

function getTableCost({ preferredTableIds }: SearchScope, food: Food): number {
  return preferredTableIds.includes(food.tableId) ? 0 : COSTS.foreignForm;
}

/** Returns the offset of the first included form that passes `isAccepted`, in a preferred table if possible, or -1. */
function findFirstForm(
  scope: SearchScope,
  formIndexes: readonly number[],
  isAccepted?: (food: Food) => boolean
): number {
  let foreignOffset = -1;
  for (let offset = 0; offset < formIndexes.length; offset += 1) {
    const food = scope.foods.get(formIndexes[offset]);
    if (!scope.isIncluded(food) || isAccepted?.(food) === false) continue;
    if (getTableCost(scope, food) === 0) return offset;
    if (foreignOffset < 0) foreignOffset = offset;
  }
  return foreignOffset;
}

/** Selects a document's form for the words that its title lacks. Returns null if no form fits them. */
export function selectForm(
  scope: SearchScope,
  documentIndex: number,
  query: Query,
  name: NameMatch
): FormSelection | null {
  const { index, foods, isIncluded } = scope;
  const formIndexes = index.getHead(documentIndex)[1];
  const getForm = (offset: number): Food => foods.get(formIndexes[offset]);
  const typicalOffset = findFirstForm(scope, formIndexes);
  if (typicalOffset < 0) return null;

  const words = query.words.filter(({ mask }) => !(mask & name.titleMask));
  const detailCosts =
    words.length > 0
      ? matchDetails(index.getDetails(documentIndex), words, query, name.isComplete)
      : [];
  const omissionCosts = words.map((word) => getOmissionCost(word, name, getForm(typicalOffset)));

  function getMatchCost(offset: number, skippedMask: number): number {
    return words.reduce(
      (cost, { mask }, position) => {
        const wordCost = Math.min(
          detailCosts[position].get(offset) ?? Infinity,
          omissionCosts[position]
        );
        return mask & skippedMask ? cost : cost + wordCost;
      },
      getTableCost(scope, getForm(offset))
    );
  }

  function getFormCost(offset: number): number {
    return (
      getMatchCost(offset, 0) +
      (offset === typicalOffset ? 0 : getAtypicalCost(getForm(offset), offset))
    );
  }

  function listForms(): Food[] {
    return formIndexes
      .map((_, offset) => ({ form: getForm(offset), offset, cost: getFormCost(offset) }))
      .filter(({ form }) => isIncluded(form))
      .sort(
        (a, b) =>
          a.cost - b.cost ||
          getTableCost(scope, a.form) - getTableCost(scope, b.form) ||
          a.offset - b.offset
      )
      .map(({ form }) => form);
  }

  // Only a form with a matching detail can cost less than the typical one.
  let bestOffset = typicalOffset;
  let bestCost = getFormCost(bestOffset);
  detailCosts.forEach((costs) =>
    costs.forEach((_, offset) => {
      const cost = isIncluded(getForm(offset)) ? getFormCost(offset) : Infinity;
      if (cost >= bestCost) return;
      bestOffset = offset;
      bestCost = cost;
    })
  );

  if (bestCost === Infinity) {
    const offset = query.isInSourceName
      ? findFirstForm(scope, formIndexes, query.isInSourceName)
      : -1;
    if (offset < 0) return null;
    const food = getForm(offset);
    return {
      food,
      cost: getTableCost(scope, food),
      isTypicalForm: false,
      omittedMask: 0,
      listForms,
    };
  }
  const omittedWords = words.filter(
    ({ role }, position) => role !== 'stop' && !detailCosts[position].has(bestOffset)
  );
  return {
    food: getForm(bestOffset),
    cost: getMatchCost(bestOffset, name.wordMask),
    isTypicalForm: bestOffset === typicalOffset,
    omittedMask: combineMasks(omittedWords) & ~name.wordMask,
    listForms,
  };
}
