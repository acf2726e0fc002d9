import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useFormState, useWatch, type Control } from 'react-hook-form';

import {
  areFormsEqual,
  changeLabelLayout,
  type LabelContext,
  type LabelForm,
} from '@/lib/nutrition/own/label/labelForm';
import {
  createLabelSchema,
  readLabelForm,
  type LabelFieldName,
  type LabelReading,
} from '@/lib/nutrition/own/label/readLabelForm';
import { listOtherNames } from '@/lib/nutrition/recordName';
import { saveOwnFood } from '@/lib/state/ownFoodActions';
import { useUserDataStore } from '@/lib/state/userDataStore';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';

import { useFormAction } from './useAsyncAction';
import { useSimilarFood } from './useSimilarFood';

export interface LabelFormState {
  control: Control<LabelForm>;
  values: LabelForm;
  reading: LabelReading;
  /** The fields that show an error. */
  invalidFields: LabelFieldName[];
  isDirty: boolean;
  isSaving: boolean;
  isSaved: boolean;
  saveError: string | null;
  /** Set while a save waits for the user to answer `reading.energyQuery`. */
  energyRequest: { onConfirm: () => void; onCancel: () => void } | null;
  updateValues: (changes: Partial<LabelForm>) => void;
  changeLayout: (changes: Partial<Pick<LabelForm, 'format' | 'basis'>>) => void;
  focusField: (name: LabelFieldName) => void;
  validateField: (name: LabelFieldName) => void;
  submitForm: () => void;
}

/** The label form of the user's food `id`, which may not be saved yet. */
export function useLabelForm(
  id: string,
  initialValues: LabelForm,
  context: LabelContext
): LabelFormState {
  const ownFoods = useUserDataStore((data) => data.ownFoods);
  const otherNames = listOtherNames(ownFoods, id);
  const [defaultValues] = useState(initialValues);
  const [status, setStatus] = useState<'editing' | 'confirming' | 'saved'>('editing');
  const { runAction, isRunning, error } = useFormAction(describeWriteFailure);
  const { control, getValues, handleSubmit, setFocus, setValue, trigger } = useForm<LabelForm>({
    resolver: zodResolver(createLabelSchema(context, otherNames)),
    defaultValues,
  });
  const values = useWatch({ control }) as LabelForm;
  const { lines: lineErrors = {}, ...otherErrors } = useFormState({ control }).errors;
  const invalidFields = [
    ...Object.keys(otherErrors),
    ...Object.keys(lineErrors).map((key) => `lines.${key}`),
  ] as LabelFieldName[];
  const { similarFood, loadSimilarFood } = useSimilarFood(values.similarFoodId, context.saved);

  // An error can be corrected in another field than its own.
  const revalidateFields = useEffectEvent(() => {
    if (invalidFields.length > 0) void trigger(invalidFields);
  });
  useEffect(() => revalidateFields(), [values]);

  function updateValues(changes: Partial<LabelForm>): void {
    for (const [name, value] of Object.entries(changes)) setValue(name as keyof LabelForm, value);
  }

  async function saveFood(isEnergyConfirmed: boolean): Promise<void> {
    setStatus('editing');
    const { food, energyQuery } = readLabelForm(getValues(), context, await loadSimilarFood());
    if (energyQuery && !isEnergyConfirmed) return setStatus('confirming');
    await saveOwnFood(id, food);
    setStatus('saved');
  }

  return {
    control,
    values,
    reading: readLabelForm(values, context, similarFood),
    invalidFields,
    isDirty: status !== 'saved' && !areFormsEqual(values, defaultValues),
    isSaving: isRunning,
    isSaved: status === 'saved',
    saveError: error,
    energyRequest:
      status === 'confirming'
        ? { onConfirm: () => runAction(() => saveFood(true)), onCancel: () => setStatus('editing') }
        : null,
    updateValues,
    changeLayout: (changes) => updateValues(changeLabelLayout(getValues(), changes, context)),
    focusField: setFocus,
    validateField: (name) => void trigger(name),
    submitForm: () => runAction(handleSubmit(() => saveFood(false))),
  };
}
