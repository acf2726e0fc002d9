import { useLocales } from 'expo-localization';
import { useCallback, useState } from 'react';

import {
  createCopyForm,
  createEmptyForm,
  createSavedForm,
  type LabelContext,
  type LabelForm,
} from '@/lib/nutrition/own/label/labelForm';
import { getRegionFormat } from '@/lib/nutrition/own/label/labelFormats';
import { formatOwnFoodId } from '@/lib/nutrition/own/ownTable';
import { createCopyName, MAX_FOOD_NAME_LENGTH } from '@/lib/nutrition/recordName';
import { useUserDataStore } from '@/lib/state/userDataStore';

import { useCatalog } from './useCatalog';
import { useCatalogQuery } from './useCatalogQuery';
import { useNumberLocale } from './useNumberLocale';

interface Request {
  /** The food to edit or, if `isNew`, to copy. */
  originalId: string | undefined;
  isNew: boolean;
  /** For a food without an original. */
  name: string;
}

interface InitialLabel {
  initialValues: LabelForm;
  context: LabelContext;
}

/** Reads the foods as they were at mount. Gives undefined while loading, and null for an unknown original. */
export function useInitialLabel({
  originalId,
  isNew,
  name,
}: Request): InitialLabel | null | undefined {
  const [{ repository, nutrients }] = useState(useCatalog());
  const [ownFoods] = useState(useUserDataStore((data) => data.ownFoods));
  const locale = useNumberLocale();
  const [{ regionCode }] = useLocales();
  const { data: original } = useCatalogQuery(
    useCallback(
      async () => (originalId ? repository.get(originalId) : null),
      [repository, originalId]
    )
  );

  const latestLabel = ownFoods.find((food) => food.label)?.label;
  const format = latestLabel?.format ?? getRegionFormat(regionCode);
  if (!originalId)
    return { initialValues: createEmptyForm(name, format), context: { nutrients, locale } };
  if (!original) return original;

  const saved = ownFoods.find((food) => formatOwnFoodId(food.id) === originalId);
  const context = { nutrients, locale, original, saved };
  const form = saved ? createSavedForm(saved, context) : createCopyForm(original, format, context);
  if (!isNew) return { initialValues: form, context };
  const copyName = createCopyName(
    form.name,
    ownFoods.map((food) => food.name),
    MAX_FOOD_NAME_LENGTH
  );
  return { initialValues: { ...form, name: copyName }, context };
}
