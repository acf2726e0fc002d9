import type { Food } from '@/lib/nutrition/food';
import { HAZARDS, INGREDIENTS, type Ingredient } from '@/lib/nutrition/foodLabels';

import type { MappedForm } from './readMapping';

type Presence = 'yes' | 'maybe' | 'no';

function getPresence(form: MappedForm, ingredient: Ingredient): Presence {
  if (form.freeOf.includes(ingredient)) return 'no';
  for (const { contains, mayContain } of [form, form.generic]) {
    if (contains.includes(ingredient)) return 'yes';
    if (mayContain.includes(ingredient)) return 'maybe';
  }
  return 'no';
}

/** Applies the form's differences to the labels of its generic food. */
export function resolveContents(
  form: MappedForm
): Pick<Food, 'contains' | 'mayContain' | 'hazards'> {
  const hazards = [...form.generic.hazards, ...form.hazards];
  return {
    contains: INGREDIENTS.filter((ingredient) => getPresence(form, ingredient) === 'yes'),
    mayContain: INGREDIENTS.filter((ingredient) => getPresence(form, ingredient) === 'maybe'),
    hazards: HAZARDS.filter((hazard) => hazards.includes(hazard) && !form.freeOf.includes(hazard)),
  };
}
