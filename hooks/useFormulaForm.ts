import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { createNameSchema } from '@/lib/nutrition/recordName';
import {
  areTermsEqual,
  formulaDraftSchema,
  type FormulaDraft,
} from '@/lib/nutrition/scores/formula';
import { listOtherFormulaNames, saveFormula } from '@/lib/state/formulaActions';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';

import { useFormAction } from './useAsyncAction';

export interface FormulaForm extends Pick<UseFormReturn<FormulaDraft>, 'control' | 'getValues'> {
  savedDraft: FormulaDraft;
  saveError: string | null;
  submitForm: () => void;
}

/**
 * The editor's form for the formula `id`. `saved` is undefined until it is first saved. The caller
 * subscribes to no field, so a slider step renders only the components that read the terms.
 */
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
  return {
    control,
    getValues,
    savedDraft,
    saveError: error,
    submitForm: () => runAction(handleSubmit((validDraft) => saveFormula(id, validDraft))),
  };
}

/** Compares with the stored formula, so that an edit made during a save still counts as unsaved. */
export function useHasUnsavedChanges({ control, savedDraft }: FormulaForm): boolean {
  const [name, terms] = useWatch({ control, name: ['name', 'terms'] });
  return !areTermsEqual(terms, savedDraft.terms) || name.trim() !== savedDraft.name;
}
