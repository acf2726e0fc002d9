import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, type UseControllerReturn } from 'react-hook-form';

import { formulaDraftSchema, type FormulaDraft } from '@/lib/nutrition/scores/formula';
import { saveFormula } from '@/lib/state/formulaActions';
import { WRITE_FAILURE_MESSAGE } from '@/lib/state/toastStore';

import { useFormAction } from './useAsyncAction';

interface FormulaForm {
  name: UseControllerReturn<FormulaDraft, 'name'>;
  terms: UseControllerReturn<FormulaDraft, 'terms'>;
  isDirty: boolean;
  saveError: string | null;
  submitForm: () => void;
}

/** The editor's form for the formula `id`. `saved` is undefined until it is first saved. */
export function useFormulaForm(id: string, saved: FormulaDraft | undefined): FormulaForm {
  const { runAction, error } = useFormAction(WRITE_FAILURE_MESSAGE);
  const savedDraft = { name: saved?.name ?? '', terms: saved?.terms ?? [] };
  const { control, handleSubmit } = useForm<FormulaDraft>({
    resolver: zodResolver(formulaDraftSchema),
    defaultValues: savedDraft,
  });
  const name = useController({ control, name: 'name' });
  const terms = useController({ control, name: 'terms' });
  const draft = { name: name.field.value.trim(), terms: terms.field.value };

  return {
    name,
    terms,
    // Compared with the stored formula, so that an edit made during a save still counts as unsaved.
    isDirty: JSON.stringify(draft) !== JSON.stringify(savedDraft),
    saveError: error,
    submitForm: () => runAction(handleSubmit((validDraft) => saveFormula(id, validDraft))),
  };
}
