import type { z } from 'zod';

import { getFilledLines, labelFormSchema, type LabelContext, type LabelForm } from './labelForm';
import { KILOJOULES_KEY, listLineBlocks, type LabelLine } from './labelFormats';
import { getPercentBase } from './percentBases';
import { readLabelWeights, type LabelWeights } from './readLabelWeights';
import { findNutrient } from '../../nutrientNames';
import { createNameSchema, MAX_FOOD_NAME_LENGTH } from '../../recordName';
import { borrowEstimates, type SimilarFood } from '../borrowEstimates';
import { describeEnergyMismatch } from '../describeEnergyMismatch';
import { findAmountFaults } from '../findAmountFaults';
import type { EnteredAmount, EnteredAmounts, OwnFoodContent } from '../ownFood';
import { parseEnteredAmount } from '../parseEnteredAmount';
import { roundAmount } from '../readOwnValue';

export type LabelFieldName = 'name' | 'servingSize' | 'density' | `lines.${string}`;

export interface LabelReading {
  weights: LabelWeights;
  /** The readable lines' amounts, on the label's own basis. */
  labelAmounts: EnteredAmounts;
  /** The food as far as the form can be read. It is complete if there is no error. */
  food: OwnFoodContent;
  errors: Map<LabelFieldName, string>;
  energyQuery: string | null;
}

const NET_CARBS_HINT = ' If this label is European or Australian, choose that kind above.';

interface Entry {
  line: LabelLine;
  amount: EnteredAmount;
}

/** Returns the readable lines by nutrient id, and adds the others to `errors`. */
function readLines(
  form: LabelForm,
  context: LabelContext,
  errors: LabelReading['errors']
): Map<string, Entry> {
  const texts = getFilledLines(form);
  const entries = new Map<string, Entry>();
  for (const line of listLineBlocks(form.format, Object.keys(texts), context.nutrients).flat()) {
    if (!(line.key in texts)) continue;
    const { id } = line.nutrient;
    const field = { ...line, percentBase: getPercentBase(form.format, id) };
    const { value: amount, error } = parseEnteredAmount(texts[line.key], field, context.locale);
    if (error !== undefined) errors.set(`lines.${line.key}`, error);
    // A printed kcal figure is preferred to one converted from kJ.
    else if (!entries.has(id) || line.key === 'energy') entries.set(id, { line, amount });
  }
  return entries;
}

/** Rounding can put a part above the whole, as in 14 g of fat in 13.6 g of oil. */
function scaleTo100g({ line, amount }: Entry, basisGrams: number): EnteredAmount {
  if (amount === 'trace') return amount;
  return Math.min(roundAmount((amount * 100) / basisGrams), line.unit === 'g' ? 100 : Infinity);
}

/** A restored food can have nutrients that this catalog lacks, and that therefore have no line. */
function getUnlistedAmounts({ saved, nutrients }: LabelContext): EnteredAmounts {
  return Object.fromEntries(
    Object.entries(saved?.amounts ?? {}).filter(([id]) => !findNutrient(nutrients, id))
  );
}

/** Pork is a meat. */
function getContents({ contains, freeOf }: LabelForm): Pick<OwnFoodContent, 'contains' | 'freeOf'> {
  return {
    contains: contains.includes('pork') ? [...new Set([...contains, 'meat' as const])] : contains,
    freeOf: freeOf.filter((ingredient) => ingredient !== 'meat' || freeOf.includes('pork')),
  };
}

export function readLabelForm(
  form: LabelForm,
  context: LabelContext,
  similarFood?: SimilarFood | null
): LabelReading {
  const { name, group, isWaterEstimated, format, basis, servingSize, density } = form;
  const errors: LabelReading['errors'] = new Map();
  const weights = readLabelWeights(form, context.locale);
  const { serving, gramsPerMl, basisGrams } = weights;
  if (weights.servingError) errors.set('servingSize', weights.servingError);
  if (weights.densityError) errors.set('density', weights.densityError);

  const entries = readLines(form, context, errors);
  const mapEntries = (getAmount: (entry: Entry) => EnteredAmount): EnteredAmounts =>
    Object.fromEntries(Array.from(entries, ([id, entry]) => [id, getAmount(entry)]));
  const labelAmounts = mapEntries(({ amount }) => amount);
  const sample = { amounts: labelAmounts, grams: basisGrams ?? Infinity };
  for (const { nutrientId, message, suggestsNetCarbs } of findAmountFaults(
    sample,
    context.nutrients
  )) {
    const fieldName = `lines.${entries.get(nutrientId)?.line.key}` as const;
    if (!errors.has(fieldName))
      errors.set(fieldName, message + (suggestsNetCarbs ? NET_CARBS_HINT : ''));
  }

  const food: OwnFoodContent = {
    name: name.trim(),
    group,
    amounts: {
      ...getUnlistedAmounts(context),
      ...(basisGrams ? mapEntries((entry) => scaleTo100g(entry, basisGrams)) : {}),
    },
    serving,
    gramsPerMl,
    ...getContents(form),
    isWaterEstimated,
    label: { format, basis, servingSize, density, lines: getFilledLines(form) },
  };
  if (similarFood) food.similarFood = borrowEstimates(food, similarFood, context.nutrients);
  const energyUnit = entries.get('energy')?.line.key === KILOJOULES_KEY ? 'kJ' : 'kcal';
  return {
    weights,
    labelAmounts,
    food,
    errors,
    energyQuery: describeEnergyMismatch(labelAmounts, energyUnit),
  };
}

/** `usedNames` are those of the user's other foods. */
export function createLabelSchema(
  context: LabelContext,
  usedNames: readonly string[]
): z.ZodType<LabelForm, LabelForm> {
  return labelFormSchema
    .extend({ name: createNameSchema(usedNames, 'food of yours', MAX_FOOD_NAME_LENGTH) })
    .superRefine((form, refinement) => {
      for (const [fieldName, message] of readLabelForm(form, context).errors) {
        refinement.addIssue({ code: 'custom', path: fieldName.split('.'), message });
      }
    });
}
