import type { Query } from './compileQuery';
import { COSTS } from './costs';
import { findCandidates } from './findCandidates';
import { matchNames, type NameMatch } from './matchNames';
import type { SearchScope } from './searchScope';
import { selectForm, type FormSelection } from './selectForm';

/** One generic food. */
export interface FoodMatch extends Pick<FormSelection, 'food' | 'isTypicalForm' | 'listForms'> {
  cost: number;
  /** False if only the details of a form match. */
  isNamed: boolean;
  /** The normalized other name that matched, if the title has no word of the query. */
  otherName: string | null;
}

export interface DocumentMatch extends FoodMatch, Pick<FormSelection, 'omittedMask'> {
  name: NameMatch;
}

/** A food that costs this much more than the best match only mentions the query in passing. */
const MAX_COST_SPREAD = 115;

function getExactnessCost(name: NameMatch, query: Query): number {
  if (!name.isExact || name.cost >= COSTS.unmatchedStopWord) return 0;
  if (name.otherName === null) return COSTS.exactTitle;
  return query.words.length > 1 ? COSTS.exactOtherName : 0;
}

function matchDocument(
  scope: SearchScope,
  documentIndex: number,
  query: Query
): DocumentMatch | null {
  const [names, formIndexes] = scope.index.getHead(documentIndex);
  const name = matchNames(names, query);
  const isNamed = name.isComplete || name.isFragment;
  // Some words of a title in another order are no match: "cheese cream" is not "cream cheese dip".
  if (!isNamed && !(query.requiredMask & ~name.wordMask)) return null;
  const form = selectForm(scope, documentIndex, query, name);
  if (!form) return null;

  const otherName = name.titleMask === 0 && isNamed ? name.otherName : null;
  // Tables have more entries for the foods that people eat more often.
  const foodCost = COSTS.commonness[form.food.commonness] - Math.log2(formIndexes.length);
  return Object.assign(form, {
    name,
    isNamed,
    cost: name.cost + getExactnessCost(name, query) + form.cost + foodCost,
    otherName:
      otherName && otherName.map((termId) => scope.index.vocabulary.terms[termId]).join(' '),
  });
}

/** Returns the generic foods that match `query` as typed, best first. */
export function matchFoods(scope: SearchScope, query: Query): DocumentMatch[] {
  const matches = findCandidates(scope.index, query)
    .map((documentIndex) => matchDocument(scope, documentIndex, query))
    .filter((match) => match !== null)
    .sort((a, b) => a.cost - b.cost || a.food.index - b.food.index);
  // Where green beans exist, black beans are no match for "green beans".
  return matches.filter(
    ({ cost, omittedMask }) =>
      !(omittedMask & ~matches[0].omittedMask) &&
      cost <= Math.max(0, matches[0].cost) + MAX_COST_SPREAD
  );
}
