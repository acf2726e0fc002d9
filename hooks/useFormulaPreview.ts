import { useCallback, useMemo } from 'react';

import { formatCount } from '@/lib/nutrition/numbers';
import { listB12Marks } from '@/lib/nutrition/person/foodMarks';
import { getCheckLabelNote } from '@/lib/nutrition/person/restrictions';
import { listTopRows, type RankedRow } from '@/lib/nutrition/ranking/rankedRow';
import { rankCachedFoods, rankFoods } from '@/lib/nutrition/ranking/rankFoods';
import { createRankingQuery, type RankingQuery } from '@/lib/nutrition/ranking/rankingQuery';
import type { RankingResult } from '@/lib/nutrition/ranking/rankingResult';
import { selectTarget } from '@/lib/nutrition/ranking/viewChanges';
import type { FormulaTerm } from '@/lib/nutrition/scores/formula';
import { useRankingStore } from '@/lib/state/rankingStore';

import { useCatalog } from './useCatalog';
import { useCatalogQuery } from './useCatalogQuery';
import { useRankingContext } from './useRankingContext';

const PREVIEW_ROW_COUNT = 5;

interface FormulaPreview {
  rows: RankedRow[];
  /** The basis and filters in effect, or why there are no rows. */
  caption: string;
  /** The person's marks on the rows, and the reminder that goes with exclusions. */
  cautions?: readonly string[];
}

const EMPTY_FORMULA_PREVIEW: FormulaPreview = { rows: [], caption: 'Add a nutrient to see it' };

function describeQuery({ view, subject, activeFilters }: RankingQuery): string {
  const filterCount = activeFilters.filter((filter) => filter.control !== 'scope').length;
  const text = `${view.everydayOnly ? 'Everyday' : 'All'} foods, ${subject.basisText}`;
  return filterCount === 0 ? text : `${text}, ${formatCount(filterCount, 'filter')}`;
}

function listCautions(result: RankingResult, rows: readonly RankedRow[]): string[] {
  const markTexts = rows.flatMap(({ food }) =>
    [...result.ranking.readMarks(food.index), ...listB12Marks(food, result.subject.inputIds)].map(
      (mark) => `${food.title}: ${mark.text}.`
    )
  );
  const note = getCheckLabelNote(result);
  return note ? [...markTexts, note] : markTexts;
}

function createPreview(result: RankingResult): FormulaPreview {
  const rows = listTopRows(result.ranking, PREVIEW_ROW_COUNT);
  return {
    rows,
    cautions: listCautions(result, rows),
    caption: rows.length > 0 ? describeQuery(result) : 'No food passes the filters in Rankings',
  };
}

/** Gives the first rows of the view that selecting the formula in Rankings opens. */
export function useFormulaPreview(
  terms: readonly FormulaTerm[],
  formulaId: string
): FormulaPreview & { isPending: boolean } {
  const { repository } = useCatalog();
  const tabView = useRankingStore((state) => state.view);
  const context = useRankingContext(tabView);
  const query = useMemo(() => {
    if (terms.length === 0) return null;
    const view = selectTarget(tabView, { kind: 'formula', id: formulaId });
    const formulas = [{ id: formulaId, name: '', terms: [...terms] }];
    return createRankingQuery(view, { ...context, formulas });
  }, [tabView, context, formulaId, terms]);

  const loadPreview = useCallback(
    async () => (query ? createPreview(await rankFoods(repository, query)) : EMPTY_FORMULA_PREVIEW),
    [repository, query]
  );
  const { data, isPending } = useCatalogQuery(loadPreview, () => {
    const result = query && rankCachedFoods(repository, query);
    return result ? createPreview(result) : undefined;
  });
  return { rows: [], caption: '', ...data, isPending };
}
