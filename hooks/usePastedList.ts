import { useState } from 'react';

import {
  createIngredient,
  getIngredientPortion,
  MAX_INGREDIENT_COUNT,
  type RecipeIngredient,
} from '@/lib/nutrition/recipes/recipe';
import {
  matchIngredientList,
  splitIngredientList,
  type IngredientSource,
  type LineMatch,
} from '@/lib/search/ingredients/matchIngredientList';

import { useFormAction } from './useAsyncAction';
import { useCatalog } from './useCatalog';
import { useHomeTables } from './useHomeTables';
import { useNumberLocale } from './useNumberLocale';

export interface PastedLine extends LineMatch {
  isConfirmed: boolean;
}

export interface PastedList {
  text: string;
  /** Null until `text` is matched. */
  lines: readonly PastedLine[] | null;
  headings: readonly string[];
  isMatching: boolean;
  error: string | null;
  /** Also discards the matches. */
  setText: (text: string) => void;
  matchText: () => void;
  toggleLine: (index: number) => void;
  /** Replaces a line's food and portion, and confirms it. */
  correctLine: (index: number, ingredient: RecipeIngredient) => void;
  /** Removes the confirmed lines from the list, and returns them. */
  takeConfirmedIngredients: () => RecipeIngredient[];
}

/** A pasted ingredient list and its review. No line matches one of `excludedFoodIds`. */
export function usePastedList(excludedFoodIds: readonly string[]): PastedList {
  const { repository, findFood } = useCatalog();
  const { country } = useHomeTables();
  const locale = useNumberLocale();
  const { runAction, isRunning, error } = useFormAction('The food data could not be searched.');
  const [text, setText] = useState('');
  const [lines, setLines] = useState<PastedLine[] | null>(null);
  const [headings, setHeadings] = useState<string[]>([]);
  const isTooLong = splitIngredientList(text).length > MAX_INGREDIENT_COUNT;

  const source: IngredientSource = {
    get: repository.get,
    async search(query) {
      const result = await repository.search(query, [], { country });
      const matches = result.matches.filter(({ food }) => !excludedFoodIds.includes(food.id));
      return { ...result, matches };
    },
  };

  async function matchText(): Promise<void> {
    if (isTooLong) return;
    const result = await matchIngredientList(source, text, locale);
    setHeadings(result.headings);
    setLines(
      result.lines.map((line) => ({
        ...line,
        isConfirmed: line.portion !== null && line.assumptions.length === 0,
      }))
    );
  }

  function updateLine(index: number, getChanges: (line: PastedLine) => Partial<PastedLine>): void {
    setLines(
      (current) =>
        current &&
        current.map((line, other) => (other === index ? { ...line, ...getChanges(line) } : line))
    );
  }

  function takeConfirmedIngredients(): RecipeIngredient[] {
    const remainingLines = (lines ?? []).filter(({ isConfirmed }) => !isConfirmed);
    setText(remainingLines.map((line) => line.text).join('\n'));
    setLines(remainingLines.length > 0 ? remainingLines : null);
    setHeadings([]);
    return (lines ?? []).flatMap(({ isConfirmed, food, portion }) =>
      isConfirmed && food && portion ? createIngredient(food, portion) : []
    );
  }

  return {
    text,
    lines,
    headings,
    isMatching: isRunning,
    error: isTooLong ? `Paste at most ${MAX_INGREDIENT_COUNT} lines.` : error,
    setText(nextText) {
      setText(nextText);
      setLines(null);
    },
    matchText: () => runAction(matchText),
    toggleLine: (index) => updateLine(index, (line) => ({ isConfirmed: !line.isConfirmed })),
    correctLine: (index, ingredient) =>
      updateLine(index, () => ({
        food: findFood(ingredient.foodId) ?? null,
        portion: getIngredientPortion(ingredient),
        assumptions: [],
        isConfirmed: true,
      })),
    takeConfirmedIngredients,
  };
}
