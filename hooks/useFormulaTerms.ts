import { useController } from 'react-hook-form';

import type { FormulaTerm } from '@/lib/nutrition/scores/formula';

import type { FormulaForm } from './useFormulaForm';
import { useUndoToast } from './useUndoToast';

const INITIAL_WEIGHT = 0.5;

export interface FormulaTerms {
  terms: readonly FormulaTerm[];
  error: string | undefined;
  addTerm: (nutrientId: string) => void;
  changeWeight: (nutrientId: string, weight: number) => void;
  /** Removes a term, and offers Undo for as long as the form is open. */
  removeTerm: (nutrientId: string, nutrientName: string) => void;
}

export function useFormulaTerms({ control, getValues }: FormulaForm): FormulaTerms {
  const { field, fieldState } = useController({ control, name: 'terms' });
  const { value: terms, onChange: changeTerms } = field;
  const showUndoToast = useUndoToast();

  function addTerm(nutrientId: string): void {
    changeTerms([...getValues('terms'), { nutrientId, weight: INITIAL_WEIGHT }]);
  }

  function changeWeight(nutrientId: string, weight: number): void {
    changeTerms(
      getValues('terms').map((term) =>
        term.nutrientId === nutrientId ? { ...term, weight } : term
      )
    );
  }

  function removeTerm(nutrientId: string, nutrientName: string): void {
    const listOtherTerms = (): FormulaTerm[] =>
      getValues('terms').filter((term) => term.nutrientId !== nutrientId);
    const index = getValues('terms').findIndex((term) => term.nutrientId === nutrientId);
    if (index === -1) return;
    const removedTerm = getValues('terms')[index];

    changeTerms(listOtherTerms());
    showUndoToast(`Removed ${nutrientName}.`, () => {
      const restoredTerms = listOtherTerms();
      restoredTerms.splice(index, 0, removedTerm);
      changeTerms(restoredTerms);
    });
  }

  return { terms, error: fieldState.error?.message, addTerm, changeWeight, removeTerm };
}
