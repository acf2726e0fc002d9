import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useLocales } from 'expo-localization';
import { useState } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';

import {
  createEmptyFormValues,
  createFormValues,
  createProfileFormSchema,
  type ProfileDetails,
  type ProfileFormValues,
} from '@/lib/nutrition/person/profileForm';
import { getRegionalStandardId } from '@/lib/nutrition/person/standards/intakeStandards';
import { listOtherProfileNames, saveProfile } from '@/lib/state/profileActions';
import { describeWriteFailure } from '@/lib/user/describeWriteFailure';
import type { UserProfile } from '@/lib/user/records/profileKind';

import { useFormAction } from './useAsyncAction';
import { useSetting } from './useSetting';

export type ProfileControl = Control<ProfileFormValues, unknown, ProfileDetails>;

interface ProfileForm {
  control: ProfileControl;
  isDirty: boolean;
  isSaved: boolean;
  /** Why the latest submission failed, or null. */
  error: string | null;
  submitForm: () => void;
}

/** The editor's form for `saved`, or for a new profile if that is undefined. */
export function useProfileForm(saved: UserProfile | undefined): ProfileForm {
  const [locale] = useLocales();
  const context = { locale, energyUnit: useSetting('energyUnit') };
  const [id] = useState(() => saved?.id ?? randomUUID());
  const [isSaved, setIsSaved] = useState(false);
  const { runAction, error } = useFormAction(describeWriteFailure);
  const { control, handleSubmit } = useForm<ProfileFormValues, unknown, ProfileDetails>({
    resolver: (...parameters) =>
      zodResolver(createProfileFormSchema(listOtherProfileNames(id), context))(...parameters),
    defaultValues: saved
      ? createFormValues(saved, context)
      : createEmptyFormValues(getRegionalStandardId(locale.regionCode)),
  });
  const { isDirty, errors } = useFormState({ control });

  async function saveDetails(details: ProfileDetails): Promise<void> {
    await saveProfile(id, details);
    setIsSaved(true);
  }

  const hasFieldErrors = Object.keys(errors).length > 0;
  return {
    control,
    isDirty: isDirty && !isSaved,
    isSaved,
    error: hasFieldErrors ? 'Not saved yet. See the marked fields.' : error,
    submitForm: () => runAction(handleSubmit(saveDetails)),
  };
}
