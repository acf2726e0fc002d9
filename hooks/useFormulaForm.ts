import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, type UseControllerReturn } from 'react-hook-form';

import { createNameSchema } from '@/lib/nutrition/recordName';
import {
  areTermsEqual,
  formulaDraftSchema,
  type FormulaDraft,
} from '@/lib/nutrition/scores/formula';
import { listOtherFormulaNames, saveFormula } from '@/lib/state/formulaActions';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';

import { useFormAction } from './useAsyncAction';
import { useUndoToast } from './useUndoToast';

interface FormulaForm {
  name: UseControllerReturn<FormulaDraft, 'name'>;
  terms: UseControllerReturn<FormulaDraft, 'terms'>;
  isDirty: boolean;
  saveError: string | null;
  changeWeight: (nutrientId: string, weight: number) => void;
  /** Removes a term, and offers Undo for as long as the form is open. */
  removeTerm: (nutrientId: string, nutrientName: string) => void;
  submitForm: () => void;
}

/** The editor's form for the formula `id`. `saved` is undefined until it is first saved. */
export function useFormulaForm(id: string, saved: FormulaDraft | undefined): FormulaForm {
  const { runAction, error } = useFormAction(describeWriteFailure);
  const savedDraft = { name: saved?.name ?? '', terms: saved?.terms ?? [] };
  const { control, getValues, handleSubmit } = useForm<FormulaDraft>({
    resolver(...parameters) {
      const nameSchema = createNameSchema(listOtherFormulaNames(id), 'formula');
      return zodResolver(formulaDraftSchema.extend({ name: nameSchema }))(...parameters);
    },
    defaultValues: savedDraft,
  });
  const name = useController({ control, name: 'name' });
  const terms = useController({ control, name: 'terms' });
  const { onChange: changeTerms } = terms.field;

  const showUndoToast = useUndoToast();

  function changeWeight(nutrientId: string, weight: number): void {
    changeTerms(
      getValues('terms').map((term) =>
        term.nutrientId === nutrientId ? { ...term, weight } : term
      )
    );
  }

  function removeTerm(nutrientId: string, nutrientName: string): void {
    const listOtherTerms = (): FormulaDraft['terms'] =>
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

  // Compared with the stored formula, so that an edit made during a save still counts as unsaved.
  const areTermsDirty = !areTermsEqual(terms.field.value, savedDraft.terms);
  return {
    name,
    terms,
    isDirty: areTermsDirty || name.field.value.trim() !== savedDraft.name,
    saveError: error,
    changeWeight,
    removeTerm,
    submitForm: () => runAction(handleSubmit((validDraft) => saveFormula(id, validDraft))),
  };
}
