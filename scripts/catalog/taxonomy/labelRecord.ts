import { UNMAPPED_FAMILY } from '@/lib/nutrition/families';
import { ANIMAL_INGREDIENTS, INGREDIENTS, isFreeOf } from '@/lib/nutrition/foodLabels';
import type { Country } from '@/lib/nutrition/table';

import { createSubtitle } from './createSubtitle';
import type { MappedForm } from './readMapping';
import { resolveContents } from './resolveContents';
import { fitServing } from '../servings/fitServing';
import type { SourceFood, SourceRecord } from '../source';

type FoodLabels = Omit<SourceFood, keyof SourceRecord | 'withheldValues' | 'isEveryday'>;

const UNMAPPED_SERVING_GRAMS = 100;

export function labelMappedRecord(
  record: SourceRecord,
  form: MappedForm,
  country: Country
): FoodLabels {
  const { generic } = form;
  const contents = resolveContents(form);
  return {
    ...contents,
    genericId: generic.id,
    title: generic.title,
    subtitle: createSubtitle(form.description || record.name, generic.title),
    localTitle: generic.koreanNames[0] ?? null,
    otherNames: [...generic.otherNames, ...generic.koreanNames],
    group: generic.group,
    family: generic.family,
    commonness: generic[country],
    formOrder: form.order - 1,
    formTags: form.form,
    serving: fitServing(record, form.servingKind ?? generic.servingKind),
    addedSugarsRule: form.addedSugars ?? generic.addedSugars,
    isPlant: isFreeOf(contents, ANIMAL_INGREDIENTS),
    isFortified: form.form.includes('fortified'),
  };
}

/** A record without a mapping is a generic food of its own, which may contain anything. */
export function labelUnmappedRecord(record: SourceRecord, foodId: string): FoodLabels {
  return {
    contains: [],
    mayContain: INGREDIENTS,
    hazards: [],
    genericId: foodId,
    title: record.name,
    subtitle: '',
    localTitle: record.localName,
    otherNames: [],
    group: record.categoryGroup,
    family: UNMAPPED_FAMILY,
    commonness: 'rare',
    formOrder: 0,
    formTags: [],
    serving: { label: null, grams: UNMAPPED_SERVING_GRAMS },
    addedSugarsRule: 'unknown',
    isPlant: false,
    isFortified: false,
  };
}
