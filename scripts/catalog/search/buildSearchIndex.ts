import { serializeIndex } from '@/lib/search/storedIndex';
import { buildTermEntries } from '@/lib/search/termEntries';
import { getStem, splitWords } from '@/lib/search/words';

import { addAliases, listAliases, listTargetWords } from './applyAliases';
import { applyDefaultVarieties } from './applyDefaultVarieties';
import { hasEnglishSourceName, listFoodCosts, type SearchableFood } from './foodCost';
import { buildFoodDocument } from './foodDocument';
import { parseName, type NameSegment } from './parseName';

/** The cost that a food loses each time the number of names that mention its subject doubles. */
const FAMILIARITY_GAIN = 2;

/** Returns the rows of the search_index table. `foods` must be in the order of `Food.index`. */
export function buildSearchIndex(foods: readonly SearchableFood[]): Map<string, string> {
  const ingredientStems = collectIngredientStems(foods);
  const names = foods.map((food) => parseName(food.name, food.category, ingredientStems));
  const documents = foods.map((food, index) => buildFoodDocument(food, names[index]));
  const aliases = listAliases(documents, names);
  // Aliases inherit their targets' gains, so the default varieties come first.
  documents.forEach((document, index) => applyDefaultVarieties(document, names[index]));
  addAliases(documents, aliases);

  const mentionCounts = countMentions(foods.filter((food) => food.isEveryday));
  const foodCosts = listFoodCosts(foods);
  const baseCosts = documents.map((document, index) =>
    Math.round(
      foodCosts[index] + document.nameCost - getFamiliarityGain(names[index], mentionCounts)
    )
  );
  const targetWordsByTerm = listTargetWords(aliases, names);
  const entries = buildTermEntries(documents.map((document) => document.gainsByTerm)).map(
    (entry) => ({ ...entry, targetWords: targetWordsByTerm.get(entry.term) })
  );
  return serializeIndex(baseCosts, entries);
}

/** Returns the one-word subjects of raw foods, such as "banana" and "oyster". */
function collectIngredientStems(foods: readonly SearchableFood[]): Set<string> {
  const subjects = foods
    .filter((food) => hasEnglishSourceName(food) && /\braw\b/.test(food.name))
    .map((food) => listSubjectStems(parseName(food.name, food.category, new Set())));
  return new Set(subjects.filter((stems) => stems.length === 1).flat());
}

/** Returns, for each stem, the number of `foods` whose name has it. */
function countMentions(foods: readonly SearchableFood[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const food of foods) {
    const stems = new Set(splitWords(food.name).map(getStem));
    stems.forEach((stem) => counts.set(stem, (counts.get(stem) ?? 0) + 1));
  }
  return counts;
}

function getFamiliarityGain(
  segments: readonly NameSegment[],
  mentionCounts: ReadonlyMap<string, number>
): number {
  const counts = listSubjectStems(segments).map((stem) => mentionCounts.get(stem) ?? 0);
  return counts.length === 0 ? 0 : FAMILIARITY_GAIN * Math.log2(1 + Math.min(...counts));
}

function listSubjectStems(segments: readonly NameSegment[]): string[] {
  return segments
    .flatMap((segment) => segment.words)
    .filter(({ role }) => role === 'subject' || role === 'varietyHeading')
    .map(({ word }) => getStem(word));
}
