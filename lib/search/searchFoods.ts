import { extractAmount, type QueryAmount } from './extractAmount';
import { findByIdentifier } from './findByIdentifier';
import { listHighlightTerms, splitQuery, truncateQuery } from './matching/compileQuery';
import { COSTS } from './matching/costs';
import { interpretQuery, matchWords, type Interpretation } from './matching/interpretQuery';
import type { FoodMatch } from './matching/matchFoods';
import type { SearchScope } from './matching/searchScope';
import { suggestFoods } from './suggestFoods';

export interface FoodSearchResult {
  /** One for each generic food, in order of cost. */
  matches: readonly FoodMatch[];
  /** Similar foods, if there is no match. */
  suggestions: readonly FoodMatch[];
  /** Set when the matches are for a corrected spelling, or lack a descriptor of the query. */
  correctedQuery: string | null;
  amount: QueryAmount | null;
  /** The terms to pass to `splitByMatches`. */
  matchedTerms: readonly string[];
}

const EMPTY_RESULT: FoodSearchResult = {
  matches: [],
  suggestions: [],
  correctedQuery: null,
  amount: null,
  matchedTerms: [],
};

/** The start of a question about a food, such as "how many calories are in". */
const QUESTION_START =
  /^(how (many|much) .+?|calories|carbs|protein|fat|fiber|iron|\w+ium|vitamin \w+|nutri\w+) (in|of) /i;

function getCorrectedQuery({ query, matches, isRespelled }: Interpretation): string | null {
  const { omittedMask, name } = matches[0];
  const descriptors = query.words.filter(
    ({ role, mask }) => role === 'optional' && !(mask & name.wordMask)
  );
  const hasOmission = descriptors.some(({ mask }) => mask & omittedMask);
  if (!isRespelled && !hasOmission) return null;
  const keptWords = query.words.filter((word) => !hasOmission || !descriptors.includes(word));
  return keptWords
    .map(({ text }) => text)
    .join(' ')
    .normalize('NFC');
}

function searchByName(scope: SearchScope, text: string): FoodSearchResult {
  const words = splitQuery(text);
  if (words.length === 0) return EMPTY_RESULT;
  const interpretation = interpretQuery(scope, words);
  const { query, matches } = interpretation;
  if (matches.length === 0)
    return { ...EMPTY_RESULT, suggestions: suggestFoods(scope, interpretation) };
  return {
    ...EMPTY_RESULT,
    matches,
    correctedQuery: getCorrectedQuery(interpretation),
    matchedTerms: listHighlightTerms(query),
  };
}

/** Returns whether the number in `text` belongs to a name, as in "7 up" or "half and half". */
function isPartOfName(scope: SearchScope, text: string): boolean {
  const words = splitQuery(text);
  if (scope.index.findSimilarTitles(words)) return true;
  const allWordsMask = (1 << words.length) - 1;
  return matchWords(scope, words)
    .slice(0, 1)
    .some(({ name }) => name.isFragment && name.wordMask === allWordsMask);
}

export function searchFoods(scope: SearchScope, query: string): FoodSearchResult {
  const text = truncateQuery(query).replace(QUESTION_START, '');
  const identifiedFoods = findByIdentifier(scope.foods, text).filter(scope.isIncluded);
  if (identifiedFoods.length > 0) {
    const matches = identifiedFoods
      .map((food) => ({
        food,
        cost: scope.preferredTableIds.includes(food.tableId) ? 0 : COSTS.foreignForm,
        isNamed: true,
        isTypicalForm: false,
        otherName: null,
        listForms: () => [food],
      }))
      .sort((a, b) => a.cost - b.cost);
    return { ...EMPTY_RESULT, matches };
  }

  const extraction = extractAmount(text);
  if (!extraction || isPartOfName(scope, text)) return searchByName(scope, text);
  const { amount, foodText } = extraction;
  const cannedText = `canned ${foodText}`;
  const isCanned =
    /^(can|tin)/.test(amount.unit) && matchWords(scope, splitQuery(cannedText))[0]?.name.isComplete;
  return { ...searchByName(scope, isCanned ? cannedText : foodText), amount };
}
