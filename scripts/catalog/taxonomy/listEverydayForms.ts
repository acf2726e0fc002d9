import type { FoodGroup } from '@/lib/nutrition/food';
import type { Commonness, FormTag } from '@/lib/nutrition/foodLabels';
import type { Country } from '@/lib/nutrition/table';

import type { MappedForm } from './readMapping';

const EVERYDAY_LEVELS: readonly Commonness[] = ['staple', 'familiar'];
const EXCLUDED_TAGS: readonly FormTag[] = ['branded', 'restaurant', 'unusual'];
/** Cooking changes these too little for the raw form to mislead, unlike dry beans or a mix. */
const GROUPS_SOLD_RAW: readonly FoodGroup[] = ['meat', 'seafood'];

/**
 * Selects the ordinary, ready-to-eat forms of common foods from all `forms` of one country. Raw meat
 * or seafood counts only if its food has no such form.
 */
export function listEverydayForms(forms: readonly MappedForm[], country: Country): MappedForm[] {
  const ordinaryForms = forms.filter(
    ({ form, generic }) =>
      EVERYDAY_LEVELS.includes(generic[country]) && !form.some((tag) => EXCLUDED_TAGS.includes(tag))
  );
  const isPrepared = ({ form }: MappedForm): boolean => !form.includes('unprepared');
  const preparedFoodIds = new Set(ordinaryForms.filter(isPrepared).map(({ food }) => food));
  const isRawSubstitute = ({ food, form, generic }: MappedForm): boolean =>
    form.includes('raw') && GROUPS_SOLD_RAW.includes(generic.group) && !preparedFoodIds.has(food);
  return ordinaryForms.filter((form) => isPrepared(form) || isRawSubstitute(form));
}
