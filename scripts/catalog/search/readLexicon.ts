import { z } from 'zod';

import { FOOD_GROUPS } from '@/lib/nutrition/food';
import type { IndexedFood } from '@/lib/search/indexing/buildFoodIndex';
import { getNameKey } from '@/lib/search/indexing/missingFoods';
import { WORD_ROLES, type Lexicon, type WordRule } from '@/lib/search/indexing/searchIndex';
import { normalizeText } from '@/lib/search/normalizeText';
import { splitWords } from '@/lib/search/words';

import { readGenericFoods, readLabelFile } from '../taxonomy/readMapping';
import { createLabelListSchema, nameListSchema } from '../taxonomy/rowSchemas';

const WORDS_FILE_NAME = 'searchWords.csv';

const phraseListSchema = nameListSchema.transform((phrases) => phrases.map(normalizeText));
const wordRowSchema = z.strictObject({
  typed: phraseListSchema.pipe(
    z.array(z.string().regex(/^\S+( \S+){0,2}$/, 'Expected 1 to 3 words')).min(1)
  ),
  synonyms: phraseListSchema,
  role: z.enum(WORD_ROLES),
  groups: createLabelListSchema(FOOD_GROUPS),
});

export function readWordRules(labelDirectory?: string): WordRule[] {
  const rulesByPhrase = new Map<string, WordRule>();
  for (const row of readLabelFile(WORDS_FILE_NAME, wordRowSchema, labelDirectory)) {
    for (const typed of row.typed) {
      if (rulesByPhrase.has(typed))
        throw new Error(`${WORDS_FILE_NAME}: duplicate typed "${typed}"`);
      rulesByPhrase.set(typed, { ...row, typed });
    }
  }
  return [...rulesByPhrase.values()];
}

/** Lists the names in the label files that none of `foods` has, as in an edition with fewer tables. */
function listMissingFoods(foods: readonly IndexedFood[]): Lexicon['missingFoods'] {
  const genericFoods = readGenericFoods();
  const rowSchema = z.strictObject({
    names: nameListSchema,
    foods: createLabelListSchema([...genericFoods.keys()]),
  });
  const titlesById = new Map(foods.map((food) => [food.genericId, food.title]));

  const similarTitlesByKey = new Map<string, string[]>();
  for (const { title, otherNames, koreanNames } of genericFoods.values()) {
    for (const name of [title, ...otherNames, ...koreanNames]) {
      similarTitlesByKey.set(getNameKey(splitWords(name)), []);
    }
  }
  for (const row of readLabelFile('similarFoods.csv', rowSchema)) {
    const titles = row.foods.flatMap((genericId) => titlesById.get(genericId) ?? []);
    for (const name of row.names) similarTitlesByKey.set(getNameKey(splitWords(name)), titles);
  }
  for (const name of new Set(foods.flatMap((food) => [food.title, ...food.otherNames]))) {
    similarTitlesByKey.delete(getNameKey(splitWords(name)));
  }
  return [...similarTitlesByKey];
}

export function readLexicon(foods: readonly IndexedFood[]): Lexicon {
  return { wordRules: readWordRules(), missingFoods: listMissingFoods(foods) };
}
